import { isLiveDocument } from '@postreel/functions/domain/changes';
import { createReader } from '@postreel/functions/domain/createReader';
import { matchesFilters } from '@postreel/functions/domain/filters';
import { runMutation } from '@postreel/functions/domain/runMutation';
import { selectMember } from '../../members/selectors';
import { selectPendingEntries } from '../outboxSlice';
import { selectAllDocuments, selectDocuments, selectGroup } from '../selectors';

class CacheMissError extends Error {}

function createCacheSource({ store, cache }, readIds) {
  const getStoredDocument = (collection, id, projectId) =>
    selectGroup(store.getState(), collection, projectId)[id];
  return {
    async readDocument(collection, id, projectId) {
      await cache.loadQuery(collection, [['projectId', '==', projectId]]);
      readIds.add(id);
      return getStoredDocument(collection, id, projectId);
    },
    async queryDocuments(collection, filters) {
      await cache.loadQuery(collection, filters);
      const projectFilter = filters.find(
        ([field, operator]) => field === 'projectId' && operator === '==',
      );
      const documents = projectFilter
        ? selectDocuments(store.getState(), collection, projectFilter[2])
        : selectAllDocuments(store.getState(), collection);
      return documents.filter(document => matchesFilters(document, filters));
    },
    // A tombstone proves a deletion. Any other absence may only mean that the document is not cached.
    reportMissingDocument(collection, id, projectId) {
      if (!getStoredDocument(collection, id, projectId)) {
        throw new CacheMissError(`${collection}/${id} is not cached`);
      }
    },
  };
}

function findDependencyIds(state, readIds) {
  return selectPendingEntries(state)
    .filter(({ changes }) =>
      changes.some(change => change.type === 'create' && readIds.has(change.id)),
    )
    .map(entry => entry.id);
}

/**
 * Runs `request` on the cached documents, and throws its Refusal if it has one. After a cache miss
 * the result has no changes, and the server alone decides.
 */
export async function previewMutation(context, request) {
  const readIds = new Set();
  const reader = createReader(createCacheSource(context, readIds));
  let result = { changes: [] };
  try {
    result = await runMutation(request, { member: selectMember(context.store.getState()), reader });
  } catch (error) {
    if (!(error instanceof CacheMissError)) {
      throw error;
    }
  }
  return {
    changes: result.changes,
    summary: result.activity?.summary ?? null,
    dependencyIds: findDependencyIds(context.store.getState(), readIds),
  };
}

/** True if `changes` create a document that is already shown, as after a double tap on Save. */
export function isRepeatedCreate(state, changes) {
  return changes.some(
    ({ type, collection, id, projectId }) =>
      type === 'create' && isLiveDocument(selectGroup(state, collection, projectId)[id]),
  );
}
