import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUid } from '../../../store/session/sessionSlice';
import { useSyncEngine } from '../../../store/sync/useSubscription';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks `messages` read up to `lastVisibleIndex`, while the chat is in front of the user. */
export function useReadReceipt({ projectId, messages, lastVisibleIndex, isFocused }) {
  const { outbox, logError } = useSyncEngine();
  const uid = useSelector(selectUid);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  // Own messages are skipped, because their `createdAt` may be an estimate ahead of the server's.
  const position = messages.findLast(
    (message, index) => index <= lastVisibleIndex && message.senderUid !== uid,
  )?.createdAt;

  useEffect(() => {
    if (position && isFocused && !isInBackground) {
      outbox
        .addEntry('markMessagesRead', { projectId, position })
        .catch(error => logError('Queueing markMessagesRead failed', error));
    }
  }, [outbox, logError, projectId, position, isFocused, isInBackground]);
}
