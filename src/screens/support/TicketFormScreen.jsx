import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { ticketFieldsSchema } from '@postreel/functions/domain/support/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { submitMutation } from '../../store/sync/thunks';
import { ScreenshotField } from './ScreenshotField';

export const TicketFormScreen = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const { payload, discardRefusedEntry } = useRefusedEntry(params?.refusedEntryId);
  const [ticketId] = useState(() => payload?.ticketId ?? createId());
  const { subject = '', body = '', screenshotKey = null } = payload ?? {};
  const form = useValidatedForm({
    schema: ticketFieldsSchema,
    defaultValues: { subject, body, screenshotKey },
    onSubmit: async values => {
      await dispatch(submitMutation('createSupportTicket', { ticketId, ...values }));
      await discardRefusedEntry();
      showToast('Request saved. We reply by email.');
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
