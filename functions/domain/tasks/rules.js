import { addDays, getWeekStart } from '../dates.js';
import { canCoordinate } from '../permissions.js';

export const DUE_GROUP_LABELS = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  thisWeek: 'This week',
  later: 'Later',
  noDate: 'No date',
};

export function canSetTaskStatus(member, task) {
  return canCoordinate(member) || task.assigneeUid === member.uid;
}

export function isTaskOpen(task) {
  return task.status !== 'done';
}

/** True for an open task that is due on `today` or earlier. */
export function isTaskDue(task, today) {
  return isTaskOpen(task) && task.dueDate !== null && task.dueDate <= today;
}

export function isTaskOverdue(task, today) {
  return isTaskDue(task, today) && task.dueDate !== today;
}

/** Returns a function from a task to its key in `DUE_GROUP_LABELS`. A week ends on Sunday. */
export function createDueGroupClassifier(today) {
  const lastDates = Object.entries({
    overdue: addDays(today, -1),
    today,
    tomorrow: addDays(today, 1),
    thisWeek: addDays(getWeekStart(today), 6),
  });
  return ({ dueDate }) =>
    dueDate === null
      ? 'noDate'
      : (lastDates.find(([, lastDate]) => dueDate <= lastDate)?.[0] ?? 'later');
}

const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 };

/** Sorts by due date with undated tasks last, then by priority, then by title. */
export function getTaskSortKey(task) {
  return `${task.dueDate ?? '9999-12-31'}${PRIORITY_RANKS[task.priority]}${task.title}`;
}
