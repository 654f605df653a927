import { isLiveDocument } from './changes.js';
import { createNotFoundRefusal } from './Refusal.js';

/**
 * Builds the `reader` that a mutation receives. `source` is a Firestore transaction on the server
 * and the cache on the phone. Tombstones are never returned.
 *
 * Reading by id takes a `projectId`, and a document of another project counts as absent, so an
 * access check on the payload's `projectId` covers every document that the mutation loads.
 */
export function createReader(source) {
  async function findDocument(collection, id, projectId) {
    const document = await source.readDocument(collection, id, projectId);
    return isLiveDocument(document) && document.projectId === projectId ? document : null;
  }

  async function getDocument(collection, id, projectId) {
    const document = await findDocument(collection, id, projectId);
    if (!document) {
      source.reportMissingDocument?.(collection, id, projectId);
      throw createNotFoundRefusal();
    }
    return document;
  }

  async function listDocuments(collection, filters) {
    return (await source.queryDocuments(collection, filters)).filter(isLiveDocument);
  }

  /** Serializes the transactions that name `key`, for a rule that spans a query's result. */
  async function acquireLock(key) {
    await source.acquireLock?.(key);
  }

  return { findDocument, getDocument, listDocuments, acquireLock };
}
