import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChipRow } from '../../components/ChipRow';
import { TabScreen } from '../../components/Screen';
import { selectCanCoordinate } from '../../store/members/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { selectMyTasks } from '../../store/tasks/selectors';
import { AddTaskButton } from './AddTaskButton';
import { TaskList } from './TaskList';
import { WorkloadList } from './WorkloadList';

const OWN_VIEWS = [
  { value: 'open', label: 'Assigned to me' },
  { value: 'done', label: 'Done' },
];

const TEAM_VIEWS = [
  { value: 'assigneeUid', label: 'Team by person' },
  { value: 'projectId', label: 'Team by project' },
];

export const TasksScreen = () => {
  const status = useCoreStatus('tasks');
  const tasks = useSelector(selectMyTasks);
  const canCoordinate = useSelector(selectCanCoordinate);
  const [selectedView, setSelectedView] = useState('open');
  const views = canCoordinate ? [...OWN_VIEWS, ...TEAM_VIEWS] : OWN_VIEWS;
  const view = views.find(({ value }) => value === selectedView) ?? views[0];

  return (
    <TabScreen title="Tasks">
      <ChipRow label="View" options={views} value={view.value} onChange={setSelectedView} />
      {TEAM_VIEWS.includes(view) ? (
        <WorkloadList field={view.value} status={status} />
      ) : (
        <TaskList tasks={tasks} filter={view.value} status={status} />
      )}
      <AddTaskButton />
    </TabScreen>
  );
};
