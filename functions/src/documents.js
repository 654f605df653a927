import { getCollectionPath } from '../domain/collections.js';
import { getFilteredProjectIds } from '../domain/filters.js';
import { convertFilter, convertTimestamps, readSnapshot } from '../domain/timestamps.js';
import { firestore } from './firebase.js';

/** `scope` is `{ orgId }`, with `projectId` for messages or `uid` for sessions. */
export function getDocumentReference(scope, collection, id) {
  return firestore.collection(getCollectionPath(collection, scope)).doc(id);
}

export function buildQuery(scope, collection, filters = []) {
  const projectId = getFilteredProjectIds(filters)?.[0];
  return filters.reduce(
    (query, filter) => query.where(...convertFilter(filter)),
    firestore.collection(getCollectionPath(collection, { projectId, ...scope })),
  );
}

export async function readDocument(scope, collection, id) {
  return readSnapshot(await getDocumentReference(scope, collection, id).get());
}

/** Includes tombstones. */
export async function queryDocuments(scope, collection, filters) {
  return (await buildQuery(scope, collection, filters).get()).docs.map(readSnapshot);
}

export function serializeDocument(document) {
  return convertTimestamps(document, milliseconds => new Date(milliseconds));
}
