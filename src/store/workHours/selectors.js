import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { sortBy } from '../../utils/arrays';
import { selectUid } from '../session/sessionSlice';
import { selectAllDocuments, selectDocuments } from '../sync/selectors';

/** The loaded entries of one project, or of all projects without `projectId`. */
export const selectHoursEntries = (state, projectId) =>
  projectId
    ? selectDocuments(state, 'workHours', projectId)
    : selectAllDocuments(state, 'workHours');

export const selectOwnEntries = createSelector(
  [state => selectHoursEntries(state), selectUid],
  (entries, uid) => entries.filter(entry => entry.uid === uid),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectRunningTimer = createSelector(
  [selectOwnEntries],
  entries => entries.find(entry => entry.running) ?? null,
);

/** The user's timer entries that exceeded a day's cap or ran implausibly long, oldest first. */
export const selectEntriesToReview = createSelector([selectOwnEntries], entries =>
  sortBy(
    entries.filter(entry => entry.needsReview),
    entry => entry.date,
  ),
);
