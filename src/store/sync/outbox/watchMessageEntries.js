import { selectFailedEntries, selectPendingEntries } from '../outboxSlice';
import { keepListening } from '../subscriptions/keepListening';
import { getRemainingMs, hasTimeout } from './messageTimeout';
import { completeEntries } from './sendEntries';

/** Fails each message when its timeout ends. Returns a stop function. */
export function watchMessageTimeouts({ outbox, watchState }) {
  let timer = null;
  let isStopped = false;

  function scheduleCheck(pendingEntries) {
    clearTimeout(timer);
    const delays = pendingEntries.filter(hasTimeout).map(getRemainingMs);
    if (delays.length > 0 && !isStopped) {
      timer = setTimeout(
        () => outbox.failTimedOutEntries().then(scheduleCheck),
        Math.max(0, Math.min(...delays)),
      );
    }
  }

  const stopWatching = watchState(selectPendingEntries, scheduleCheck);
  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWatching();
  };
}

/** Completes a failed message if the server has it, as after a lost response. Returns a stop function. */
export function watchFailedMessages(context) {
  const { backend, scope, logError, watchState } = context;
  const stopFunctionsById = new Map();

  function listenForMessage(entry) {
    const handleDocument = document =>
      document &&
      completeEntries(context, [entry], [{ collection: 'messages', document }]).catch(error =>
        logError(`Completing the outbox entry ${entry.id} failed`, error),
      );
    const { projectId, messageId } = entry.payload;
    const key = { collection: 'messages', id: messageId, projectId };
    return keepListening(onError =>
      backend.subscribeToDocument(scope, key, handleDocument, onError),
    );
  }

  function reconcileListeners(entries) {
    stopFunctionsById.forEach((stop, entryId) => {
      if (!entries.some(entry => entry.id === entryId)) {
        stop();
        stopFunctionsById.delete(entryId);
      }
    });
    entries
      .filter(entry => !stopFunctionsById.has(entry.id))
      .forEach(entry => stopFunctionsById.set(entry.id, listenForMessage(entry)));
  }

  const stopWatching = watchState(selectFailedEntries, reconcileListeners);
  return () => {
    stopWatching();
    reconcileListeners([]);
  };
}
