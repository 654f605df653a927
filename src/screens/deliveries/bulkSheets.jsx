import {
  deliveryFieldsSchema,
  rejectionSchema,
} from '@postreel/functions/domain/deliveries/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { RecipientFields } from './RecipientFields';

const recipientSchema = deliveryFieldsSchema
  .pick({ recipientType: true })
  .extend({ recipient: deliveryFieldsSchema.shape.recipient.min(1, 'Enter a recipient') });

export const RecipientSheet = ({ onSubmit, ...sheetProps }) => {
  const defaultValues = { recipient: '', recipientType: 'client' };
  const form = useValidatedForm({ schema: recipientSchema, defaultValues, onSubmit });
  return (
    <FormSheet form={form} {...sheetProps}>
      <RecipientFields />
    </FormSheet>
  );
};

export const ReasonSheet = ({ onSubmit, ...sheetProps }) => {
  const defaultValues = { reason: '', qcNotes: [] };
  const form = useValidatedForm({ schema: rejectionSchema, defaultValues, onSubmit });
  return (
    <FormSheet form={form} {...sheetProps}>
      <TextField name="reason" label="Reason" />
    </FormSheet>
  );
};
