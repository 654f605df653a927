import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { selectActiveProjectIds, selectProject } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';
import { SHALLOW_EQUAL_OPTIONS } from '../shallowEqualOptions';
import { selectAllDocuments, selectDocument, selectDocuments } from '../sync/selectors';

/** The loaded entries of one project, or of all projects without `projectId`. */
export const selectHoursEntries = (state, projectId) =>
  projectId
    ? selectDocuments(state, 'workHours', projectId)
    : selectAllDocuments(state, 'workHours');

export const selectOwnEntries = createSelector(
  [state => selectHoursEntries(state), selectUid],
  (entries, uid) => entries.filter(entry => entry.uid === uid),
  SHALLOW_EQUAL_OPTIONS,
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

export function getEntrySortKey(entry) {
  return `${entry.date} ${entry.createdAt}`;
}

/** A form's default: the active project of the user's latest entry, or their only one, or null. */
export const selectDefaultProjectId = createSelector(
  [selectOwnEntries, selectActiveProjectIds],
  (entries, activeProjectIds) => {
    const projectIds = new Set(activeProjectIds);
    const activeEntries = entries.filter(entry => projectIds.has(entry.projectId));
    const onlyProjectId = projectIds.size === 1 ? activeProjectIds[0] : null;
    return sortBy(activeEntries, getEntrySortKey).at(-1)?.projectId ?? onlyProjectId;
  },
);

/** Users keep their own entries after they lose a project, but not its name. */
export const selectHoursProjectName = (state, projectId) =>
  selectProject(state, projectId)?.name ?? 'Unavailable project';

/** A removed member keeps their name beside their hours. */
export const selectHoursOwnerName = (state, uid) =>
  selectDocument(state, 'members', uid)?.displayName ?? '';
