import { weakMapMemoize } from '@reduxjs/toolkit';
import { splitIntoChunks } from '@postreel/functions/domain/arrays';
import { hasAllProjects, hasProject } from '@postreel/functions/domain/permissions';
import { selectPendingProjectIds } from '../../members/selectors';
import { selectServerMember } from '../../session/sessionSlice';
import { getCursorKey } from '../cache/cursors';
import { WHOLE_COLLECTION } from '../groups';
import { getRequestFilters, MAX_PROJECTS_PER_QUERY, openQueryListener } from './openQueryListener';
import { listNewListenerTargets, listObsoleteListeners } from './planListeners';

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

  function hasCursor(key) {
    return cache.getCursor(key) !== undefined;
  }

  /** False while storage holds documents of `targets` that are not in the store. */
  function isRestored(request, targets) {
    const projectIds = targets.map(target => target.projectId);
    return cache.isQueryLoaded(request.collection, getRequestFilters(request, projectIds));
  }

  function settleListener(listener, { hasFailed, documentCount = 0 }) {
    if (!listener.isSettled || listener.hasFailed) {
      listener.hasLargeResult = listener.isFirstLoad && documentCount > MAX_RETAINED_DOCUMENT_COUNT;
      scheduleReconcile();
    }
    Object.assign(listener, { isSettled: true, hasFailed });
    notifyObservers();
  }

  async function openListener(listener, targets) {
    const { request } = targets[0];
    const projectIds = targets.map(target => target.projectId);
    // Loading comes first, because it removes the cursor of a corrupt group.
    for (const chunk of splitIntoChunks(projectIds, MAX_PROJECTS_PER_QUERY)) {
      await cache.loadQuery(request.collection, getRequestFilters(request, chunk));
    }
    notifyObservers();
    if (listeners.has(listener)) {
      listener.isFirstLoad = request.mode === 'delta' && !listener.keys.every(hasCursor);
      const onSettled = result => settleListener(listener, result);
      listener.stop = openQueryListener(context, { request, projectIds, onSettled });
    }
  }

  function startListener(targets) {
    const listener = {
      collection: targets[0].request.collection,
      keys: targets.map(({ key }) => key),
    };
    listeners.add(listener);
    openListener(listener, targets).catch(error => {
      logError(`Starting a listener of ${listener.collection} failed`, error);
      settleListener(listener, { hasFailed: true });
    });
  }

  function reconcileListeners() {
    isReconcileScheduled = false;
    const member = selectServerMember(store.getState());
    // The latest request comes first, because it is that of the screen in view.
    const requests = isOpen && member ? [...registrations].reverse() : [];
    const plan = {
      targets: requests.flatMap(({ request }) => getTargets(request)),
      listeners,
      hasCursor,
      isRestored,
      hasAllProjects: Boolean(member) && hasAllProjects(member),
    };
    listObsoleteListeners(plan).forEach(stopListener);
    listNewListenerTargets(plan).forEach(startListener);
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

  function hasFailedListener(targets) {
    return [...listeners].some(
      ({ hasFailed, keys }) => hasFailed && targets.some(target => keys.includes(target.key)),
    );
  }

  function computeStatus(request) {
    const targets = getTargets(request);
    if (!isRestored(request, targets)) {
      return hasFailedListener(targets) ? 'failed' : 'restoring';
    }
    const missingTargets = targets.filter(target => !hasCursor(target.key));
    if (missingTargets.length === 0) {
      return 'ready';
    }
    return hasFailedListener(missingTargets) ? 'failed' : 'loading';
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
