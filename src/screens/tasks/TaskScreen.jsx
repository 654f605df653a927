import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayHeading } from '@postreel/functions/domain/format';
import { TASK_PRIORITY_LABELS } from '@postreel/functions/domain/tasks/schemas';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ProjectLinkRow } from '../../components/ProjectLinkRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useMutation } from '../../components/useMutation';
import { selectToday } from '../../store/clock/clockSlice';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectDocument } from '../../store/sync/selectors';
import { selectCanSetTaskStatus } from '../../store/tasks/selectors';
import { AssigneeRow } from './AssigneeRow';
import { TaskPills } from './TaskPills';
import { TaskSourceRow } from './TaskSourceRow';
import { TaskStatusControl } from './TaskStatusControl';
import { useProjectTaskStatus } from './useProjectTaskStatus';

const DELETE_QUESTION = {
  title: 'Delete this task?',
  message: 'It leaves the assignee’s list too. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export const TaskScreen = ({ navigation, route }) => {
  const { projectId, taskId } = route.params;
  const applyMutation = useMutation();
  const confirm = useConfirm();
  const status = useProjectTaskStatus(projectId);
  const today = useSelector(selectToday);
  const project = useSelector(state => selectProject(state, projectId));
  const task = useSelector(state => selectDocument(state, 'tasks', taskId, projectId));
  const canSetStatus = useSelector(state => task && selectCanSetTaskStatus(state, task));
  const canManage = useSelector(selectCanCoordinate) && canSetStatus;
  if (!project || !task) {
    return <UnavailableScreen status={status} />;
  }

  const openForm = () => navigation.navigate('TaskForm', { projectId, taskId });
  const deleteTask = async () => {
    if (
      (await confirm(DELETE_QUESTION)) &&
      (await applyMutation('deleteTask', { projectId, taskId }))
    ) {
      navigation.goBack();
      showToast('Task deleted');
    }
  };

  const actions = canManage && (
    <>
      <IconButton icon="edit" label="Edit task" onPress={openForm} />
      <IconButton icon="delete-outline" label="Delete task" onPress={deleteTask} />
    </>
  );

  return (
    <Screen title="Task" actions={actions}>
      <ScrollContent>
        <Text variant="title" role="heading" selectable>
          {task.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5 pb-1">
          <TaskPills task={task} />
        </View>
        {canSetStatus && <TaskStatusControl task={task} />}
        <RowGroup>
          <AssigneeRow task={task} canReassign={canManage} />
          <Row
            title={task.dueDate ? formatDayHeading(task.dueDate, today) : 'No date'}
            subtitle="Due date"
            leading={<IconTile icon="event" tone="neutral" />}
          />
          <Row
            title={TASK_PRIORITY_LABELS[task.priority]}
            subtitle="Priority"
            leading={<IconTile icon="flag" tone="neutral" />}
          />
        </RowGroup>
        <RowGroup>
          <ProjectLinkRow projectId={projectId} nodeId={task.nodeId} />
          {task.source && <TaskSourceRow task={task} />}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
