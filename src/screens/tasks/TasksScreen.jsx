import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChipRow } from '../../components/ChipRow';
import { getLabelOptions } from '../../components/form/options';
import { TabScreen } from '../../components/Screen';
import { selectCanCoordinate } from '../../store/members/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { selectMyTasks } from '../../store/tasks/selectors';
import { AddTaskButton } from './AddTaskButton';
import { TaskList } from './TaskList';
import { WorkloadList } from './WorkloadList';

const VIEWS = getLabelOptions({ open: 'Assigned to me', team: 'Team', done: 'Done' });

export const TasksScreen = () => {
  const status = useCoreStatus('tasks');
  const tasks = useSelector(selectMyTasks);
  const canCoordinate = useSelector(selectCanCoordinate);
  const [selectedView, setSelectedView] = useState('open');
  const views = VIEWS.filter(({ value }) => canCoordinate || value !== 'team');
  const { value: view } = views.find(({ value }) => value === selectedView) ?? views[0];
  return (
    <TabScreen title="Tasks">
      <ChipRow label="View" options={views} value={view} onChange={setSelectedView} />
      {view === 'team' ? (
        <WorkloadList status={status} />
      ) : (
        <TaskList tasks={tasks} filter={view} status={status} />
      )}
      <AddTaskButton />
    </TabScreen>
  );
};
