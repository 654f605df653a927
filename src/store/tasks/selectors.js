import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isTaskDue } from '@postreel/functions/domain/tasks/rules';
import { selectToday } from '../clock/clockSlice';
import { selectActiveDocuments } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';

export const selectActiveTasks = state => selectActiveDocuments(state, 'tasks');

export const selectMyTasks = createSelector(
  [selectActiveTasks, selectUid],
  (tasks, uid) => tasks.filter(task => task.assigneeUid === uid),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The user's open tasks that are due today or overdue. */
export const selectMyDueTaskCount = createSelector(
  [selectMyTasks, selectToday],
  (tasks, today) => tasks.filter(task => isTaskDue(task, today)).length,
);
