import { DAY_MS } from '@postreel/functions/domain/dates';
import { parseGroupKey, WHOLE_COLLECTION } from '../groups';
import { isHistoryStartKey } from './history';

const CURSOR_LIFETIME_MS = 30 * DAY_MS;

/** `projectId` is `WHOLE_COLLECTION` for a query that is not restricted to projects. */
export function getCursorKey({ collection, filters = [], orderBy, limit }, projectId) {
  return [
    collection,
    projectId,
    ...filters.flat(2),
    ...(orderBy ?? []),
    ...(limit ? [limit] : []),
  ].join('/');
}

/** Returns the cursors for which `shouldKeep({ collection, projectId, cursor, cursorKey })` is true. */
export function filterCursors(cursors, shouldKeep) {
  return Object.fromEntries(
    Object.entries(cursors).filter(([cursorKey, cursor]) => {
      const [collection, projectId] = cursorKey.split('/');
      return shouldKeep({ collection, projectId, cursor, cursorKey });
    }),
  );
}

/** Removes the cursors of every query that may have stored documents in one of `groupKeys`. */
export function removeGroupCursors(cursors, groupKeys) {
  const groups = groupKeys.map(parseGroupKey);
  return filterCursors(cursors, ({ collection, projectId }) =>
    groups.every(
      group =>
        group.collection !== collection ||
        (group.groupId !== projectId && ![group.groupId, projectId].includes(WHOLE_COLLECTION)),
    ),
  );
}

/** Bounds the index, which gains a cursor for every date window that a user opens. */
export function removeExpiredCursors(cursors) {
  const newestCursor = Object.values(cursors).reduce(
    (newest, cursor) => Math.max(newest, cursor),
    0,
  );
  return filterCursors(
    cursors,
    ({ cursor, cursorKey }) =>
      isHistoryStartKey(cursorKey) || cursor > newestCursor - CURSOR_LIFETIME_MS,
  );
}
