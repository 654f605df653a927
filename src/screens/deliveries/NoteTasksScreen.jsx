import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { noteTaskFieldsSchema } from '@postreel/functions/domain/deliveries/createTasksFromNotes';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { TASK_PRIORITY_LABELS } from '@postreel/functions/domain/tasks/schemas';
import { CheckRow } from '../../components/CheckRow';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { getLabelOptions, useTeamOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectTasksByNoteId } from '../../store/deliveries/selectors';
import { useDelivery } from '../../store/deliveries/useDelivery';
import { submitMutation } from '../../store/sync/thunks';

const PRIORITY_OPTIONS = getLabelOptions(TASK_PRIORITY_LABELS);

const NotesField = ({ notes, tasksByNoteId }) => {
  const { field, fieldState } = useController({ name: 'noteIds' });
  return (
    <Field
      label="Notes"
      hint="Untick the notes that are for someone else."
      error={fieldState.error}
    >
      <RowGroup>
        {notes.map(({ id, timecode, text }) => (
          <CheckRow
            key={id}
            title={text}
            subtitle={joinParts(timecode, tasksByNoteId.has(id) && 'Already a task')}
            isDisabled={tasksByNoteId.has(id)}
            isChecked={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
          />
        ))}
      </RowGroup>
    </Field>
  );
};

const NoteTasksForm = ({ delivery, navigation }) => {
  const { id: deliveryId, projectId, qcNotes } = delivery;
  const dispatch = useDispatch();
  const teamOptions = useTeamOptions(projectId);
  const tasksByNoteId = useSelector(state => selectTasksByNoteId(state, projectId, deliveryId));
  const [idPrefix] = useState(createId);
  const form = useValidatedForm({
    schema: noteTaskFieldsSchema,
    defaultValues: {
      noteIds: qcNotes.map(note => note.id).filter(id => !tasksByNoteId.has(id)),
      assigneeUid: teamOptions.find(({ value }) => value === delivery.assigneeUid)?.value ?? null,
      dueDate: delivery.status === 'pending' ? delivery.dueDate : null,
      priority: 'high',
    },
    onSubmit: async values => {
      const payload = { projectId, deliveryId, idPrefix, ...values };
      await dispatch(submitMutation('createTasksFromNotes', payload));
      showToast(`${formatCount(values.noteIds.length, 'task')} created`);
      navigation.goBack();
    },
  });
  const noteCount = useWatch({ control: form.control, name: 'noteIds' }).length;

  return (
    <FormScreen
      form={form}
      title={`Tasks for ${delivery.title}`}
      submitLabel={noteCount > 0 ? `Create ${formatCount(noteCount, 'task')}` : 'Create tasks'}
    >
      <NotesField notes={qcNotes} tasksByNoteId={tasksByNoteId} />
      <SelectField name="assigneeUid" label="Assignee" options={teamOptions} />
      <DateField name="dueDate" label="Due date" isOptional />
      <ChoiceField name="priority" label="Priority" options={PRIORITY_OPTIONS} />
    </FormScreen>
  );
};

export const NoteTasksScreen = ({ route, navigation }) => {
  const { delivery, status } = useDelivery(route.params);
  return delivery ? (
    <NoteTasksForm delivery={delivery} navigation={navigation} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
