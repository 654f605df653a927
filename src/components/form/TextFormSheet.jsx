import { z } from 'zod';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useValidatedForm } from './useValidatedForm';

/** A sheet with one text field, `name`. `onSave` receives what `schema` parsed, if it was changed. */
export const TextFormSheet = ({
  title,
  submitLabel = 'Save',
  name,
  schema,
  initialValue = '',
  onSave,
  onClose,
  ...fieldProps
}) => {
  const form = useValidatedForm({
    schema: z.object({ [name]: schema }),
    defaultValues: { [name]: initialValue },
    onSubmit: async (values, changedFields) => {
      if (name in changedFields) {
        await onSave(values[name]);
      }
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        name={name}
        onSubmitEditing={fieldProps.multiline ? undefined : form.submit}
        {...fieldProps}
      />
    </FormSheet>
  );
};
