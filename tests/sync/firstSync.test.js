import { buildProjectPayload } from '../../dev/studio/builders.js';
import { selectRecentProjects } from '../../src/store/projects/selectors.js';
import { buildProjectRequest } from '../../src/store/sync/subscriptions/coreRequests.js';
import { createMemoryServer } from '../support/memory/createMemoryServer.js';
import { createTestClient, flushPromises, settleTimers } from './createTestClient.js';

let server;
let coordinator;
let client;

beforeEach(async () => {
  vi.useFakeTimers();
  server = createMemoryServer();
  coordinator = await server.addMember({ role: 'coordinator', projectIds: [] });
  for (const projectId of ['alpha', 'beta']) {
    await coordinator.applyMutation('createProject', buildProjectPayload({ projectId }));
  }
  await server.writeDocument('recentProjects', {
    id: `${coordinator.uid}_beta`,
    uid: coordinator.uid,
    projectId: 'beta',
    openedAt: Date.now(),
  });
});
afterEach(async () => {
  await client.stop();
  vi.useRealTimers();
});

test('the recent projects show before any listener has answered', async () => {
  const backendOverrides = { subscribeToQuery: () => () => {} };
  client = await createTestClient(server, coordinator, { backendOverrides });
  expect(selectRecentProjects(client.getState())).toMatchObject([{ id: 'beta' }]);
});

test('the listeners start even if reading the recent projects fails', async () => {
  const backendOverrides = { queryDocuments: () => Promise.reject(new Error('unavailable')) };
  client = await createTestClient(server, coordinator, { backendOverrides });
  expect(client.listDocuments('projects')).toHaveLength(2);
});

test('the listeners start even if that read never answers', async () => {
  const backendOverrides = { queryDocuments: () => new Promise(() => {}) };
  client = await createTestClient(server, coordinator, { backendOverrides });
  await settleTimers();
  expect(client.listDocuments('projects')).toHaveLength(2);
});

test('a later launch does not wait for that read', async () => {
  const backendOverrides = {};
  client = await createTestClient(server, coordinator, { backendOverrides });
  await settleTimers();
  backendOverrides.queryDocuments = () => new Promise(() => {});
  await client.restartApp();

  await server.writeDocument('tasks', { projectId: 'alpha', title: 'Conform reel 2' });
  await flushPromises();

  expect(client.listDocuments('tasks', 'alpha')).toHaveLength(1);
});

describe('the first load of a collection', () => {
  /** Returns the queries that were opened for `documentCount` checklist items. */
  async function loadChecklist(documentCount) {
    for (let position = 0; position < documentCount; position += 1) {
      await server.writeDocument('checklistItems', { projectId: 'alpha', position });
    }
    client = await createTestClient(server, coordinator);
    const { backend, subscriptions } = client.getEngine();
    const subscribeToQuery = vi.spyOn(backend, 'subscribeToQuery');
    subscriptions.subscribe(buildProjectRequest('checklistItems', 'alpha'));
    await settleTimers();
    return subscribeToQuery.mock.calls.map(([, query]) => query);
  }

  test('keeps its listener if the result is small', async () => {
    expect(await loadChecklist(100)).toHaveLength(1);
  });

  test('is replaced once by a listener of the changes if the result is large', async () => {
    const projectFilter = ['projectId', '==', 'alpha'];
    expect(await loadChecklist(101)).toMatchObject([
      { filters: [projectFilter] },
      { filters: [projectFilter, ['updatedAt', '>', expect.any(Number)]] },
    ]);
  });

  test('still receives changes after that replacement', async () => {
    await loadChecklist(101);
    await server.writeDocument('checklistItems', { projectId: 'alpha', position: 101 });
    await settleTimers();
    expect(client.listDocuments('checklistItems', 'alpha')).toHaveLength(102);
  });
});

describe('the first load of more than 60 projects', () => {
  const projectIds = Array.from({ length: 61 }, (_, index) => `project${index}`);

  beforeEach(async () => {
    for (const projectId of projectIds) {
      await coordinator.applyMutation('createProject', buildProjectPayload({ projectId }));
    }
    client = await createTestClient(server, coordinator);
  });

  function subscribeToProgress() {
    const request = { collection: 'departmentProgress', mode: 'delta', projectIds };
    client.getEngine().subscriptions.subscribe(request);
    return request;
  }

  test('has one unanswered query at a time', async () => {
    const subscribeToQuery = vi.spyOn(client.getEngine().backend, 'subscribeToQuery');
    subscribeToQuery.mockReturnValue(() => {});
    subscribeToProgress();
    await settleTimers();
    expect(subscribeToQuery).toHaveBeenCalledOnce();
  });

  test('reaches every project', async () => {
    const request = subscribeToProgress();
    await settleTimers();
    expect(client.getEngine().subscriptions.getStatus(request)).toBe('ready');
  });

  test('restores stored documents without a cursor while offline', async () => {
    const document = { id: 'edit', projectId: 'project60', revision: 1 };
    await client.getEngine().cache.storeRecords([{ collection: 'departmentProgress', document }]);
    await settleTimers();
    client.phone.setOnline(false);
    await client.restartApp();

    subscribeToProgress();
    await settleTimers();

    expect(client.listDocuments('departmentProgress', 'project60')).toEqual([document]);
  });
});
