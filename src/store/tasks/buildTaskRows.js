import { groupBy, sortBy } from '@postreel/functions/domain/arrays';
import {
  createDueGroupClassifier,
  DUE_GROUP_LABELS,
  getTaskSortKey,
  isTaskOpen,
  isTaskOverdue,
} from '@postreel/functions/domain/tasks/rules';

function buildTaskRow(task) {
  return { id: task.id, type: 'task', task };
}

/** The list rows for `filter`: `open` or `overdue` under due date headings, or `done`, latest first. */
export function buildTaskRows(tasks, filter, today) {
  if (filter === 'done') {
    const doneTasks = tasks.filter(task => !isTaskOpen(task));
    return sortBy(doneTasks, task => task.completedAt, 'desc').map(buildTaskRow);
  }
  const openTasks = tasks.filter(task =>
    filter === 'overdue' ? isTaskOverdue(task, today) : isTaskOpen(task),
  );
  const groups = groupBy(sortBy(openTasks, getTaskSortKey), createDueGroupClassifier(today));
  return [...groups].flatMap(([group, groupTasks]) => [
    { id: group, type: 'heading', title: DUE_GROUP_LABELS[group], count: groupTasks.length },
    ...groupTasks.map(buildTaskRow),
  ]);
}
