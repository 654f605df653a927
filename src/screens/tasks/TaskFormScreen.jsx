import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { idSchema } from '@postreel/functions/domain/schemas';
import { taskFieldsSchema } from '@postreel/functions/domain/tasks/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectDocument } from '../../store/sync/selectors';
import { submitMutation } from '../../store/sync/thunks';
import { TaskFields } from './TaskFields';
import { useProjectTaskStatus } from './useProjectTaskStatus';

const formSchema = taskFieldsSchema.extend({ projectId: idSchema });

function getDefaultValues({ projectId, nodeId, title, assigneeUid, dueDate, priority }) {
  return {
    title: title ?? '',
    projectId: projectId ?? null,
    nodeId: nodeId ?? projectId ?? null,
    assigneeUid: assigneeUid ?? null,
    dueDate: dueDate ?? null,
    priority: priority ?? 'normal',
  };
}

const NewTaskForm = ({ navigation, projectId, initialValues, refusedEntryId }) => {
  const dispatch = useDispatch();
  const { payload, discardRefusedEntry } = useRefusedEntry(refusedEntryId);
  const [taskId] = useState(createId);
  const [draft] = useState(payload ?? { projectId, ...initialValues });
  const source = draft.source ?? null;
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: getDefaultValues(draft),
    onSubmit: async values => {
      await dispatch(submitMutation('createTask', { ...values, taskId, source }));
      await discardRefusedEntry();
      navigation.goBack();
      showToast('Task assigned');
    },
  });
  return (
    <FormScreen form={form} title="New task" submitLabel="Create task">
      <TaskFields canChangeProject={source === null} />
    </FormScreen>
  );
};

const EditTaskForm = ({ navigation, task }) => {
  const dispatch = useDispatch();
  const { id: taskId, projectId } = task;
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: getDefaultValues(task),
    onSubmit: async (values, fields) => {
      if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateTask', { projectId, taskId, fields }));
      }
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Edit task" submitLabel="Save">
      <TaskFields canChangeProject={false} />
    </FormScreen>
  );
};

export const TaskFormScreen = ({ navigation, route: { params = {} } }) => {
  const { projectId, taskId } = params;
  const status = useProjectTaskStatus(projectId);
  const task = useSelector(state => selectDocument(state, 'tasks', taskId, projectId));
  if (!taskId) {
    return <NewTaskForm navigation={navigation} {...params} />;
  }
  return task ? (
    <EditTaskForm navigation={navigation} task={task} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
