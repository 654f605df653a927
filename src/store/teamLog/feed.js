import { sortBy } from '@postreel/functions/domain/arrays';
import { addDays, getWeekStart } from '@postreel/functions/domain/dates';
import { matchesFilters } from '@postreel/functions/domain/filters';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';

// Each window starts this many weeks before the current week. They double, so that a sparse log
// needs few queries, and they start on Mondays, so that a stored window stays valid for a week.
const WINDOW_WEEK_OFFSETS = [0, 1, 3, 7, 15, 31, 63];
export const MAX_WINDOW_COUNT = WINDOW_WEEK_OFFSETS.length + 1;

/** The first date of the newest `windowCount` windows, or null if that side is unbounded. */
export function getFirstDate(today, windowCount) {
  const weekOffset = WINDOW_WEEK_OFFSETS[windowCount - 1];
  return weekOffset === undefined ? null : addDays(getWeekStart(today), -7 * weekOffset);
}

/** `conditions` are `[field, operator, operand]`; those without an operand are dropped. */
function compactFilters(conditions) {
  return conditions.filter(([, , operand]) => operand);
}

/** A request for one date window. `filter` is `{ projectId, authorUid, date }`, each null for any. */
export function getWindowRequest({ filter, permittedProjectIds, today, windowIndex }) {
  const dateFilters = filter.date
    ? [['date', '==', filter.date]]
    : [
        ['date', '>=', getFirstDate(today, windowIndex + 1)],
        ['date', '<', getFirstDate(today, windowIndex)],
      ];
  return {
    collection: 'logEntries',
    mode: 'snapshot',
    projectIds: filter.projectId
      ? [filter.projectId]
      : permittedProjectIds && [NO_PROJECT, ...permittedProjectIds],
    filters: compactFilters([['authorUid', '==', filter.authorUid], ...dateFilters]),
    changeFilters: compactFilters([['authorUid', '==', filter.authorUid]]),
  };
}

/** The entries that match `filter`, newest first, as `{ id, entry, isFirstOfDay }`. */
export function buildFeedRows(entries, { projectId, authorUid, date }) {
  const filters = compactFilters([
    ['projectId', '==', projectId],
    ['authorUid', '==', authorUid],
    ['date', '==', date],
  ]);
  return sortBy(
    entries.filter(entry => matchesFilters(entry, filters)),
    entry => `${entry.date} ${entry.createdAt}`,
    'desc',
  ).map((entry, index, sortedEntries) => ({
    id: entry.id,
    entry,
    isFirstOfDay: entry.date !== sortedEntries[index - 1]?.date,
  }));
}
