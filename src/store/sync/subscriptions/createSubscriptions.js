import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, splitIntoChunks } from '@postreel/functions/domain/arrays';
import { hasAllProjects, hasProject } from '@postreel/functions/domain/permissions';
import { selectPendingProjectIds } from '../../members/selectors';
import { selectServerMember } from '../../session/sessionSlice';
import { getCursorKey } from '../cache/cursors';
import { WHOLE_COLLECTION } from '../groups';
import { getRequestFilters, MAX_PROJECTS_PER_QUERY, openQueryListener } from './openQueryListener';

const MAX_RETAINED_DOCUMENT_COUNT = 100;

/** Leaves out the projects that the server would deny or does not have yet. */
const listTargets = weakMapMemoize((request, member, pendingProjectIds) => {
  const projectIds = request.projectIds?.filter(
    projectId => member && hasProject(member, projectId) && !pendingProjectIds.includes(projectId),
  );
  return (projectIds ?? [WHOLE_COLLECTION]).map(projectId => ({
    request,
    projectId,
    key: getCursorKey(request, projectId),
  }));
});

/**
 * Serves subscription requests with as few listeners as possible. A request is
 * `{ collection, mode, projectIds?, filters?, orderBy?, limit? }`; docs/architecture.md has the modes.
 * A target is one request in one project, and is identified by its cursor key.
 */
export function createSubscriptions(context) {
  const { store, cache, logError } = context;
  const registrations = new Set();
  const listeners = new Set();
  const statusObservers = new Set();
  // A request stays ready until the user's projects change, and every render asks for its status.
  let readyRequests = new WeakSet();
  let isReconcileScheduled = false;
  let isOpen = false;

  function getTargets(request) {
    const state = store.getState();
    return listTargets(request, selectServerMember(state), selectPendingProjectIds(state));
  }

  function notifyObservers() {
    statusObservers.forEach(notify => notify());
  }

  function stopListener(listener) {
    listeners.delete(listener);
    listener.stop?.();
  }

  function hasCursors({ keys }) {
    return keys.every(key => cache.getCursor(key) !== undefined);
  }

  /**
   * The SDK keeps each listener's result in memory and traverses it at every change to any query.
   * So once `collection` has loaded, listeners of the changes replace those with a large first result.
   */
  function replaceLargeListeners(collection) {
    const candidates = [...listeners].filter(listener => listener.collection === collection);
    const largeListeners = candidates.filter(listener => listener.isLarge);
    if (largeListeners.length > 0 && candidates.every(hasCursors)) {
      largeListeners.forEach(stopListener);
      scheduleReconcile();
    }
  }

  async function startListener(targets) {
    const { request } = targets[0];
    const { collection } = request;
    const projectIds = targets.map(target => target.projectId);
    const keys = targets.map(target => target.key);
    const listener = { collection, keys, hasFailed: false, isLarge: false, stop: null };
    listeners.add(listener);
    // Loading comes first, because it removes the cursor of a corrupt group.
    for (const chunk of splitIntoChunks(projectIds, MAX_PROJECTS_PER_QUERY)) {
      await cache.loadQuery(collection, getRequestFilters(request, chunk));
    }
    notifyObservers();
    if (listeners.has(listener)) {
      const isFirstLoad = request.mode === 'delta' && !hasCursors(listener);
      const onSettled = ({ hasFailed, documentCount }) => {
        listener.hasFailed = hasFailed;
        listener.isLarge ||= isFirstLoad && documentCount > MAX_RETAINED_DOCUMENT_COUNT;
        replaceLargeListeners(collection);
        notifyObservers();
      };
      listener.stop = openQueryListener(context, { request, projectIds, onSettled });
    }
  }

  /** A member who has every project can read the changes of any number of them with one query. */
  function splitTargets(targets) {
    const [{ request, key }] = targets;
    const canShareQuery =
      request.mode === 'delta' &&
      cache.getCursor(key) !== undefined &&
      hasAllProjects(selectServerMember(store.getState()));
    return canShareQuery ? [targets] : splitIntoChunks(targets, MAX_PROJECTS_PER_QUERY);
  }

  function reconcileListeners() {
    isReconcileScheduled = false;
    const targets =
      !isOpen || !selectServerMember(store.getState())
        ? []
        : [...registrations].flatMap(({ request }) => getTargets(request));
    const uncoveredTargets = new Map(targets.map(target => [target.key, target]));
    [...listeners]
      .filter(({ keys }) => !keys.every(key => uncoveredTargets.has(key)))
      .forEach(stopListener);
    listeners.forEach(({ keys }) => keys.forEach(key => uncoveredTargets.delete(key)));
    // A query starts from its lowest cursor, so targets without one are queried separately.
    const getQueryKey = ({ request, projectId, key }) =>
      [
        getCursorKey(request, request.mode === 'history' ? projectId : ''),
        projectId === WHOLE_COLLECTION,
        cache.getCursor(key) === undefined,
      ].join();
    [...groupBy([...uncoveredTargets.values()], getQueryKey).values()]
      .flatMap(splitTargets)
      .forEach(chunk =>
        startListener(chunk).catch(error => logError('Starting a listener failed', error)),
      );
  }

  function scheduleReconcile() {
    if (!isReconcileScheduled) {
      isReconcileScheduled = true;
      Promise.resolve().then(reconcileListeners);
    }
  }

  /** Returns a function that ends the subscription. */
  function addSubscription(request) {
    const registration = { request };
    registrations.add(registration);
    scheduleReconcile();
    return () => {
      registrations.delete(registration);
      scheduleReconcile();
    };
  }

  function computeStatus(request) {
    const targets = getTargets(request);
    const filters = getRequestFilters(
      request,
      targets.map(target => target.projectId),
    );
    if (!cache.isQueryLoaded(request.collection, filters)) {
      return 'restoring';
    }
    const missingKeys = targets
      .map(target => target.key)
      .filter(key => cache.getCursor(key) === undefined);
    if (missingKeys.length === 0) {
      return 'ready';
    }
    const hasFailed = [...listeners].some(
      listener => listener.hasFailed && listener.keys.some(key => missingKeys.includes(key)),
    );
    return hasFailed ? 'failed' : 'loading';
  }

  /** `restoring` from storage, `loading` for the first time, `failed`, or `ready`. */
  function getStatus(request) {
    const status = readyRequests.has(request) ? 'ready' : computeStatus(request);
    if (status === 'ready') {
      readyRequests.add(request);
    }
    return status;
  }

  function observeStatus(notify) {
    statusObservers.add(notify);
    return () => statusObservers.delete(notify);
  }

  function stopListeners() {
    [...listeners].forEach(stopListener);
  }

  /** Call this when the projects that the server allows have changed. */
  function refreshTargets() {
    readyRequests = new WeakSet();
    scheduleReconcile();
    notifyObservers();
  }

  function retryFailedListeners() {
    [...listeners].filter(listener => listener.hasFailed).forEach(stopListener);
    refreshTargets();
  }

  /** Requests get no listener before this call. */
  function openSubscriptions() {
    isOpen = true;
    scheduleReconcile();
  }

  function closeSubscriptions() {
    isOpen = false;
    stopListeners();
  }

  return {
    open: openSubscriptions,
    subscribe: addSubscription,
    getStatus,
    observeStatus,
    stopListeners,
    retryFailedListeners,
    refreshTargets,
    close: closeSubscriptions,
  };
}
