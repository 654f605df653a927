import { buildProjectPayload } from '../../dev/studio/builders.js';
import { buildMessagePayload } from '../../dev/studio/messageBuilders.js';
import { getMutation } from '../../functions/domain/runMutation.js';
import { selectRefusedEntries } from '../../src/store/sync/outboxSlice.js';
import { discardEntry, retryEntry } from '../../src/store/sync/thunks.js';
import { createTestClient, flushPromises, settleTimers } from './createTestClient.js';
import { buildNote, buildPercent, createStudioWithProject } from './fixtures.js';

let server;
let client;

beforeEach(async () => {
  vi.useFakeTimers();
  const studio = await createStudioWithProject();
  server = studio.server;
  client = await createTestClient(server, studio.coordinator);
});
afterEach(async () => {
  await client.stop();
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const listRefusedEntries = () => selectRefusedEntries(client.getState());
const listPercentActivity = () =>
  server.queryDocuments('activity', [['action', '==', 'setDepartmentPercent']]);

async function reconnectPhone() {
  client.phone.setOnline(true);
  await settleTimers();
}

test('shows an offline edit at once', async () => {
  client.phone.setOnline(false);
  await client.submitEdit('createNote', buildNote());
  expect(client.listDocuments('notes', 'alpha')).toMatchObject([{ body: 'Lock reel 4' }]);
});

test('creates one record when Save is tapped twice', async () => {
  const payload = buildProjectPayload({ name: 'Kaveri Road' });
  await Promise.all([
    client.submitEdit('createProject', payload),
    client.submitEdit('createProject', payload),
  ]);
  await settleTimers();
  expect(server.queryDocuments('projects', [['name', '==', 'Kaveri Road']])).toHaveLength(1);
  expect(client.getEntries()).toEqual([]);
});

test('applies a shared edit once when its acknowledgement is lost', async () => {
  client.phone.network.shouldLoseNextResponse = true;
  await client.submitEdit('setDepartmentPercent', buildPercent(40));
  await settleTimers();
  expect(listPercentActivity()).toHaveLength(1);
  expect(client.getEntries()).toEqual([]);
});

test('writes an owner document once when its acknowledgement is lost', async () => {
  client.phone.network.shouldLoseNextResponse = true;
  await client.submitEdit('createNote', buildNote());
  await settleTimers();
  expect(server.queryDocuments('notes')).toMatchObject([{ revision: 1 }]);
  expect(client.getEntries()).toEqual([]);
});

// Each awaited promise is one step of sending, so this ends the app at every point of it.
test.each(Array.from({ length: 40 }, (_, index) => index * 3))(
  'sends an edit once when the app is killed after %i steps',
  async stepCount => {
    await client.submitEdit('setDepartmentPercent', buildPercent(40));
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await Promise.resolve();
    }
    await client.restartApp();
    await settleTimers();
    expect(listPercentActivity()).toHaveLength(1);
    expect(client.getEntries()).toEqual([]);
  },
);

test('syncs the entries behind a refused one, and keeps what was typed', async () => {
  client.phone.setOnline(false);
  await client.submitEdit('createNote', buildNote());
  await client.submitEdit('createProject', buildProjectPayload({ projectId: 'beta' }));
  await server.writeDocument('members', { id: client.user.uid, projectIds: [] });
  await reconnectPhone();
  expect(server.readDocument('projects', 'beta')).not.toBeNull();
  expect(listRefusedEntries()).toMatchObject([{ payload: { body: 'Lock reel 4' } }]);
});

test('lists an entry on which the server throws every time, and syncs the rest', async () => {
  client.phone.setOnline(false);
  await client.submitEdit('setDepartmentPercent', buildPercent(40));
  await client.submitEdit('createProject', buildProjectPayload({ projectId: 'beta' }));
  vi.spyOn(getMutation('setDepartmentPercent'), 'getResult').mockRejectedValue(
    new TypeError('injected'),
  );
  await reconnectPhone();
  expect(server.readDocument('projects', 'beta')).not.toBeNull();
  expect(listRefusedEntries()).toMatchObject([
    { name: 'setDepartmentPercent', refusal: { code: 'server_error' } },
  ]);
});

test.each([
  ['is contended', 10],
  ['is unavailable', 14],
])('keeps an entry queued however long Firestore %s', async (description, code) => {
  const error = Object.assign(new Error('injected'), { code });
  vi.spyOn(getMutation('setDepartmentPercent'), 'getResult')
    .mockResolvedValueOnce({ changes: [] })
    .mockRejectedValue(error);
  await client.submitEdit('setDepartmentPercent', buildPercent(40));
  await vi.advanceTimersByTimeAsync(3600000);
  expect(client.getEntries()).toMatchObject([{ status: 'pending', failureCount: 0 }]);
});

test('keeps an entry queued however long the network fails', async () => {
  client.phone.network.isOnline = false;
  await client.submitEdit('setDepartmentPercent', buildPercent(40));
  await vi.advanceTimersByTimeAsync(3600000);
  expect(client.getEntries()).toMatchObject([{ status: 'pending', failureCount: 0 }]);
});

test('refuses an edit that cannot be stored, and does not show it', async () => {
  client.phone.storage.isFull = true;
  await expect(client.submitEdit('createNote', buildNote())).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(client.listDocuments('notes', 'alpha')).toEqual([]);
});

test('keeps both changes when two people edit different fields', async () => {
  const adminClient = await createTestClient(server, await server.addMember({ role: 'admin' }));
  client.phone.setOnline(false);
  await client.submitEdit('updateProject', { projectId: 'alpha', fields: { name: 'Kaveri Road' } });
  await adminClient.submitEdit('updateProject', {
    projectId: 'alpha',
    fields: { client: 'Red Earth' },
  });
  await reconnectPhone();
  await adminClient.stop();
  expect(server.readDocument('projects', 'alpha')).toMatchObject({
    name: 'Kaveri Road',
    client: 'Red Earth',
  });
});

describe('when a project is refused and a note depends on it', () => {
  beforeEach(async () => {
    client.phone.setOnline(false);
    await client.submitEdit('createProject', buildProjectPayload({ projectId: 'beta' }));
    await client.submitEdit('createNote', buildNote({ projectId: 'beta', nodeId: 'beta' }));
    await server.writeDocument('members', { id: client.user.uid, role: 'member' });
    await reconnectPhone();
  });

  test('lists both', () => {
    expect(listRefusedEntries().map(entry => entry.name)).toEqual(['createProject', 'createNote']);
  });

  test('retries both together', async () => {
    await server.writeDocument('members', { id: client.user.uid, role: 'coordinator' });
    await flushPromises();
    await client.dispatch(retryEntry(listRefusedEntries()[0].id));
    await settleTimers();
    expect(server.queryDocuments('notes')).toMatchObject([{ projectId: 'beta' }]);
  });

  test('keeps the note listed when the project is discarded', async () => {
    await client.dispatch(discardEntry(listRefusedEntries()[0].id));
    expect(listRefusedEntries().map(entry => entry.name)).toEqual(['createNote']);
  });
});

test('retries a refused edit of a note that the cache no longer holds', async () => {
  const setProjectIds = projectIds =>
    server.writeDocument('members', { id: client.user.uid, projectIds }).then(settleTimers);
  await client.submitEdit('createNote', buildNote());
  await flushPromises();
  client.phone.setOnline(false);
  await client.submitEdit('updateNote', {
    projectId: 'alpha',
    noteId: 'note',
    body: 'Lock reel 5',
  });
  await setProjectIds([]);
  await reconnectPhone();
  await setProjectIds(['alpha']);

  await client.dispatch(retryEntry(listRefusedEntries()[0].id));
  await settleTimers();

  expect(server.readDocument('notes', 'note')).toMatchObject({ body: 'Lock reel 5' });
});

test('leaves nothing to retry of a message that was deleted before it was sent', async () => {
  const key = { projectId: 'alpha', messageId: 'message' };
  client.phone.setOnline(false);
  await client.submitEdit('sendMessage', buildMessagePayload(key));
  await client.submitEdit('deleteMessage', key);
  await settleTimers();

  await reconnectPhone();

  expect([...client.getEntries(), ...server.queryDocuments('messages')]).toEqual([]);
});
