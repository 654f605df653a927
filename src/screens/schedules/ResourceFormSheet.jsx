import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { resourceFieldsSchema } from '@postreel/functions/domain/schedules/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';

/** Edits `resource`, or adds a room without one. */
export const ResourceFormSheet = ({ resource, refusedEntryId, onClose }) => {
  const dispatch = useDispatch();
  const { payload, discardRefusedEntry } = useRefusedEntry(refusedEntryId);
  const [resourceId] = useState(() => resource?.id ?? payload?.resourceId ?? createId());
  const { name = '', description = '' } = resource ?? payload ?? {};
  const form = useValidatedForm({
    schema: resourceFieldsSchema,
    defaultValues: { name, description },
    onSubmit: async (values, fields) => {
      if (!resource) {
        await dispatch(submitMutation('createResource', { resourceId, ...values }));
        await discardRefusedEntry();
      } else if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateResource', { resourceId, fields }));
      }
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={resource ? 'Edit room' : 'New room'}
      submitLabel="Save room"
      onClose={onClose}
    >
      <TextField name="name" label="Name" placeholder="e.g. Suite 2" autoCapitalize="words" />
      <TextField name="description" label="Description" isOptional />
    </FormSheet>
  );
};
