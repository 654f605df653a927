import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectToday } from '../clock/clockSlice';
import { selectLocalValue } from '../sync/syncSlice';
import { storeLocalValue } from '../sync/thunks';
import { selectAccessKey } from './selectAccessKey';

/**
 * Stores `liveValue` on the phone under `key`, and returns the stored value while the documents
 * behind it have the subscription `status` `loading`. Returns null if the value is unknown: a value
 * from another day or from other access counts as unknown.
 */
export function useLastKnownValue(key, liveValue, status) {
  const dispatch = useDispatch();
  const localKey = `home/${key}`;
  const validityKey = useSelector(state => selectToday(state) + selectAccessKey(state));
  const stored = useSelector(state => selectLocalValue(state, localKey));
  // Offline, a phone that has synced before lacks at most the projects that it gained since.
  const isLive = status === 'ready' || (status !== 'loading' && stored !== null);
  const serializedRecord = isLive ? JSON.stringify({ validityKey, value: liveValue }) : null;
  const isOutdated = isLive && serializedRecord !== JSON.stringify(stored);

  useEffect(() => {
    if (isOutdated) {
      // If storage is full, the next launch waits for the documents instead.
      dispatch(storeLocalValue(localKey, JSON.parse(serializedRecord))).catch(() => {});
    }
  }, [dispatch, isOutdated, localKey, serializedRecord]);

  if (isLive) {
    return liveValue;
  }
  return stored?.validityKey === validityKey ? stored.value : null;
}
