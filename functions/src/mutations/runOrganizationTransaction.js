import { readSnapshot } from '../../domain/timestamps.js';
import { buildQuery, getDocumentReference, serializeDocument } from '../documents.js';
import { firestore } from '../firebase.js';
import { runTransaction } from '../runTransaction.js';

function createSource(transaction, orgId) {
  const documentsByPath = new Map();
  const lockKeys = new Set();

  function rememberSnapshot(snapshot) {
    const document = readSnapshot(snapshot);
    documentsByPath.set(snapshot.ref.path, document);
    return document;
  }

  /** Reads `keys`, each `{ collection, id, projectId }`, with at most one request. */
  async function readDocuments(keys) {
    const references = keys.map(({ collection, id, projectId }) =>
      getDocumentReference({ orgId, projectId }, collection, id),
    );
    const unreadReferences = references.filter(({ path }) => !documentsByPath.has(path));
    if (unreadReferences.length > 0) {
      (await transaction.getAll(...unreadReferences)).forEach(rememberSnapshot);
    }
    return references.map(({ path }) => documentsByPath.get(path));
  }

  async function readDocument(collection, id, projectId) {
    const [document] = await readDocuments([{ collection, id, projectId }]);
    return document;
  }

  async function queryDocuments(collection, filters) {
    const snapshot = await transaction.get(buildQuery({ orgId }, collection, filters));
    return snapshot.docs.map(rememberSnapshot);
  }

  async function acquireLock(key) {
    await readDocument('locks', key);
    lockKeys.add(key);
  }

  function writeDocument(collection, document) {
    const scope = { orgId, projectId: document.projectId };
    transaction.set(
      getDocumentReference(scope, collection, document.id),
      serializeDocument(document),
    );
  }

  function writeLocks() {
    lockKeys.forEach(id => writeDocument('locks', { id, updatedAt: Date.now() }));
  }

  return {
    orgId,
    readDocuments,
    readDocument,
    queryDocuments,
    acquireLock,
    writeDocument,
    writeLocks,
  };
}

/** Calls `callback(source)` on a consistent snapshot of one organization, and blocks no writer. */
export function runReadOnlyTransaction(orgId, callback) {
  return firestore.runTransaction(
    transaction => callback({ ...createSource(transaction, orgId), acquireLock: undefined }),
    { readOnly: true },
  );
}

/** Calls `callback(source, transaction)` in a Firestore transaction on one organization. */
export function runOrganizationTransaction(orgId, callback) {
  return runTransaction(async transaction => {
    const source = createSource(transaction, orgId);
    const result = await callback(source, transaction);
    source.writeLocks();
    return result;
  });
}
