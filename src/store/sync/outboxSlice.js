import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { getMutation } from '@postreel/functions/domain/runMutation';
import { syncStopped } from './syncSlice';

function removeEntries(entries, entryIds) {
  return entries.filter(entry => !entryIds.includes(entry.id));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    entriesStored: (entries, { payload }) => {
      const otherEntries = removeEntries(
        entries,
        payload.map(entry => entry.id),
      );
      return sortBy([...otherEntries, ...payload], entry => entry.sequence);
    },
    entriesRemoved: (entries, { payload }) => removeEntries(entries, payload),
    uploadProgressed: (entries, { payload: { entryId, uploadPercent } }) => {
      const entry = entries.find(({ id }) => id === entryId);
      if (entry) {
        entry.uploadPercent = uploadPercent;
      }
    },
  },
  extraReducers: builder => builder.addCase(syncStopped, () => []),
});

export const { entriesStored, entriesRemoved, uploadProgressed } = outboxSlice.actions;

/** A silent entry, such as a read receipt, is bookkeeping: it is never counted or listed. */
export function isSilentEntry(entry) {
  return Boolean(getMutation(entry.name).isSilent);
}

export const selectEntries = state => state.outbox;

export const selectPendingEntries = createSelector([selectEntries], entries =>
  entries.filter(entry => entry.status === 'pending'),
);

export const selectRefusedEntries = createSelector([selectEntries], entries =>
  entries.filter(entry => entry.status === 'refused'),
);

/** The messages that timed out. They stay in the outbox, unsent, until Retry or Discard. */
export const selectFailedEntries = createSelector([selectEntries], entries =>
  entries.filter(entry => entry.status === 'failed'),
);

export const selectIsEntryPending = (state, entryId) =>
  selectPendingEntries(state).some(entry => entry.id === entryId);

export const selectUnsentEntries = createSelector([selectPendingEntries], entries =>
  entries.filter(entry => !isSilentEntry(entry)),
);

const selectStatusesByDocumentId = createSelector(
  [selectUnsentEntries, selectRefusedEntries],
  (unsentEntries, refusedEntries) =>
    new Map(
      [...unsentEntries, ...refusedEntries].flatMap(entry =>
        entry.changes.map(change => [change.id, entry.status]),
      ),
    ),
);

/** `pending` or `refused` if the document has an unsaved change, otherwise undefined. */
export const selectSyncStatus = (state, documentId) =>
  selectStatusesByDocumentId(state).get(documentId);
