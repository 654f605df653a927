import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { idSchema } from '@postreel/functions/domain/schemas';
import { logEntryFieldsSchema } from '@postreel/functions/domain/teamLog/schemas';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { useProjectOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { selectToday } from '../../store/clock/clockSlice';
import { selectDocument } from '../../store/sync/selectors';
import { submitMutation } from '../../store/sync/thunks';

const FORM_SCHEMA = logEntryFieldsSchema.extend({ projectId: idSchema });
const WHOLE_STUDIO_OPTION = { value: NO_PROJECT, label: 'Whole studio' };

/** Takes `{ projectId?, entryId? }` or `{ refusedEntryId }`. A saved entry keeps its project. */
export const LogEntryFormScreen = ({ navigation, route: { params = {} } }) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const projectOptions = useProjectOptions();
  const { payload, discardRefusedEntry } = useRefusedEntry(params.refusedEntryId);
  const isNew = !params.entryId;
  const [entryId] = useState(() => params.entryId ?? payload?.entryId ?? createId());
  const entry = useSelector(state =>
    selectDocument(state, 'logEntries', entryId, params.projectId),
  );
  const { projectId, text = '', date = today } = entry ?? payload ?? params;
  // The log can be filtered by an archived project, which takes no new entry.
  const isProjectOffered = projectOptions.some(option => option.value === projectId);
  // Text that was written for one project must not default to the whole studio.
  const needsProject = Boolean(payload) && projectId !== NO_PROJECT && !isProjectOffered;
  const fallbackProjectId = needsProject ? null : NO_PROJECT;
  const form = useValidatedForm({
    schema: FORM_SCHEMA,
    defaultValues: {
      text,
      date,
      projectId: isNew && !isProjectOffered ? fallbackProjectId : projectId,
    },
    onSubmit: async (values, fields) => {
      if (isNew) {
        await dispatch(submitMutation('createLogEntry', { entryId, ...values }));
        await discardRefusedEntry();
        showToast('Added to the Team Log');
      } else if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateLogEntry', { projectId, entryId, fields }));
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={isNew ? 'New log entry' : 'Edit log entry'}
      submitLabel="Save entry"
    >
      <TextField
        name="text"
        label="Entry"
        placeholder="What was done, and what should the next shift know?"
        multiline
        autoFocus={isNew}
      />
      {isNew && (
        <SelectField
          name="projectId"
          label="Project"
          placeholder={needsProject ? undefined : 'Whole studio'}
          options={needsProject ? [...projectOptions, WHOLE_STUDIO_OPTION] : projectOptions}
          emptyValue={NO_PROJECT}
          isOptional={!needsProject}
        />
      )}
      <DateField name="date" label="Date" />
    </FormScreen>
  );
};
