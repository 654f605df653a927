import { sortBy } from '../../../functions/domain/arrays.js';
import { isLiveDocument } from '../../../functions/domain/changes.js';
import { canReadDocument, OWNER_FIELDS } from '../../../functions/domain/collections.js';
import { NO_PROJECT } from '../../../functions/domain/permissions.js';
import { Refusal } from '../../../functions/domain/Refusal.js';
import { applyMutationBatch } from '../../../functions/src/mutations/applyMutationBatch.js';
import { assertIndexed } from './assertIndexed.js';
import { createDeniedError, createMemoryListeners } from './createMemoryListeners.js';
import { cloneJson } from './createMemoryServer.js';

/** One document for each combination of values that `filters` allow, with all other fields unknown. */
function listPossibleResults(filters) {
  return filters
    .filter(([, operator]) => ['==', 'in'].includes(operator))
    .reduce(
      (documents, [field, , operand]) =>
        documents.flatMap(document =>
          [operand].flat().map(value => ({ ...document, [field]: value })),
        ),
      [{}],
    );
}

/**
 * The `backend` service on a memory server, for the session `identity`. It models the ownership,
 * access and revision checks of the security rules; tests/rules covers the rules themselves.
 * `network` is `{ isOnline, shouldLoseNextResponse, serverClockOffset }`, and `commands` maps names to handlers.
 */
export function createMemoryBackend({ server, identity, network, commands = {} }) {
  const listeners = createMemoryListeners(server, network);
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

  /** The rules do not filter: they deny a query unless its filters prove every result readable. */
  function canQuery({ collection, filters = [] }) {
    if (collection === 'sessions') {
      return hasSession();
    }
    // An admin's activity query needs no section, and every other rule ignores the field.
    return listPossibleResults(filters).every(document =>
      canRead(collection, { section: 'admin', ...document }),
    );
  }

  function runQuery({ collection, filters, orderBy, limit }) {
    const documents = server.queryDocuments(collection, filters);
    return (
      orderBy ? sortBy(documents, document => document[orderBy[0]], orderBy[1]) : documents
    ).slice(0, limit);
  }

  function handleQuery(query) {
    assertIndexed(query);
    if (!canQuery(query)) {
      throw createDeniedError();
    }
    return runQuery(query);
  }

  function subscribeToQuery(scope, query, onSnapshot, onError) {
    assertIndexed(query);
    return listeners.listenToQuery({
      collection: query.collection,
      readResult: () => runQuery(query),
      isPermitted: () => canQuery(query),
      onSnapshot,
      onError,
    });
  }

  function subscribeToDocument(scope, { collection, id, projectId }, onDocument, onError) {
    const isIdentityDocument = ['sessions', 'accounts'].includes(collection);
    return listeners.listenToDocument({
      collection,
      readDocument: () => server.readDocument(collection, id),
      isPermitted: () => isIdentityDocument || canRead(collection, { projectId }),
      onDocument,
      onError,
    });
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

  /** A new document needs its project, and a note or a message needs it to be active. */
  function hasParents(collection, { projectId, nodeId = projectId, deletedAt }) {
    const project = server.readDocument('projects', projectId);
    if (projectId === NO_PROJECT || deletedAt) {
      return true;
    }
    const needsActiveProject = ['notes', 'messages'].includes(collection);
    return (
      Boolean(project) &&
      !(needsActiveProject && project.status === 'archived') &&
      (nodeId === projectId || isLiveDocument(server.readDocument('nodes', nodeId)))
    );
  }

  function handleOwnerWrite(collection, { isEstimate, ...document }) {
    return server.runTransaction(source => {
      const current = server.readDocument(collection, document.id);
      const isOwner = (current ?? document)[OWNER_FIELDS[collection]] === identity.uid;
      const isNextRevision =
        document.revision === (current?.revision ?? 0) + 1 && !current?.deletedAt;
      if (
        !isOwner ||
        !isNextRevision ||
        !canRead(collection, document) ||
        !hasParents(collection, document)
      ) {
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
    queryDocuments: (scope, query) => sendRequest(() => handleQuery(query)),
    subscribeToQuery,
    subscribeToDocument,
    subscribeToUid: () => () => {},
    signIn: async () => {},
    signOut: async () => {},
    reconnect: listeners.reconnect,
  };
}
