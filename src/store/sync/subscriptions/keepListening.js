const RETRY_DELAY_MS = 5000;

/**
 * Calls `openListener(onError)`, which returns an unsubscribe function, and calls it again after an
 * error, because Firestore ends a listener at its first error. Returns a function that stops it.
 */
export function keepListening(openListener) {
  let retryTimer = null;
  let unsubscribe = null;

  function startListener() {
    unsubscribe = openListener(() => {
      unsubscribe();
      retryTimer = setTimeout(startListener, RETRY_DELAY_MS);
    });
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
