import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '@postreel/functions/domain/format';
import { DateSheet } from '../sheets/DateSheet';
import { Field } from './Field';
import { PickerInput } from './PickerInput';

/** Its value is `YYYY-MM-DD`, or `HH:mm` with `mode` `time`. An optional one can be cleared to null. */
export const DateField = ({ name, label, hint, mode = 'date', isOptional = false }) => {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error}>
      <PickerInput
        label={label}
        valueText={field.value && mode === 'date' ? formatDate(field.value) : field.value}
        icon={mode === 'date' ? 'event' : 'schedule'}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DateSheet
          title={label}
          mode={mode}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
