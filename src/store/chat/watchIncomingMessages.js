import { selectCoreRequests } from '../sync/subscriptions/coreRequests';
import { selectUnreceivedPositions } from './selectors';

/** Advances the user's `receivedAt` as conversations reach this phone. Returns a stop function. */
export function watchIncomingMessages({ store, outbox, subscriptions, watchState, logError }) {
  // A position is submitted once, because a refused receipt would otherwise repeat without end.
  const submittedPositions = new Map();

  function submitReceipts() {
    const state = store.getState();
    if (subscriptions.getStatus(selectCoreRequests(state).receipts) !== 'ready') {
      return;
    }
    selectUnreceivedPositions(state)
      .filter(({ projectId, position }) => submittedPositions.get(projectId) !== position)
      .forEach(payload => {
        submittedPositions.set(payload.projectId, payload.position);
        outbox
          .addEntry('markMessagesReceived', payload)
          .catch(error => logError('Queueing markMessagesReceived failed', error));
      });
  }

  const stopFunctions = [
    watchState(selectUnreceivedPositions, submitReceipts),
    subscriptions.observeStatus(submitReceipts),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
