import { canReadDocument, OWNER_FIELDS } from '../../../functions/domain/collections.js';
import { Refusal } from '../../../functions/domain/Refusal.js';
import { applyMutationBatch } from '../../../functions/src/mutations/applyMutationBatch.js';
import { sortBy } from '../../../src/utils/arrays.js';
import { cloneJson } from './createMemoryServer.js';

function createDeniedError() {
  return Object.assign(new Error('Missing or insufficient permissions'), {
    code: 'permission-denied',
  });
}

/**
 * The `backend` service on a memory server, for the session `identity`. It models the ownership,
 * access and revision checks of the security rules; tests/rules covers the rules themselves.
 * `network` is `{ isOnline, shouldLoseNextResponse, serverClockOffset }`, and `commands` maps names to handlers.
 */
export function createMemoryBackend({ server, identity, network, commands = {} }) {
  const listeners = new Set();
  const hasSession = () => Boolean(server.readDocument('sessions', identity.sessionId));

  const readIdentity = () => ({
    account: server.readDocument('accounts', identity.uid),
    member: server.readDocument('members', identity.uid),
  });

  function canRead(collection, document) {
    const member = server.readDocument('members', identity.uid);
    return (
      hasSession() &&
      member.status === 'active' &&
      (!document || canReadDocument(member, collection, document))
    );
  }

  async function sendRequest(handleRequest) {
    if (!network.isOnline) {
      throw new Error('The network is unavailable');
    }
    const response = await handleRequest();
    if (network.shouldLoseNextResponse || !network.isOnline) {
      network.shouldLoseNextResponse = false;
      throw new Error('The response was lost');
    }
    return cloneJson(response);
  }

  function runQuery({ collection, filters, orderBy, limit }) {
    const documents = server
      .queryDocuments(collection, filters)
      .filter(document => canRead(collection, document));
    return (
      orderBy ? sortBy(documents, document => document[orderBy[0]], orderBy[1]) : documents
    ).slice(0, limit);
  }

  /** Calls `onResult` asynchronously with the result of `readResult`, whenever it differs. */
  function addListener(readResult, onResult) {
    let lastText = null;
    const deliverResult = async () => {
      await Promise.resolve();
      const text =
        listeners.has(deliverResult) && network.isOnline ? JSON.stringify(readResult()) : lastText;
      if (text !== lastText) {
        lastText = text;
        onResult(JSON.parse(text));
      }
    };
    const stopObserving = server.observeChanges(deliverResult);
    listeners.add(deliverResult);
    deliverResult();
    return () => {
      listeners.delete(deliverResult);
      stopObserving();
    };
  }

  async function handleCall(name, data) {
    if (!hasSession()) {
      throw new Refusal('signed_out', 'You were signed out.');
    }
    const result =
      name === 'applyMutations'
        ? await applyMutationBatch({
            uid: identity.uid,
            requests: cloneJson(data.requests),
            runTransaction: server.runTransaction,
            logError: () => {},
          })
        : await { touchSession: readIdentity, ...commands }[data.name]?.(data.payload);
    return { result, serverTime: Date.now() + network.serverClockOffset };
  }

  function handleOwnerWrite(collection, { isEstimate, ...document }) {
    return server.runTransaction(source => {
      const current = server.readDocument(collection, document.id);
      const isOwner = (current ?? document)[OWNER_FIELDS[collection]] === identity.uid;
      const isNextRevision =
        document.revision === (current?.revision ?? 0) + 1 && !current?.deletedAt;
      if (!isOwner || !isNextRevision || !canRead(collection, document)) {
        throw createDeniedError();
      }
      source.writeDocument(collection, {
        ...document,
        createdAt: current?.createdAt ?? Date.now(),
        updatedAt: Date.now(),
      });
    });
  }

  function handleRead({ collection, id }) {
    const document = server.readDocument(collection, id);
    if (!canRead(collection, document)) {
      throw createDeniedError();
    }
    return document;
  }

  return {
    callFunction: (name, data) => sendRequest(() => handleCall(name, data)),
    writeOwnerDocument: (scope, collection, document) =>
      sendRequest(() => handleOwnerWrite(collection, document)),
    readDocument: (scope, key) => sendRequest(() => handleRead(key)),
    queryDocuments: (scope, query) => sendRequest(() => runQuery(query)),
    subscribeToQuery: (scope, query, onSnapshot) =>
      addListener(
        () => runQuery(query),
        documents => onSnapshot({ isComplete: true, documents, removedIds: [] }),
      ),
    subscribeToDocument: (scope, { collection, id }, onDocument) =>
      addListener(() => server.readDocument(collection, id), onDocument),
    subscribeToUid: () => () => {},
    signIn: async () => {},
    signOut: async () => {},
    reconnect: () => listeners.forEach(deliverResult => deliverResult()),
  };
}
