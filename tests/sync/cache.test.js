import { buildProjectPayload } from '../../dev/studio/builders.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import { selectToday } from '../../src/store/clock/clockSlice.js';
import { signOut } from '../../src/store/session/thunks.js';
import { buildProjectRequest } from '../../src/store/sync/subscriptions/coreRequests.js';
import { createTestClient, flushPromises, settleTimers } from './createTestClient.js';
import { buildNote, buildPercent, createStudioWithProject } from './fixtures.js';

let server;
let coordinator;
let client;

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') });
  ({ server, coordinator } = await createStudioWithProject());
  await server.writeDocument('tasks', { id: 'task', projectId: 'alpha', title: 'Conform reel 2' });
  client = await createTestClient(server, coordinator);
  await settleTimers();
});
afterEach(async () => {
  await client.stop();
  vi.useRealTimers();
});

const getStoredText = () => [...client.phone.storage.values.values()].join();
const findStoredKey = text =>
  [...client.phone.storage.values.keys()].find(key => key.includes(text));

test('starts offline still signed in, with projects and tasks readable', async () => {
  client.phone.setOnline(false);
  await client.restartApp();
  expect(client.getPhase()).toBe('ready');
  expect(client.listDocuments('projects')).toHaveLength(1);
  expect(client.listDocuments('tasks', 'alpha')).toHaveLength(1);
});

test('an unsent edit keeps the identity of the lists that only earlier edits changed', async () => {
  client.phone.setOnline(false);
  await client.submitEdit('createNote', buildNote());
  const notes = client.listDocuments('notes', 'alpha');

  await client.submitEdit('updateProject', { projectId: 'alpha', fields: { name: 'Kaveri Road' } });

  expect(client.listDocuments('notes', 'alpha')).toBe(notes);
});

test('a request fails if reading its stored documents does', async () => {
  const request = buildProjectRequest('departmentProgress', 'alpha');
  client.getEngine().subscriptions.subscribe(request);
  await settleTimers();
  await client.restartApp();
  vi.spyOn(client.phone.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));

  client.getEngine().subscriptions.subscribe(request);
  await flushPromises();

  expect(client.getEngine().subscriptions.getStatus(request)).toBe('failed');
});

test('loads year-old tasks of a project that the member gains', async () => {
  const admin = await server.addMember({ role: 'admin' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId: 'beta' }));
  await server.writeDocument('tasks', { projectId: 'beta', title: 'Old task' });
  vi.setSystemTime(Date.now() + 365 * DAY_MS);
  await server.writeDocument('tasks', { id: 'task', projectId: 'alpha', title: 'Conform reel 3' });
  await client.restartApp();
  await server.writeDocument('members', { id: coordinator.uid, projectIds: ['alpha', 'beta'] });
  await flushPromises();
  expect(client.listDocuments('tasks', 'beta')).toMatchObject([{ title: 'Old task' }]);
});

test('stores a write that commits after a later-stamped one was read', async () => {
  const lateTask = {
    ...server.readDocument('tasks', 'task'),
    id: 'late',
    updatedAt: Date.now() - 60000,
  };
  await client.restartApp();
  await client.restartApp();
  await settleTimers();
  client.phone.setOnline(false);
  server.storeDocuments([{ collection: 'tasks', document: lateTask }]);
  await client.restartApp();
  client.phone.setOnline(true);
  await flushPromises();
  expect(client.listDocuments('tasks', 'alpha')).toHaveLength(2);
});

test('purges a project from storage when access to it is lost', async () => {
  await server.writeDocument('members', { id: coordinator.uid, projectIds: [] });
  await settleTimers();
  expect(getStoredText()).not.toMatch(/Monsoon Tapes|Conform reel 2/);
});

test.each(['/cache/tasks/alpha/', '/cache/index'])(
  'reads the documents again when %s is corrupt',
  async keyPart => {
    vi.setSystemTime(Date.now() + DAY_MS);
    await client.restartApp();
    await client.restartApp();
    await settleTimers();
    client.phone.storage.values.set(findStoredKey(keyPart), '[{"id":');
    await client.restartApp();
    expect(client.listDocuments('tasks', 'alpha')).toMatchObject([{ title: 'Conform reel 2' }]);
  },
);

test('splits a large project into values that Android can read', async () => {
  const tasks = Array.from({ length: 3000 }, (_, index) => ({
    ...server.readDocument('tasks', 'task'),
    id: `task${index}`,
    title: 'த'.repeat(200),
  }));
  server.storeDocuments(tasks.map(document => ({ collection: 'tasks', document })));
  await settleTimers();
  client.phone.setOnline(false);
  await client.restartApp();
  expect(client.listDocuments('tasks', 'alpha')).toHaveLength(3001);
  expect(
    Math.max(...[...client.phone.storage.values.values()].map(value => Buffer.byteLength(value))),
  ).toBeLessThan(2000000);
});

test('corrects a phone clock that is a day ahead', async () => {
  const serverTime = Date.now();
  const expectedDate = selectToday(client.getState());
  vi.setSystemTime(serverTime + DAY_MS);
  client.phone.network.serverClockOffset = -DAY_MS;
  await client.restartApp();
  expect(selectToday(client.getState())).toBe(expectedDate);
});

test('removes all of the user’s data at sign-out', async () => {
  client.phone.setOnline(false);
  await client.submitEdit('createNote', buildNote());
  await client.dispatch(signOut());
  await settleTimers();
  expect([...client.phone.storage.values.keys()]).toEqual(['v1/clock']);
});

describe('after the session is revoked with an edit queued', () => {
  beforeEach(async () => {
    client.phone.setOnline(false);
    await client.submitEdit('setDepartmentPercent', buildPercent(40));
    server.deleteDocument('sessions', client.phone.identity.sessionId);
    client.phone.setOnline(true);
    await settleTimers();
  });

  async function signInAs(user) {
    await client.stop();
    client = await createTestClient(server, user, { storage: client.phone.storage });
    await settleTimers();
  }

  test('signs out and purges the cache', () => {
    expect(client.getPhase()).toBe('signed_out');
    expect(getStoredText()).not.toContain('Conform reel 2');
  });

  test('sends the edit when the same user signs in again', async () => {
    await signInAs(coordinator);
    expect(server.readDocument('departmentProgress', 'alpha-0').percent).toBe(40);
  });

  test('shows and sends nothing of it when another user signs in', async () => {
    await signInAs(await server.addMember({ role: 'member' }));
    expect(client.getEntries()).toEqual([]);
    expect(client.listDocuments('projects')).toEqual([]);
    expect(server.readDocument('departmentProgress', 'alpha-0').percent).toBe(0);
  });
});
