import * as sdk from 'firebase/firestore';
import { getCollectionPath } from '@postreel/functions/domain/collections';
import { getFilteredProjectIds } from '@postreel/functions/domain/filters';
import { convertFilter, readSnapshot } from '@postreel/functions/domain/timestamps';
import { withTimeout } from '../../utils/withTimeout';

const REQUEST_TIMEOUT_MS = 20000;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function getUpdatedFields(document, previousDocument) {
  const removedFields = Object.keys(previousDocument)
    .filter(field => !(field in document))
    .map(field => [field, sdk.deleteField()]);
  const fields = {
    ...document,
    ...Object.fromEntries(removedFields),
    updatedAt: sdk.serverTimestamp(),
  };
  delete fields.createdAt;
  delete fields.isEstimate;
  return fields;
}

/**
 * Firestore, in plain documents. `scope` is `{ uid, orgId }`, a key is `{ collection, id, projectId }`,
 * and a query is `{ collection, filters, orderBy, limit }`.
 * Results from the SDK's own cache prove nothing about the server, so none is passed on.
 */
export function createDatabase(firestore) {
  function getReference(scope, { collection, id, projectId }) {
    return sdk.doc(firestore, getCollectionPath(collection, { ...scope, projectId }), id);
  }

  function buildQuery(scope, { collection, filters, orderBy, limit }) {
    const projectId = getFilteredProjectIds(filters)?.[0];
    return sdk.query(
      sdk.collection(firestore, getCollectionPath(collection, { ...scope, projectId })),
      ...filters.map(filter => sdk.where(...convertFilter(filter))),
      ...(orderBy ? [sdk.orderBy(...orderBy)] : []),
      ...(limit ? [sdk.limit(limit)] : []),
    );
  }

  /** The SDK replays a plain write by itself, but not a transaction, so the outbox stays the only queue. */
  function runSingleAttempt(callback) {
    return withTimeout(
      sdk.runTransaction(firestore, callback, { maxAttempts: 1 }),
      REQUEST_TIMEOUT_MS,
    );
  }

  /** `onSnapshot` receives the complete result after each (re)connection, and then only changes. */
  function subscribeToQuery(scope, query, onSnapshot, onError) {
    let needsCompleteResult = true;

    function handleSnapshot(snapshot) {
      if (snapshot.metadata.fromCache) {
        needsCompleteResult = true;
      } else if (needsCompleteResult) {
        needsCompleteResult = false;
        onSnapshot({
          isComplete: true,
          documents: snapshot.docs.map(readSnapshot),
          removedIds: [],
        });
      } else {
        const changes = snapshot.docChanges();
        onSnapshot({
          isComplete: false,
          documents: changes
            .filter(change => change.type !== 'removed')
            .map(change => readSnapshot(change.doc)),
          removedIds: changes
            .filter(change => change.type === 'removed')
            .map(change => change.doc.id),
        });
      }
    }

    return sdk.onSnapshot(buildQuery(scope, query), LISTEN_OPTIONS, handleSnapshot, onError);
  }

  function subscribeToDocument(scope, key, onDocument, onError) {
    const handleSnapshot = snapshot =>
      !snapshot.metadata.fromCache && onDocument(readSnapshot(snapshot));
    return sdk.onSnapshot(getReference(scope, key), LISTEN_OPTIONS, handleSnapshot, onError);
  }

  async function queryDocuments(scope, query) {
    const snapshot = await withTimeout(
      sdk.getDocsFromServer(buildQuery(scope, query)),
      REQUEST_TIMEOUT_MS,
    );
    return snapshot.docs.map(readSnapshot);
  }

  async function readDocument(scope, key) {
    return readSnapshot(
      await withTimeout(sdk.getDocFromServer(getReference(scope, key)), REQUEST_TIMEOUT_MS),
    );
  }

  /** Creates `document`, or replaces `previousDocument` with it. */
  async function writeOwnerDocument(scope, collection, document, previousDocument) {
    const reference = getReference(scope, { collection, ...document });
    await runSingleAttempt(async transaction => {
      if (previousDocument) {
        transaction.update(reference, getUpdatedFields(document, previousDocument));
      } else {
        transaction.set(reference, {
          ...document,
          createdAt: sdk.serverTimestamp(),
          updatedAt: sdk.serverTimestamp(),
        });
      }
    });
  }

  /** Skips the SDK's reconnection backoff, which takes 5 to 8 s after an outage. */
  async function reconnectDatabase() {
    await sdk.disableNetwork(firestore);
    await sdk.enableNetwork(firestore);
  }

  return {
    subscribeToQuery,
    subscribeToDocument,
    queryDocuments,
    readDocument,
    writeOwnerDocument,
    reconnect: reconnectDatabase,
  };
}
