import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { timerFieldsSchema } from '@postreel/functions/domain/workHours/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { ProjectField } from '../../components/form/ProjectField';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { submitMutation } from '../../store/sync/thunks';
import { selectDefaultProjectId } from '../../store/workHours/selectors';

export const StartTimerSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema: timerFieldsSchema,
    defaultValues: { projectId: useSelector(selectDefaultProjectId), note: '' },
    onSubmit: async values => {
      await dispatch(submitMutation('startTimer', { ...values, entryId: createId() }));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Start a timer" submitLabel="Start" onClose={onClose}>
      <ProjectField />
      <TextField name="note" label="Note" placeholder="What are you working on?" isOptional />
    </FormSheet>
  );
};
