import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { selectRefusedEntries } from '../../store/sync/outboxSlice';
import { discardEntry } from '../../store/sync/thunks';

/**
 * For a form that "Not saved" opened with `refusedEntryId`, which may be undefined. Returns the
 * `refusedEntry`, its `payload` to start from, and `discardRefusedEntry` to call once its
 * replacement is queued. A replacement keeps the record's id, which later entries may name.
 */
export function useRefusedEntry(refusedEntryId) {
  const dispatch = useDispatch();
  const store = useStore();
  // Read once, because saving discards the entry while the form is still mounted.
  const [refusedEntry] = useState(() =>
    selectRefusedEntries(store.getState()).find(({ id }) => id === refusedEntryId),
  );
  return {
    refusedEntry,
    payload: refusedEntry?.payload,
    discardRefusedEntry: () => refusedEntry && dispatch(discardEntry(refusedEntry.id)),
  };
}
