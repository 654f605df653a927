import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CheckRow } from '../CheckRow';
import { RowGroup } from '../RowGroup';
import { Field } from './Field';

/** One of a few `options` that need explaining, each `{ value, label, description?, leading? }`. */
export const RadioRowsField = ({ name, label, hint, options, onChange }) => {
  const { field, fieldState } = useController({ name });

  const selectValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(option => (
            <CheckRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              isChecked={field.value === option.value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
};
