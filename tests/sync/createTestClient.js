import { createRuntime } from '../../src/store/createRuntime.js';
import { selectSessionPhase } from '../../src/store/session/sessionSlice.js';
import { selectDocuments } from '../../src/store/sync/selectors.js';
import { getSyncEngine, submitMutation } from '../../src/store/sync/thunks.js';
import { createMemoryPhone } from '../support/memory/createMemoryPhone.js';

/** Lets every promise chain run to its end. No timer fires, since the tests use fake ones. */
export function flushPromises() {
  return vi.advanceTimersByTimeAsync(0);
}

/** The app's real store, cache and outbox on a memory phone. Needs `vi.useFakeTimers()`. */
export async function createTestClient(server, user, phoneOptions) {
  const phone = createMemoryPhone(server, user, phoneOptions);
  let runtime = null;

  async function launchApp() {
    runtime = createRuntime(phone.createServices());
    await runtime.start();
    await flushPromises();
  }

  const getState = () => runtime.store.getState();
  const dispatch = action => runtime.store.dispatch(action);

  await launchApp();
  return {
    phone,
    user,
    getState,
    dispatch,
    getPhase: () => selectSessionPhase(getState()),
    getEngine: () => dispatch(getSyncEngine()),
    getEntries: () => getState().outbox,
    listDocuments: (collection, projectId) => selectDocuments(getState(), collection, projectId),
    submitEdit: (name, payload) => dispatch(submitMutation(name, payload)),
    stop: () => runtime.stop(),
    /** Ends the app at once, with unwritten cache changes lost, and launches it again. */
    async restartApp() {
      await runtime.stop();
      await launchApp();
    },
  };
}

/** Runs long enough for every backoff and delayed write. */
export function settleTimers() {
  return vi.advanceTimersByTimeAsync(40000);
}
