import { selectIsOnline } from '../syncSlice';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30000;

/**
 * Calls `sendEntries(entries)` until `getEntries()` is empty, one call at a time and only while
 * online. A call that throws is repeated with exponential backoff, without limit.
 */
export function createSender(
  { store },
  { getEntries, sendEntries, onStallChange, maxBackoffMs = MAX_BACKOFF_MS },
) {
  let isSending = false;
  let isClosed = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let retryTimer = null;

  function canSend() {
    return !isClosed && selectIsOnline(store.getState()) && getEntries().length > 0;
  }

  function scheduleRetry() {
    retryTimer = setTimeout(() => {
      retryTimer = null;
      sendPending();
    }, backoffMs);
    backoffMs = Math.min(backoffMs * 2, maxBackoffMs);
  }

  /** Does nothing during a call or a backoff, so it can follow every change of the store. */
  async function sendPending() {
    if (isSending || retryTimer) {
      return;
    }
    isSending = true;
    try {
      while (canSend()) {
        await sendEntries(getEntries());
        backoffMs = INITIAL_BACKOFF_MS;
        onStallChange?.(false);
      }
    } catch {
      if (!isClosed) {
        scheduleRetry();
        onStallChange?.(true);
      }
    } finally {
      isSending = false;
    }
  }

  function skipBackoff() {
    clearTimeout(retryTimer);
    retryTimer = null;
    backoffMs = INITIAL_BACKOFF_MS;
    sendPending();
  }

  function closeSender() {
    isClosed = true;
    clearTimeout(retryTimer);
  }

  return { sendPending, skipBackoff, close: closeSender };
}
