import { useState } from 'react';
import { includesText } from '../../utils/text';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { SearchInput } from '../SearchInput';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_VISIBLE_COUNT = 40;

/**
 * A choice among `options`, each `{ value, label, description?, leading? }`. `onSelect` receives the
 * tapped value. With `selectedValues` it is a multiple choice, which stays open until Done.
 */
export const OptionSheet = ({ title, options, value, selectedValues, onSelect, onClose }) => {
  const [query, setQuery] = useState('');
  const matches = options.filter(option => includesText(option.label, query));

  const selectOption = option => {
    if (!selectedValues) {
      onClose();
    }
    onSelect(option.value);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchInput label="Filter the list" value={query} onChangeText={setQuery} />
      )}
      {matches.slice(0, MAX_VISIBLE_COUNT).map(option => (
        <CheckRow
          key={String(option.value)}
          role={selectedValues ? 'checkbox' : 'radio'}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          isChecked={
            selectedValues ? selectedValues.includes(option.value) : option.value === value
          }
          onPress={() => selectOption(option)}
        />
      ))}
      {matches.length === 0 && (
        <Text color="muted" className="py-6 text-center">
          {query ? `Nothing matches “${query}”.` : 'There is nothing to choose from yet.'}
        </Text>
      )}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text variant="caption" color="muted" className="py-3 text-center">
          {`Type above to find the other ${matches.length - MAX_VISIBLE_COUNT}.`}
        </Text>
      )}
      {selectedValues && <Button label="Done" className="mt-2" onPress={onClose} />}
    </Sheet>
  );
};
