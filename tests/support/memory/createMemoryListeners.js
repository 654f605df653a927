import { isDeepStrictEqual } from 'node:util';
import { cloneJson } from './createMemoryServer.js';

export function createDeniedError() {
  return Object.assign(new Error('Missing or insufficient permissions'), {
    code: 'permission-denied',
  });
}

function buildSnapshot(documents, previousDocuments) {
  if (!previousDocuments) {
    return { isComplete: true, documents, removedIds: [] };
  }
  const previousById = new Map(previousDocuments.map(document => [document.id, document]));
  const ids = new Set(documents.map(document => document.id));
  return {
    isComplete: false,
    // The server replaces a document's object on every write.
    documents: documents.filter(document => document !== previousById.get(document.id)),
    removedIds: [...previousById.keys()].filter(id => !ids.has(id)),
  };
}

/**
 * Listeners as Firestore serves them: a complete result after each connection and then only
 * changes, and a denial in place of the first result that the user may no longer read.
 */
export function createMemoryListeners(server, network) {
  const listeners = new Set();

  /** `readResult` returns a list of documents, and `onResult` also receives the previous list. */
  function addListener({ collection, readResult, isPermitted, onResult, onError }) {
    let previousResult = null;

    async function deliverResult() {
      await Promise.resolve();
      if (!listeners.has(reconnectListener) || !network.isOnline) {
        return;
      }
      const result = readResult();
      if (isDeepStrictEqual(result, previousResult)) {
        return;
      }
      if (!isPermitted()) {
        stopListener();
        onError(createDeniedError());
        return;
      }
      const earlierResult = previousResult;
      previousResult = result;
      onResult(result, earlierResult);
    }

    function reconnectListener() {
      previousResult = null;
      deliverResult();
    }

    const stopObserving = server.observeChanges(
      collections => collections.includes(collection) && deliverResult(),
    );

    function stopListener() {
      listeners.delete(reconnectListener);
      stopObserving();
    }

    listeners.add(reconnectListener);
    deliverResult();
    return stopListener;
  }

  return {
    listenToQuery: ({ onSnapshot, ...options }) =>
      addListener({
        ...options,
        onResult: (...results) => onSnapshot(cloneJson(buildSnapshot(...results))),
      }),
    listenToDocument: ({ readDocument, onDocument, ...options }) =>
      addListener({
        ...options,
        readResult: () => [readDocument()],
        onResult: ([document]) => onDocument(cloneJson(document)),
      }),
    reconnect: () => listeners.forEach(reconnect => reconnect()),
  };
}
