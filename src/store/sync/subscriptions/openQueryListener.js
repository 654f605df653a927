import { DAY_MS, MINUTE_MS } from '@postreel/functions/domain/dates';
import { getServerNow } from '../../clock/clockSlice';
import { refreshIdentity } from '../../session/thunks';
import { getCursorKey } from '../cache/cursors';
import { getGroupKey, WHOLE_COLLECTION } from '../groups';
import { keepListening } from './keepListening';

// A server timestamp is the request's time, not the commit's, so a write can appear late.
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

// Firestore's limit for the operand of an `in` filter.
export const MAX_PROJECTS_PER_QUERY = 30;

// After a longer gap, the changes to a whole collection may outnumber the documents of one window.
const MAX_CATCH_UP_MS = 4 * DAY_MS;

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

/** The query that brings `request` up to date from `cursor`, and what its result replaces. */
function planQuery(request, projectIds, { cursor, serverTime }) {
  const { collection, mode, orderBy, limit, changeFilters } = request;
  const isAcrossProjects = projectIds.length > MAX_PROJECTS_PER_QUERY;
  const filters = getRequestFilters(request, isAcrossProjects ? [WHOLE_COLLECTION] : projectIds);
  const sinceCursor = cursor > 0 ? [['updatedAt', '>', cursor - CURSOR_OVERLAP_MS]] : [];
  if (mode !== 'snapshot') {
    return { query: { collection, filters: [...filters, ...sinceCursor], orderBy, limit } };
  }
  if (changeFilters && cursor > 0 && serverTime - cursor < MAX_CATCH_UP_MS) {
    // The changes include each document that entered or left the result, so none is read again.
    const scopeFilters = getRequestFilters({ filters: changeFilters }, projectIds);
    return { query: { collection, filters: [...scopeFilters, ...sinceCursor] } };
  }
  return { query: { collection, filters, orderBy, limit }, replacedFilters: filters };
}

/** Keeps the cache current for `request` in `projectIds`. Returns a stop function. */
export function openQueryListener(
  { store, backend, cache, scope, getLatestServerTime },
  { request, projectIds, onSettled },
) {
  const { collection, limit } = request;
  // A history is a delta of one project that is limited to the most recently updated documents.
  const history =
    request.mode === 'history' ? { groupKey: getGroupKey(collection, projectIds[0]), limit } : null;
  const cursorKeys = projectIds.map(projectId => getCursorKey(request, projectId));
  let isOpen = true;

  const stopListening = keepListening(onError => {
    const subscribedAt = getLatestServerTime();
    const lowestCursor = Math.min(...cursorKeys.map(cursorKey => cache.getCursor(cursorKey) ?? 0));
    const { query, replacedFilters } = planQuery(request, projectIds, {
      cursor: lowestCursor,
      serverTime: getServerNow(store.getState()),
    });

    async function handleSnapshot(snapshot) {
      // The snapshot was taken no earlier than either of these server times.
      const cursor = snapshot.documents.reduce(
        (latest, { updatedAt = 0 }) => Math.max(latest, updatedAt),
        subscribedAt,
      );
      await cache.storeSnapshot({
        collection,
        snapshot,
        replacedFilters,
        history,
        cursorKeys,
        cursor,
        isCurrent: () => isOpen,
      });
      onSettled({ hasFailed: false, documentCount: snapshot.documents.length });
    }

    function handleError() {
      // A denial usually means that the user's access changed before the phone heard of it.
      store.dispatch(refreshIdentity());
      onSettled({ hasFailed: true });
      onError();
    }

    return backend.subscribeToQuery(scope, query, handleSnapshot, handleError);
  });

  return () => {
    isOpen = false;
    stopListening();
  };
}
