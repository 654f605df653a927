import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';

export const RenameSheet = ({ title, name, nameSchema, onRename, onClose }) => {
  const form = useValidatedForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name },
    onSubmit: async values => {
      await onRename(values.name);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={title} submitLabel="Save" onClose={onClose}>
      <TextField name="name" label="Name" autoCapitalize="words" onSubmitEditing={form.submit} />
    </FormSheet>
  );
};
