import { isAccessReduced } from '@postreel/functions/domain/permissions';
import { withTimeout } from '../../utils/withTimeout';
import { watchDeletedPhotos } from '../chat/watchDeletedPhotos';
import { watchIncomingMessages } from '../chat/watchIncomingMessages';
import { selectLatestServerTime } from '../clock/clockSlice';
import { selectPendingProjectIds } from '../members/selectors';
import { selectRecentProjects } from '../projects/selectors';
import { callFunction } from '../session/callFunction';
import { selectServerMember } from '../session/sessionSlice';
import { getAreaPrefix } from '../storageKeys';
import { readValues } from '../storedValues';
import { watchState } from '../watchState';
import { createDocumentCache } from './cache/createDocumentCache';
import { createScopedAccess } from './createScopedAccess';
import { createLaneSenders } from './outbox/createLaneSenders';
import { createOutbox } from './outbox/createOutbox';
import { watchFailedMessages, watchMessageTimeouts } from './outbox/watchMessageEntries';
import { selectPendingEntries } from './outboxSlice';
import { selectCoreRequests } from './subscriptions/coreRequests';
import { createSubscriptions } from './subscriptions/createSubscriptions';
import { keepListening } from './subscriptions/keepListening';
import { prefetchRecentProjects } from './subscriptions/prefetchRecentProjects';
import { selectIsOnline, syncStarted } from './syncSlice';

const FIRST_SCREEN_COLLECTIONS = ['organizations', 'projects', 'recentProjects'];
const PROJECT_SCREEN_COLLECTIONS = ['departmentProgress', 'notes', 'checklistItems', 'messages'];
const PRELOAD_DELAY_MS = 300;
const PREFETCH_TIMEOUT_MS = 5000;

/** The cache, subscriptions and outbox of one user in one organization, `scope` `{ uid, orgId }`. */
export function createSyncEngine({ store, services, scope }) {
  const { backend, logError } = services;
  const access = createScopedAccess(store, services.storage);
  let stopFunctions = [];
  let isClosed = false;
  const context = {
    store: access.store,
    storage: access.storage,
    services,
    backend,
    logError,
    scope,
    callFunction: async (name, data) => {
      if (isClosed) {
        throw new Error(`${name} was called after the sync engine closed`);
      }
      return store.dispatch(callFunction(name, data));
    },
    watchState: (selectValue, onChange) => watchState(store, selectValue, onChange),
    getLatestServerTime: () => selectLatestServerTime(store.getState()),
  };
  const cache = createDocumentCache(context);
  const outbox = createOutbox({ ...context, cache });
  const subscriptions = createSubscriptions({ ...context, cache });
  const sender = createLaneSenders({ ...context, cache, outbox });
  const engine = {
    ...context,
    cache,
    outbox,
    subscriptions,
    sender,
    start: startEngine,
    close: closeEngine,
  };

  function loadRecentProjects(collection) {
    const recentIds = selectRecentProjects(access.store.getState()).map(project => project.id);
    return cache.loadQuery(collection, [['projectId', 'in', recentIds]]);
  }

  /** Lets a recent project draw in one pass. The delay leaves the first frames to Home. */
  function schedulePreload() {
    const timer = setTimeout(
      () =>
        Promise.all(PROJECT_SCREEN_COLLECTIONS.map(loadRecentProjects)).catch(error =>
          logError('Preloading the recent projects failed', error),
        ),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }

  async function loadFirstScreen() {
    await cache.open();
    await cache.applyAccess(selectServerMember(access.store.getState()));
    await Promise.all(FIRST_SCREEN_COLLECTIONS.map(collection => cache.loadQuery(collection)));
    await loadRecentProjects('nodes');
  }

  function handleMemberChange(member, previousMember) {
    if (!member) {
      return;
    }
    if (previousMember && isAccessReduced(previousMember, member)) {
      // The purge removes cursors, and a listener that stayed open would advance them again.
      subscriptions.stopListeners();
    }
    cache.applyAccess(member).then(subscriptions.retryFailedListeners);
  }

  function watchCoreRequests() {
    let unsubscribeFunctions = [];
    return watchState(store, selectCoreRequests, requests => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      unsubscribeFunctions = Object.values(requests).map(subscriptions.subscribe);
    });
  }

  function watchOrganization() {
    const key = { collection: 'organizations', id: scope.orgId };
    const storeDocument = document =>
      cache.storeRecords([{ collection: key.collection, document }]);
    return keepListening(onError =>
      backend.subscribeToDocument(scope, key, storeDocument, onError),
    );
  }

  /** The first sync reads the whole studio over one connection, so Home's documents go ahead of it. */
  async function startListening() {
    if (!cache.hasCursors()) {
      // The listeners read the same documents, and report their own failure.
      await withTimeout(prefetchRecentProjects(engine), PREFETCH_TIMEOUT_MS).catch(() => {});
    }
    if (!isClosed) {
      subscriptions.open();
    }
  }

  async function startEngine() {
    const [localValues] = await Promise.all([
      readValues(access.storage, getAreaPrefix(scope, 'local')),
      outbox.loadEntries(),
      loadFirstScreen(),
    ]);
    if (isClosed) {
      return;
    }
    store.dispatch(syncStarted({ localValues: Object.fromEntries(localValues) }));
    stopFunctions = [
      watchState(store, selectServerMember, handleMemberChange),
      watchState(store, selectPendingProjectIds, subscriptions.refreshTargets),
      watchCoreRequests(),
      watchOrganization(),
      watchState(store, selectPendingEntries, sender.sendPending),
      watchState(store, selectIsOnline, sender.skipBackoff),
      watchMessageTimeouts(engine),
      watchFailedMessages(engine),
      watchIncomingMessages(engine),
      watchDeletedPhotos(engine),
      schedulePreload(),
    ];
    startListening();
  }

  /** Resolves once no write to storage is in progress. */
  async function closeEngine() {
    isClosed = true;
    access.close();
    stopFunctions.forEach(stop => stop());
    sender.close();
    subscriptions.close();
    await Promise.all([cache.close(), outbox.waitUntilIdle()]);
  }

  return engine;
}
