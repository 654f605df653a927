import { useState } from 'react';
import { useController } from 'react-hook-form';
import { OptionSheet } from '../sheets/OptionSheet';
import { Field } from './Field';
import { PickerInput } from './PickerInput';

/** One of `options`, chosen in an `OptionSheet`. An optional one can be cleared to `emptyValue`. */
export const SelectField = ({
  name,
  label,
  hint,
  options,
  placeholder,
  isOptional = false,
  emptyValue = null,
  onChange,
}) => {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  const selectValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error}>
      <PickerInput
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => selectValue(emptyValue) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
