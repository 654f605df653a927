import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { Chip } from '../Chip';
import { Field } from './Field';

/** Chips for a few `options`, each `{ value, label, icon? }`. With `isMultiple` its value is a list. */
export const ChoiceField = ({
  name,
  label,
  hint,
  options,
  isMultiple = false,
  isOptional,
  onChange,
}) => {
  const { field, fieldState } = useController({ name });

  const selectValue = value => {
    const nextValue = isMultiple ? toggleItem(field.value, value) : value;
    field.onChange(nextValue);
    onChange?.(nextValue);
  };

  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            isSelected={
              isMultiple ? field.value.includes(option.value) : field.value === option.value
            }
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
};
