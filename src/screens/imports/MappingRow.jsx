import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** One choice about how the file is read. `isMissing` marks a required one that is not made. */
export const MappingRow = ({ label, options, value, isMissing = false, isDisabled, onSelect }) => {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = isMissing
    ? 'Choose a column'
    : options.find(option => option.value === value)?.label;
  const valueColor = value === null ? 'muted' : 'text';
  return (
    <View>
      <Touchable
        label={`${label}: ${valueText}`}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Text variant="strong">{label}</Text>
        <Text
          color={isMissing ? 'on-danger' : valueColor}
          numberOfLines={1}
          className="flex-1 text-right"
        >
          {valueText}
        </Text>
        <Icon name="expand-more" size={20} color="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};
