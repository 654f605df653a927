import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../sync/syncSlice';
import { useSyncEngine } from '../sync/useSubscription';
import { loadMessage } from './messagePages';
import { selectMessagesById } from './messageSelectors';

/** The message that a reply quotes, loaded if it is not cached. `original` is null until then. */
export function useOriginalMessage(projectId, messageId) {
  const engine = useSyncEngine();
  const isOnline = useSelector(selectIsOnline);
  const message = useSelector(state => selectMessagesById(state, projectId)[messageId] ?? null);
  const [missingId, setMissingId] = useState(null);

  useEffect(() => {
    if (!message && isOnline) {
      loadMessage(engine, projectId, messageId).then(
        result => !result && setMissingId(messageId),
        // Tapping the quote loads it again, and reports a failure.
        () => {},
      );
    }
  }, [engine, projectId, messageId, message, isOnline]);

  const isUnavailable = Boolean(message?.deletedAt) || missingId === messageId;
  return { original: isUnavailable ? null : message, isUnavailable };
}
