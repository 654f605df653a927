import { onTestFinished } from 'vitest';
import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { buildMessagePayload } from '../../../dev/studio/messageBuilders.js';
import { getHistoryStart } from '../../../src/store/chat/messagePages.js';
import { selectMessages, selectMessageStatus } from '../../../src/store/chat/messageSelectors.js';
import { buildHistoryRequest } from '../../../src/store/chat/requests.js';
import { createRuntime } from '../../../src/store/createRuntime.js';
import { getSyncEngine, submitMutation } from '../../../src/store/sync/thunks.js';
import { createMemoryFiles } from '../../support/memory/createMemoryFiles.js';
import { createMemoryPhone } from '../../support/memory/createMemoryPhone.js';
import { createMemoryServer } from '../../support/memory/createMemoryServer.js';

export const PROJECT_ID = 'series';

export function advanceSeconds(seconds) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

/** The running app of a studio's admin, on fake timers. `restart` kills it and launches it again. */
export async function createChatPhone() {
  vi.useFakeTimers();
  const server = createMemoryServer();
  const admin = await server.addMember({ uid: 'meera', role: 'admin' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId: PROJECT_ID }));
  const phone = createMemoryPhone(server, admin);
  const files = createMemoryFiles();
  const mediaStore = { put: vi.fn(async () => {}), remove: vi.fn(async () => {}) };
  let runtime = null;

  const dispatch = action => runtime.store.dispatch(action);
  const getState = () => runtime.store.getState();
  const getEngine = () => dispatch(getSyncEngine());
  const listMessages = () =>
    selectMessages(getState(), PROJECT_ID, getHistoryStart(getEngine(), PROJECT_ID), Infinity);

  async function restartApp(downtimeSeconds = 0) {
    await runtime?.stop();
    await advanceSeconds(downtimeSeconds);
    runtime = createRuntime({ ...phone.createServices(), files, mediaStore });
    await runtime.start();
    await advanceSeconds(0);
  }

  async function submitEdit(name, payload) {
    await dispatch(submitMutation(name, payload));
    await advanceSeconds(0);
  }

  async function sendMessage({ photoKeys = [], ...fields } = {}) {
    await Promise.all(photoKeys.map(key => files.storeFile(key, { uri: key })));
    await submitEdit(
      'sendMessage',
      buildMessagePayload({ projectId: PROJECT_ID, photoKeys, ...fields }),
    );
  }

  async function openChat() {
    getEngine().subscriptions.subscribe(buildHistoryRequest(PROJECT_ID));
    await advanceSeconds(1);
  }

  await restartApp();
  await advanceSeconds(1);
  onTestFinished(async () => {
    await runtime.stop();
    vi.useRealTimers();
  });
  return {
    ...phone,
    server,
    files,
    mediaStore,
    dispatch,
    getState,
    getEngine,
    restartApp,
    submitEdit,
    sendMessage,
    openChat,
    listMessages,
    listStatuses: () => listMessages().map(message => selectMessageStatus(getState(), message)),
  };
}
