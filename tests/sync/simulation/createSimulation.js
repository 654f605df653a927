import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { SECTIONS } from '../../../functions/domain/permissions.js';
import { Refusal } from '../../../functions/domain/Refusal.js';
import { selectProjects } from '../../../src/store/projects/selectors.js';
import { isSilentEntry } from '../../../src/store/sync/outboxSlice.js';
import { retryEntry } from '../../../src/store/sync/thunks.js';
import { createMemoryServer } from '../../support/memory/createMemoryServer.js';
import { createTestClient, flushPromises, settleTimers } from '../createTestClient.js';
import { createPicker, EmptyPickError } from './createPicker.js';
import { edits } from './loadEdits.js';
import { observeServer } from './observeServer.js';

export const PROJECT_IDS = ['alpha', 'beta'];
export const DELTA_COLLECTIONS = [
  'nodes',
  'tasks',
  'deliveries',
  'departmentProgress',
  'checklistItems',
  'notes',
  'dataAssets',
  'messages',
];
export const SNAPSHOT_COLLECTIONS = [
  'resources',
  'busyIntervals',
  'bookings',
  'workHours',
  'logEntries',
  'supportTickets',
  'shortlists',
  'newsItems',
];

async function addUsers(server) {
  const access = { sections: SECTIONS, projectIds: PROJECT_IDS };
  const users = [
    await server.addMember({ uid: 'admin', role: 'admin' }),
    await server.addMember({ uid: 'coordinator', role: 'coordinator', ...access }),
    await server.addMember({ uid: 'member', role: 'member', ...access }),
  ];
  for (const projectId of PROJECT_IDS) {
    await users[0].applyMutation('createProject', buildProjectPayload({ projectId }));
    await server.writeDocument('projects', {
      id: projectId,
      projectId,
      memberIds: users.map(user => user.uid),
    });
  }
  await server.writeDocument('newsItems', {
    id: 'news',
    title: 'Kaveri Road wraps',
    description: '',
    url: 'https://news.example/1',
    source: 'Reel Daily',
    language: 'Tamil',
    stage: 'post_production',
    filmTitle: null,
    publishedAt: Date.now(),
  });
  return users;
}

/** Three clients on one server, and the steps that a random sequence can take with them. */
export async function createSimulation() {
  const server = observeServer(createMemoryServer());
  const clients = [];
  for (const user of await addUsers(server)) {
    clients.push(await createTestClient(server, user));
  }
  const acceptedEdits = [];
  const closeScreensByClient = new Map();
  let idCount = 0;

  /** Subscribes to everything that some screen shows, in place of the client's earlier screens. */
  async function openScreens(client) {
    const projectIds = selectProjects(client.getState()).map(project => project.id);
    const requests = [
      ...DELTA_COLLECTIONS.map(collection => ({ collection, mode: 'delta', projectIds })),
      ...SNAPSHOT_COLLECTIONS.map(collection => ({ collection, mode: 'snapshot' })),
    ];
    closeScreensByClient.get(client)?.();
    const unsubscribeFunctions = requests.map(client.getEngine().subscriptions.subscribe);
    closeScreensByClient.set(client, () =>
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe()),
    );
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

  function submitEdit(client, { name, integers }) {
    const picker = createPicker(client.getState(), integers, () => `id${(idCount += 1)}`);
    return ignoreRefusal(async () => {
      const earlierIds = client.getEntries().map(entry => entry.id);
      await client.submit(name, edits[name](picker));
      const entry = client.getEntries().find(({ id }) => !earlierIds.includes(id));
      if (entry && !isSilentEntry(entry)) {
        acceptedEdits.push({ client, entry, mutationIds: new Set([entry.mutationId]) });
      }
    });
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

  const stepRunners = {
    edit: submitEdit,
    retry: retryFirstRefused,
    openScreens,
    closeScreens: client => closeScreensByClient.get(client)?.(),
    disconnect: client => client.phone.setOnline(false),
    connect: client => client.phone.setOnline(true),
    loseResponse: client => Object.assign(client.phone.network, { shouldLoseNextResponse: true }),
    failTransaction: () => server.failNextTransaction(),
    restart: client => client.restart().then(() => openScreens(client)),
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

  async function settle() {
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
    runStep,
    settle,
    stop: () => Promise.all(clients.map(client => client.stop())),
  };
}
