import { useDispatch, useSelector } from 'react-redux';
import { selectRefusedEntries } from '../../store/sync/outboxSlice';
import { discardEntry } from '../../store/sync/thunks';

/**
 * For a form that "Not saved" opened with `refusedEntryId`, which may be undefined. Returns the
 * entry's `payload` to start from, and `discardRefusedEntry` to call once its replacement is queued.
 */
export function useRefusedEntry(refusedEntryId) {
  const dispatch = useDispatch();
  const entry = useSelector(state =>
    selectRefusedEntries(state).find(({ id }) => id === refusedEntryId),
  );
  return {
    payload: entry?.payload,
    discardRefusedEntry: () => entry && dispatch(discardEntry(entry.id)),
  };
}
