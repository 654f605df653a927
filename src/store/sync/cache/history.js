import { sortBy } from '@postreel/functions/domain/arrays';

// A history is a project's messages, of which the cache holds only the latest part. Its start is a
// `createdAt` from which on no message is missing; 0 means that the history is complete.

const MAX_STORED_MESSAGE_COUNT = 300;
const START_SUFFIX = '/start';

export function isHistoryGroup(groupKey) {
  return groupKey.startsWith('messages/');
}

/** The start is stored among the cursors, so that it is written and removed with its documents. */
export function getHistoryStartKey(groupKey) {
  return groupKey + START_SUFFIX;
}

export function isHistoryStartKey(cursorKey) {
  return cursorKey.endsWith(START_SUFFIX);
}

/** The documents of a history that are written to storage, latest first. */
export function trimHistory(documents) {
  return sortBy(documents, document => document.createdAt, 'desc').slice(
    0,
    MAX_STORED_MESSAGE_COUNT,
  );
}

/** The start of the history that `trimHistory` reduced to `storedDocuments`. */
export function getRestoredStart(start, storedDocuments) {
  return storedDocuments.length < MAX_STORED_MESSAGE_COUNT
    ? start
    : Math.max(start, storedDocuments.at(-1).createdAt + 1);
}

/**
 * The new start after a snapshot of the `limit` most recently updated documents, or null if the
 * snapshot continues the history that is current up to `cursor`.
 */
export function getRestartedStart({ documents, limit, cursor }) {
  if (documents.length < limit) {
    return cursor === undefined ? 0 : null;
  }
  const earliestUpdate = Math.min(...documents.map(document => document.updatedAt));
  // `updatedAt` is never before `createdAt`, so the snapshot holds everything created after this.
  return earliestUpdate >= (cursor ?? 0) ? earliestUpdate + 1 : null;
}
