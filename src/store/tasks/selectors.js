import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, sortBy } from '@postreel/functions/domain/arrays';
import {
  canSetTaskStatus,
  isTaskDue,
  isTaskOpen,
  isTaskOverdue,
} from '@postreel/functions/domain/tasks/rules';
import { selectToday } from '../clock/clockSlice';
import { selectMember } from '../members/selectors';
import { selectIsProjectActive, selectNode } from '../projects/nodeSelectors';
import { selectActiveDocuments, selectActiveProjectIds } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';
import { SHALLOW_EQUAL_OPTIONS } from '../shallowEqualOptions';
import { selectDocumentLists } from '../sync/selectors';

const selectActiveTasks = state => selectActiveDocuments(state, 'tasks');

const filterByAssignee = weakMapMemoize((tasks, uid) =>
  tasks.filter(task => task.assigneeUid === uid),
);

/** A change filters only the tasks of its own project again. */
export const selectAssigneeTasks = createSelector(
  [
    state => selectDocumentLists(state, 'tasks', selectActiveProjectIds(state)),
    (state, uid) => uid,
  ],
  (taskLists, uid) => taskLists.flatMap(tasks => filterByAssignee(tasks, uid)),
  SHALLOW_EQUAL_OPTIONS,
);

export const selectMyTasks = state => selectAssigneeTasks(state, selectUid(state));

/** The user's open tasks that are due today or overdue. */
export const selectMyDueTaskCount = createSelector(
  [selectMyTasks, selectToday],
  (tasks, today) => tasks.filter(task => isTaskDue(task, today)).length,
);

/** `{ id, openCount, overdueCount }` for each value of `field` among open tasks, most overdue first. */
export const selectWorkloads = createSelector(
  [selectActiveTasks, selectToday, (state, field) => field],
  (tasks, today, field) => {
    const workloads = [...groupBy(tasks.filter(isTaskOpen), task => task[field])].map(
      ([id, openTasks]) => ({
        id,
        openCount: openTasks.length,
        overdueCount: openTasks.filter(task => isTaskOverdue(task, today)).length,
      }),
    );
    const byOpenCount = sortBy(workloads, workload => workload.openCount, 'desc');
    return sortBy(byOpenCount, workload => workload.overdueCount, 'desc');
  },
);

/** Null for a task that belongs to the whole project. */
export const selectTaskNode = (state, { nodeId, projectId }) =>
  selectNode(state, projectId, nodeId);

export const selectCanSetTaskStatus = (state, task) =>
  canSetTaskStatus(selectMember(state), task) && selectIsProjectActive(state, task.projectId);
