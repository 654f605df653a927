import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { normalizeName } from '@postreel/functions/domain/schemas';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';

const OtherValueSheet = ({ label, valueSchema, onAdd, onClose }) => {
  const isNumber = valueSchema instanceof z.ZodNumber;
  const ValueField = isNumber ? NumberField : TextField;
  const form = useValidatedForm({
    schema: z.object({ value: valueSchema }),
    defaultValues: { value: isNumber ? null : '' },
    onSubmit: ({ value }) => {
      onAdd(value);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Add another" submitLabel="Add" onClose={onClose}>
      <ValueField name="value" label={label} />
    </FormSheet>
  );
};

/** Chips for the usual `presets` of one dimension, and a sheet that adds any other value. */
export const MatrixValuesField = ({
  name,
  label,
  valueLabel,
  valueSchema,
  presets,
  formatValue = String,
}) => {
  const { field, fieldState } = useController({ name });
  const [values, setValues] = useState([...new Set([...presets, ...field.value])]);
  const [isAdding, setIsAdding] = useState(false);

  const addValue = typedValue => {
    const key = normalizeName(String(typedValue));
    const value = values.find(other => normalizeName(String(other)) === key) ?? typedValue;
    setValues([...new Set([...values, value])]);
    field.onChange([...new Set([...field.value, value])]);
  };

  return (
    <Field label={label} error={fieldState.error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={formatValue(value)}
            isSelected={field.value.includes(value)}
            onPress={() => field.onChange(toggleItem(field.value, value))}
          />
        ))}
        <Chip role="button" icon="add" label="Other" onPress={() => setIsAdding(true)} />
      </View>
      {isAdding && (
        <OtherValueSheet
          label={valueLabel}
          valueSchema={valueSchema}
          onAdd={addValue}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
};
