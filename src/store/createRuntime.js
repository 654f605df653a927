import { createTaskQueue } from '../utils/createTaskQueue';
import { clockTicked, selectLatestServerTime, serverTimeReceived } from './clock/clockSlice';
import { createStore } from './createStore';
import {
  selectIdentity,
  selectOrgId,
  selectServerMember,
  selectSessionId,
  selectUid,
  sessionStarted,
} from './session/sessionSlice';
import { resumeSession } from './session/thunks';
import { watchSession } from './session/watchSession';
import { CLOCK_KEY, getAreaPrefix, SESSION_KEY } from './storageKeys';
import { parseStoredValue, removeValues } from './storedValues';
import { createSyncEngine } from './sync/createSyncEngine';
import { connectivityChanged, selectIsOnline, syncStopped } from './sync/syncSlice';
import { watchState } from './watchState';

const selectSessionKey = state => `${selectSessionId(state)}/${selectOrgId(state)}`;
const selectEngineKey = state => (selectServerMember(state) ? selectSessionKey(state) : null);

/**
 * The Redux store, and everything outside React that follows the session: watchers and sync engine.
 * `onEngineFailure` receives the error if the session's engine cannot load its data from storage.
 */
export function createRuntime(services, { onEngineFailure } = {}) {
  const { backend, storage, connectivity, logError } = services;
  const queueTask = createTaskQueue();
  const store = createStore({
    services,
    getEngine: () => engine,
    refreshState: { request: null },
    waitUntilSettled: () => queueTask(() => {}),
  });
  let engine = null;
  let stopWatchingSession = null;
  let stopFunctions = [];

  function queueLoggedTask(description, task) {
    queueTask(task).catch(error => logError(`${description} failed`, error));
  }

  function handleSessionChange() {
    stopWatchingSession?.();
    const identity = selectIdentity(store.getState());
    stopWatchingSession =
      identity && watchSession({ store, backend }, { ...identity, orgId: identity.account.orgId });
  }

  function handleEngineChange(engineKey) {
    const previousEngine = engine;
    const scope = { uid: selectUid(store.getState()), orgId: selectOrgId(store.getState()) };
    const nextEngine = engineKey ? createSyncEngine({ store, services, scope }) : null;
    engine = nextEngine;
    if (previousEngine) {
      const closed = previousEngine.close();
      store.dispatch(syncStopped());
      // Lost access purges the cache. The outbox stays, and is sent if the same user returns.
      queueLoggedTask('Purging the cache', async () => {
        await closed;
        await removeValues(storage, getAreaPrefix(previousEngine.scope, 'cache'));
      });
    }
    if (nextEngine) {
      queueTask(nextEngine.start).catch(error => {
        logError('Starting the sync engine failed', error);
        if (engine === nextEngine) {
          onEngineFailure?.(error);
        }
      });
    }
  }

  function persistIdentity(identity, previousIdentity) {
    if (previousIdentity === undefined) {
      return;
    }
    queueLoggedTask('Storing the session', async () => {
      if (identity) {
        await storage.setItem(SESSION_KEY, JSON.stringify(identity));
      } else {
        await Promise.all([storage.removeItem(SESSION_KEY), backend.signOut()]);
      }
    });
  }

  function persistClock(latestServerTime, previousServerTime) {
    if (previousServerTime !== undefined) {
      const { serverOffset } = store.getState().clock;
      queueLoggedTask('Storing the clock', () =>
        storage.setItem(CLOCK_KEY, JSON.stringify({ serverOffset, latestServerTime })),
      );
    }
  }

  function handleConnectivity(isOnline) {
    const wasOnline = selectIsOnline(store.getState());
    store.dispatch(connectivityChanged({ isOnline }));
    if (isOnline && !wasOnline) {
      backend.reconnect();
      store.dispatch(resumeSession());
    }
  }

  /** Restores the stored session without waiting for the network. */
  async function startRuntime() {
    const texts = await storage.getMany([SESSION_KEY, CLOCK_KEY]);
    const clock = parseStoredValue(texts[CLOCK_KEY]);
    if (clock) {
      store.dispatch(serverTimeReceived(clock));
      store.dispatch(clockTicked({ phoneTime: Date.now() }));
    }
    store.dispatch(sessionStarted(parseStoredValue(texts[SESSION_KEY])));
    stopFunctions = [
      connectivity.subscribe(handleConnectivity),
      watchState(store, selectIdentity, persistIdentity),
      watchState(store, selectLatestServerTime, persistClock),
      watchState(store, selectEngineKey, handleEngineChange),
      watchState(store, selectSessionKey, handleSessionChange),
    ];
    store.dispatch(resumeSession());
  }

  async function stopRuntime() {
    stopFunctions.forEach(stopFunction => stopFunction());
    stopWatchingSession?.();
    await engine?.close();
  }

  return { store, start: startRuntime, stop: stopRuntime };
}
