import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { ticketFieldsSchema } from '@postreel/functions/domain/support/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';
import { ScreenshotField } from './ScreenshotField';

export const TicketFormScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const [ticketId] = useState(createId);
  const form = useValidatedForm({
    schema: ticketFieldsSchema,
    defaultValues: { subject: '', body: '', screenshotKey: null },
    onSubmit: async values => {
      await dispatch(submitMutation('createSupportTicket', { ticketId, ...values }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title="New request" submitLabel="Send request">
      <TextField name="subject" label="Subject" />
      <TextField
        name="body"
        label="Message"
        multiline
        hint="Say what you did and what you expected. We reply by email."
      />
      <ScreenshotField name="screenshotKey" />
    </FormScreen>
  );
};
