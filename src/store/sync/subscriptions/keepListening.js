import { refreshIdentity } from '../../session/thunks';

const RETRY_DELAY_MS = 5000;

/**
 * Calls `openListener(onError)`, which returns an unsubscribe function, and calls it again after an
 * error, because Firestore ends a listener at its first error. Returns a function that stops it.
 */
export function keepListening(store, openListener) {
  let retryTimer = null;
  let unsubscribe = null;

  function startListener() {
    unsubscribe = openListener(() => {
      unsubscribe();
      // A denial usually means that the user's access changed before the phone heard of it.
      store.dispatch(refreshIdentity());
      retryTimer = setTimeout(startListener, RETRY_DELAY_MS);
    });
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
