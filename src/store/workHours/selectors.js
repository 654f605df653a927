import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { sortBy } from '../../utils/arrays';
import { selectActiveProjectIds, selectProject } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';
import { selectAllDocuments, selectDocument, selectDocuments } from '../sync/selectors';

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

/** The project of the user's latest entry that can still take hours, or null. It is a form's default. */
export const selectLatestProjectId = createSelector(
  [selectOwnEntries, selectActiveProjectIds],
  (entries, activeProjectIds) => {
    const projectIds = new Set(activeProjectIds);
    const activeEntries = entries.filter(entry => projectIds.has(entry.projectId));
    return sortBy(activeEntries, entry => entry.createdAt).at(-1)?.projectId ?? null;
  },
);

/** Users keep their own entries after they lose a project, but not its name. */
export const selectHoursProjectName = (state, projectId) =>
  selectProject(state, projectId)?.name ?? 'Unavailable project';

/** A removed member keeps their name beside their hours. */
export const selectHoursOwnerName = (state, uid) =>
  selectDocument(state, 'members', uid)?.displayName ?? '';
