import { useSelector } from 'react-redux';
import { addDays } from '@postreel/functions/domain/dates';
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

/** In a list (`isInList`), the heading of the group already says Today or Tomorrow. */
export const TaskPills = ({ task, isInList = false }) => {
  const today = useSelector(selectToday);
  const isOpen = isTaskOpen(task);
  const isDateInHeading = isInList && [today, addDays(today, 1)].includes(task.dueDate);
  return (
    <>
      {!isOpen && (
        <Pill tone="success" label={`Done ${formatDate(getLocalDate(task.completedAt), today)}`} />
      )}
      {isOpen && task.dueDate && !isDateInHeading && (
        <Pill tone={getDueTone(task, today)} label={formatDueDate(task.dueDate, today)} />
      )}
      {task.status === 'doing' && <Pill tone="info" label="Doing" />}
      {isOpen && task.priority === 'high' && <Pill icon="flag" label="High" />}
      <SyncMark documentId={task.id} />
    </>
  );
};
