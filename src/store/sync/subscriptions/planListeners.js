import { groupBy, splitIntoChunks } from '@postreel/functions/domain/arrays';
import { getCursorKey } from '../cache/cursors';
import { WHOLE_COLLECTION } from '../groups';
import { MAX_PROJECTS_PER_QUERY } from './openQueryListener';

// A target is `{ request, projectId, key }`, and a listener `{ collection, keys, isSettled, hasLargeResult }`.
// A first load is a query for targets that have no cursor.

/**
 * The SDK keeps each listener's result in memory and traverses it at every change to any query. So
 * once a collection has loaded, listeners of its changes replace those with a large first result.
 */
export function listObsoleteListeners({ targets, listeners, hasCursor }) {
  const targetKeys = new Set(targets.map(target => target.key));
  const loadingCollections = new Set(
    targets.filter(target => !hasCursor(target.key)).map(target => target.request.collection),
  );
  return [...listeners].filter(
    ({ collection, keys, hasLargeResult }) =>
      !keys.every(key => targetKeys.has(key)) ||
      (hasLargeResult && !loadingCollections.has(collection)),
  );
}

/** The targets of each listener to start now. */
export function listNewListenerTargets({
  targets,
  listeners,
  hasCursor,
  isRestored,
  hasAllProjects,
}) {
  const uncoveredTargets = new Map(targets.map(target => [target.key, target]));
  listeners.forEach(({ keys }) => keys.forEach(key => uncoveredTargets.delete(key)));

  // A query starts from its lowest cursor, so targets without one are queried separately.
  function getQueryKey({ request, projectId, key }) {
    return [
      getCursorKey(request, request.mode === 'history' ? projectId : ''),
      projectId === WHOLE_COLLECTION,
      hasCursor(key),
    ].join();
  }

  function isLoading(collection) {
    return [...listeners].some(
      listener => listener.collection === collection && !listener.isSettled,
    );
  }

  function splitTargets(queryTargets) {
    const [{ request, key }] = queryTargets;
    const chunks = splitIntoChunks(queryTargets, MAX_PROJECTS_PER_QUERY);
    if (chunks.length === 1 || request.mode !== 'delta') {
      return chunks;
    }
    if (hasCursor(key)) {
      // A member who has every project can read the changes of any number of them with one query.
      return hasAllProjects ? [queryTargets] : chunks;
    }
    if (!isRestored(request, queryTargets)) {
      // Starting a listener also restores its documents, which must not wait for the network.
      return chunks;
    }
    // All queries share one connection, so a first load takes one chunk at a time.
    return isLoading(request.collection) ? [] : [chunks[0]];
  }

  return [...groupBy([...uncoveredTargets.values()], getQueryKey).values()].flatMap(splitTargets);
}
