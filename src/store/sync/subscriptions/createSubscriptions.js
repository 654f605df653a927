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

  async function startListener(targets) {
    const { request } = targets[0];
    const { collection } = request;
    const projectIds = targets.map(target => target.projectId);
    const keys = targets.map(target => target.key);
    const listener = {
      collection,
      keys,
      isSettled: false,
      hasFailed: false,
      isLarge: false,
      stop: null,
    };
    listeners.add(listener);
    // Loading comes first, because it removes the cursor of a corrupt group.
    for (const chunk of splitIntoChunks(projectIds, MAX_PROJECTS_PER_QUERY)) {
      await cache.loadQuery(collection, getRequestFilters(request, chunk));
    }
    notifyObservers();
    if (listeners.has(listener)) {
      const isFirstLoad = request.mode === 'delta' && !keys.every(hasCursor);
      const onSettled = ({ hasFailed, documentCount }) => {
        if (!listener.isSettled || listener.hasFailed) {
          listener.isLarge = isFirstLoad && documentCount > MAX_RETAINED_DOCUMENT_COUNT;
          scheduleReconcile();
        }
        Object.assign(listener, { isSettled: true, hasFailed });
        notifyObservers();
      };
      listener.stop = openQueryListener(context, { request, projectIds, onSettled });
    }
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
    listNewListenerTargets(plan).forEach(targets =>
      startListener(targets).catch(error => logError('Starting a listener failed', error)),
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
    if (!isRestored(request, targets)) {
      return 'restoring';
    }
    const missingKeys = targets.map(target => target.key).filter(key => !hasCursor(key));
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
