import { useDispatch } from 'react-redux';
import { SHORTLIST_STATUS_LABELS } from '@postreel/functions/domain/news/labels';
import { shortlistFieldsSchema } from '@postreel/functions/domain/news/schemas';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { getLabelOptions } from '../../components/form/options';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';

const STATUS_OPTIONS = getLabelOptions(SHORTLIST_STATUS_LABELS);

/** Edits `entry`, or shortlists the item `newsId` if `entry` is null. */
export const ShortlistSheet = ({ newsId, entry, onClose }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: shortlistFieldsSchema,
    defaultValues: { note: entry?.note ?? '', status: entry?.status ?? 'new' },
    onSubmit: async ({ note }, fields) => {
      if (!entry) {
        await dispatch(submitMutation('createShortlistEntry', { newsId, note }));
      } else if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateShortlistEntry', { newsId, fields }));
      }
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={entry ? 'Edit opportunity' : 'Shortlist this story'}
      submitLabel={entry ? 'Save' : 'Add to shortlist'}
      onClose={onClose}
    >
      {entry && <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} />}
      <TextField
        name="note"
        label="Note"
        placeholder="Who to call, and what to offer"
        isOptional
        multiline
      />
    </FormSheet>
  );
};
