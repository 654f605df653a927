import { useSelector } from 'react-redux';
import { formatDate, formatDueDate } from '@postreel/functions/domain/format';
import { isTaskDue, isTaskOpen, isTaskOverdue } from '@postreel/functions/domain/tasks/rules';
import { Pill } from '../../components/Pill';
import { SyncMark } from '../../components/SyncMark';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';

function getDueTone(task, today) {
  if (isTaskOverdue(task, today)) {
    return 'danger';
  }
  return isTaskDue(task, today) ? 'warning' : 'neutral';
}

export const TaskPills = ({ task }) => {
  const today = useSelector(selectToday);
  const isOpen = isTaskOpen(task);
  return (
    <>
      {!isOpen && (
        <Pill tone="success" label={`Done ${formatDate(getLocalDate(task.completedAt), today)}`} />
      )}
      {isOpen && task.dueDate && (
        <Pill tone={getDueTone(task, today)} label={formatDueDate(task.dueDate, today)} />
      )}
      {task.status === 'doing' && <Pill tone="info" label="Doing" />}
      {isOpen && task.priority === 'high' && <Pill icon="flag" label="High" />}
      <SyncMark documentId={task.id} />
    </>
  );
};
