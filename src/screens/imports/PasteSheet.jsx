import { pastedCellsSchema } from '@postreel/functions/domain/imports/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';

export const PasteSheet = ({ text, onSubmit, onClose }) => {
  const form = useValidatedForm({ schema: pastedCellsSchema, defaultValues: { text }, onSubmit });
  return (
    <FormSheet form={form} title="Paste cells" submitLabel="Preview" onClose={onClose}>
      <TextField
        name="text"
        label="Cells"
        hint="Copy them from your spreadsheet, with the row of column names."
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        className="max-h-48"
      />
    </FormSheet>
  );
};
