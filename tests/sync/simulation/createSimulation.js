import { Refusal } from '../../../functions/domain/Refusal.js';
import { retryEntry } from '../../../src/store/sync/thunks.js';
import { createMemoryServer } from '../../support/memory/createMemoryServer.js';
import { createTestClient, flushPromises, settleTimers } from '../createTestClient.js';
import { createPicker, EmptyPickError } from './createPicker.js';
import { edits } from './loadEdits.js';
import { observeServer } from './observeServer.js';
import { selectScreenRequests } from './selectScreenRequests.js';

export const USER_IDS = ['admin', 'coordinator', 'member'];

// A user repeats an edit that the form refuses, with other values.
const MAX_ATTEMPT_COUNT = 4;

/** Three clients on a server that holds `records`, and the steps that a sequence can take with them. */
export async function createSimulation(records, { idPrefix = 'id' } = {}) {
  const server = observeServer(createMemoryServer());
  server.storeDocuments(records);
  const clients = [];
  for (const uid of USER_IDS) {
    clients.push(await createTestClient(server, { uid }));
  }
  const acceptedEdits = [];
  const closeScreensByClient = new Map();
  let idCount = 0;

  function closeScreens(client) {
    closeScreensByClient.get(client)?.();
    closeScreensByClient.delete(client);
  }

  /** Subscribes to everything that some screen shows, and follows the user's access as screens do. */
  async function openScreens(client) {
    closeScreens(client);
    const { subscriptions, watchState } = client.getEngine();
    let unsubscribeFunctions = [];
    const replaceRequests = requests => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      unsubscribeFunctions = requests.map(subscriptions.subscribe);
    };
    const stopWatching = watchState(selectScreenRequests, replaceRequests);
    closeScreensByClient.set(client, () => {
      stopWatching();
      replaceRequests([]);
    });
    await flushPromises();
  }

  async function ignoreRefusal(operation) {
    try {
      await operation();
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof EmptyPickError)) {
        throw error;
      }
    }
  }

  /** Returns the entry that the edit queued, or null. */
  async function submitEdit(client, { name, integers }) {
    const picker = createPicker(client.getState(), integers, () => `${idPrefix}${(idCount += 1)}`);
    const earlierIds = client.getEntries().map(entry => entry.id);
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      await ignoreRefusal(() => client.submitEdit(name, edits[name](picker)));
      const entry = client.getEntries().find(({ id }) => !earlierIds.includes(id));
      if (entry) {
        acceptedEdits.push({ client, entry, mutationIds: new Set([entry.mutationId]) });
        return entry;
      }
    }
    return null;
  }

  function retryFirstRefused(client) {
    const refusedEntries = client.getEntries().filter(({ status }) => status !== 'pending');
    refusedEntries.forEach(({ id, mutationId }) =>
      acceptedEdits.find(edit => edit.entry.id === id)?.mutationIds.add(mutationId),
    );
    return (
      refusedEntries.length > 0 &&
      ignoreRefusal(() => client.dispatch(retryEntry(refusedEntries[0].id)))
    );
  }

  function freeStorage(client) {
    client.phone.storage.isFull = false;
  }

  const stepRunners = {
    edit: submitEdit,
    retry: retryFirstRefused,
    openScreens,
    closeScreens,
    disconnect: client => client.phone.setOnline(false),
    connect: client => client.phone.setOnline(true),
    loseResponse: client => Object.assign(client.phone.network, { shouldLoseNextResponse: true }),
    fillStorage: client => Object.assign(client.phone.storage, { isFull: true }),
    freeStorage,
    failTransaction: () => server.failNextTransaction(),
    restart: client => client.restartApp().then(() => openScreens(client)),
    changeAccess: ({ user }, { access }) =>
      user.uid !== 'admin' && server.writeDocument('members', { id: user.uid, ...access }),
    wait: (client, { durationMs }) => vi.advanceTimersByTimeAsync(durationMs),
  };

  /** Without `isSettled`, the next step starts while this one's requests are still in flight. */
  async function runStep(step) {
    await stepRunners[step.type](clients[step.clientIndex], step);
    if (step.isSettled) {
      await flushPromises();
    }
  }

  async function settleClients() {
    clients.forEach(freeStorage);
    clients.forEach(client => client.phone.setOnline(true));
    await settleTimers();
    for (const client of clients) {
      await openScreens(client);
    }
    await settleTimers();
  }

  for (const client of clients) {
    await openScreens(client);
  }
  return {
    server,
    clients,
    acceptedEdits,
    submitEdit,
    runStep,
    settleClients,
    stop: () => Promise.all(clients.map(client => client.stop())),
  };
}
