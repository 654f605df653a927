import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../clock/clockSlice';
import { selectProject } from '../projects/selectors';
import { selectDocuments } from '../sync/selectors';

/** The range that holds a project's dates, today, and its loaded deliveries and hours, or null. */
export const selectProjectRange = createSelector(
  [
    selectProject,
    selectToday,
    (state, projectId) => selectDocuments(state, 'deliveries', projectId),
    (state, projectId) => selectDocuments(state, 'workHours', projectId),
  ],
  (project, today, deliveries, entries) => {
    if (!project) {
      return null;
    }
    const dates = [
      project.startDate,
      project.deliveryDate,
      today,
      ...deliveries.map(delivery => delivery.dueDate),
      ...entries.map(entry => entry.date),
    ].sort();
    return { from: dates[0], to: dates[dates.length - 1] };
  },
);
