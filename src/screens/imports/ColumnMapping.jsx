import { useState } from 'react';
import { View } from 'react-native';
import { IMPORT_FIELDS } from '@postreel/functions/domain/imports/fields';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { MappingRow } from './MappingRow';

const NO_COLUMN = { value: null, label: 'Not imported' };
const NO_HEADER = { value: 0, label: 'None', description: 'The first row is data' };

/** `onChange` receives the request's next `options`. */
export const ColumnMapping = ({ preview: { request, layout }, isDisabled, onChange }) => {
  const { kind, options } = request;
  const [isExpanded, setIsExpanded] = useState(layout.missingLabels.length > 0);
  const columnOptions = layout.fileColumns.map(({ index, header, sample }) => ({
    value: index,
    label: header || `Column ${index + 1}`,
    description: sample,
  }));
  const headerOptions = layout.firstRows.map(({ rowNumber, sample }) => ({
    value: rowNumber,
    label: `Row ${rowNumber}`,
    description: sample,
  }));
  const fields = IMPORT_FIELDS[kind].filter(
    field => isExpanded || field.isRequired || layout.columns[field.name] !== null,
  );
  const unusedLabels = columnOptions
    .filter(({ value }) => !Object.values(layout.columns).includes(value))
    .map(({ label }) => label);

  return (
    <View>
      <SectionHeader
        title="Columns"
        action={{
          label: isExpanded ? 'Show fewer' : 'Show all',
          onPress: () => setIsExpanded(!isExpanded),
        }}
      />
      <RowGroup>
        {layout.sheetNames.length > 1 && (
          <MappingRow
            label="Sheet"
            options={layout.sheetNames.map(name => ({ value: name, label: name }))}
            value={layout.sheetName}
            isDisabled={isDisabled}
            onSelect={sheetName => onChange({ sheetName })}
          />
        )}
        {isExpanded && (
          <MappingRow
            label="Column names"
            options={[...headerOptions, NO_HEADER]}
            value={layout.headerRowNumber}
            isDisabled={isDisabled}
            onSelect={headerRowNumber => onChange({ sheetName: layout.sheetName, headerRowNumber })}
          />
        )}
        {fields.map(({ name, label, isRequired }) => (
          <MappingRow
            key={name}
            label={label}
            options={isRequired ? columnOptions : [...columnOptions, NO_COLUMN]}
            value={layout.columns[name]}
            isMissing={isRequired && layout.columns[name] === null}
            isDisabled={isDisabled}
            onSelect={index =>
              onChange({ ...options, columns: { ...options.columns, [name]: index } })
            }
          />
        ))}
      </RowGroup>
      {unusedLabels.length > 0 && (
        <Text variant="caption" color="muted" numberOfLines={3} className="pt-2">
          {`Left out: ${unusedLabels.join(', ')}`}
        </Text>
      )}
    </View>
  );
};
