import { isSilentEntry, selectPendingEntries } from '../outboxSlice';
import { getMediaKeys } from './uploadMedia';
import { isOwnerEntry } from './writeOwnerEntry';

// Each lane sends its entries in order. An entry waits for earlier `edits`, which wait for no other lane.

function followsUpload(entry, pendingEntries) {
  const documentIds = entry.changes.map(change => change.id);
  return pendingEntries.some(
    ({ id, lane, changes }) =>
      lane === 'uploads' &&
      (entry.dependencyIds.includes(id) || changes.some(change => documentIds.includes(change.id))),
  );
}

/** `messages`, `background`, `uploads` or `edits`, for an entry that is about to be queued. */
export function chooseLane(entry, pendingEntries) {
  if (isOwnerEntry(entry) && entry.changes[0].collection === 'messages') {
    return 'messages';
  }
  if (isOwnerEntry(entry) && isSilentEntry(entry)) {
    return 'background';
  }
  return getMediaKeys(entry).length > 0 || followsUpload(entry, pendingEntries)
    ? 'uploads'
    : 'edits';
}

/** The pending entries of `lane` that may be sent now. */
export function listSendableEntries(state, lane) {
  const entries = selectPendingEntries(state);
  const editIndex = entries.findIndex(entry => entry.lane === 'edits');
  const candidates = lane === 'edits' || editIndex === -1 ? entries : entries.slice(0, editIndex);
  return candidates.filter(entry => entry.lane === lane);
}

/**
 * The earlier `entries` that `entry` makes obsolete, so that receipts do not accumulate offline, and
 * Retry cannot send a message that was deleted before it timed out.
 */
export function listSupersededEntries(entry, entries) {
  const isSuperseded = ({ lane, name }) =>
    (lane === 'background' && name === entry.name) ||
    (name === 'sendMessage' && entry.name === 'deleteMessage');
  return entries.filter(
    other =>
      other.id !== entry.id && isSuperseded(other) && other.changes[0]?.id === entry.changes[0]?.id,
  );
}
