import { MINUTE_MS } from '@postreel/functions/domain/dates';
import { refreshIdentity } from '../../session/thunks';
import { getCursorKey } from '../cache/cursors';
import { getGroupKey, WHOLE_COLLECTION } from '../groups';
import { keepListening } from './keepListening';

// A server timestamp is the request's time, not the commit's, so a write can appear late.
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

/** The filters of `request`, restricted to `projectIds`. */
export function getRequestFilters(request, projectIds) {
  const filters = request.filters ?? [];
  if (projectIds[0] === WHOLE_COLLECTION) {
    return filters;
  }
  const projectFilter =
    projectIds.length === 1 ? ['projectId', '==', projectIds[0]] : ['projectId', 'in', projectIds];
  return [projectFilter, ...filters];
}

/** Keeps the cache current for `request` in at most 30 `projectIds`. Returns a stop function. */
export function openQueryListener(
  { store, backend, cache, scope, getLatestServerTime },
  { request, projectIds, onSettled },
) {
  const { collection, orderBy, limit } = request;
  // A history is a delta of one project that is limited to the most recently updated documents.
  const history =
    request.mode === 'history' ? { groupKey: getGroupKey(collection, projectIds[0]), limit } : null;
  const isDelta = request.mode !== 'snapshot';
  const filters = getRequestFilters(request, projectIds);
  const cursorKeys = projectIds.map(projectId => getCursorKey(request, projectId));
  let isOpen = true;

  const stopListening = keepListening(onError => {
    const subscribedAt = getLatestServerTime();
    const lowestCursor = Math.min(...cursorKeys.map(cursorKey => cache.getCursor(cursorKey) ?? 0));
    const deltaFilters =
      isDelta && lowestCursor > 0 ? [['updatedAt', '>', lowestCursor - CURSOR_OVERLAP_MS]] : [];

    async function handleSnapshot(snapshot) {
      // The snapshot was taken no earlier than either of these server times.
      const cursor = snapshot.documents.reduce(
        (latest, { updatedAt = 0 }) => Math.max(latest, updatedAt),
        subscribedAt,
      );
      const replacedFilters = isDelta ? null : filters;
      await cache.storeSnapshot({
        collection,
        snapshot,
        replacedFilters,
        history,
        cursorKeys,
        cursor,
        isCurrent: () => isOpen,
      });
      onSettled({ hasFailed: false });
    }

    function handleError() {
      // A denial usually means that the user's access changed before the phone heard of it.
      store.dispatch(refreshIdentity());
      onSettled({ hasFailed: true });
      onError();
    }

    const query = { collection, filters: [...filters, ...deltaFilters], orderBy, limit };
    return backend.subscribeToQuery(scope, query, handleSnapshot, handleError);
  });

  return () => {
    isOpen = false;
    stopListening();
  };
}
