import { isLiveDocument } from '../../../functions/domain/changes.js';
import { getMutation } from '../../../functions/domain/runMutation.js';
import { selectDraft } from '../../../src/store/chat/drafts.js';
import { selectIsAppLockEnabled } from '../../../src/store/session/appLock.js';
import { isSilentEntry } from '../../../src/store/sync/outboxSlice.js';
import { selectServerGroup } from '../../../src/store/sync/selectors.js';
import { retryEntry } from '../../../src/store/sync/thunks.js';
import { createMemoryServer } from '../../support/memory/createMemoryServer.js';
import { createTestClient, settleTimers } from '../createTestClient.js';
import fixture from './version1.json';

// Phones hold this data when they update. If a test here fails, write a migration: do not edit the fixture.

const serverRecords = fixture.serverRecords.map(text => JSON.parse(text));
const storedEntries = Object.entries(fixture.storedValues)
  .filter(([key]) => key.includes('/outbox/'))
  .map(([, text]) => JSON.parse(text));

let server;
let client;

beforeEach(async () => {
  vi.useFakeTimers({ now: fixture.storedAt });
  server = createMemoryServer();
  server.storeDocuments(serverRecords);
  client = await createTestClient(server, { uid: 'admin' });
  await client.stop();
  const { values } = client.phone.storage;
  values.clear();
  Object.entries(fixture.storedValues).forEach(([key, text]) => values.set(key, text));
  client.phone.setOnline(false);
  await client.restartApp();
});

afterEach(async () => {
  await client.stop();
  vi.useRealTimers();
});

function reconnectPhone() {
  client.phone.setOnline(true);
  return settleTimers();
}

const listEntryStates = () =>
  client.getEntries().map(({ name, status, refusal }) => [name, status, refusal?.code]);

test('restores the session offline', () => {
  expect(client.getPhase()).toBe('ready');
});

test('restores the local values', () => {
  expect(selectDraft(client.getState(), 'alpha').text).toBe('Warm or cool?');
  expect(selectIsAppLockEnabled(client.getState())).toBe(true);
});

test.each(['nodes', 'tasks', 'deliveries', 'messages', 'notes', 'bookings', 'workHours'])(
  'restores the cached %s',
  async collection => {
    await client.getEngine().cache.loadQuery(collection);
    const documents = ['alpha', 'beta'].flatMap(projectId =>
      Object.values(selectServerGroup(client.getState(), collection, projectId)),
    );
    expect(documents.some(isLiveDocument)).toBe(true);
    expect(new Set(documents)).toEqual(new Set(server.queryDocuments(collection)));
  },
);

test('restores the cursors', async () => {
  const request = { collection: 'tasks', mode: 'delta', projectIds: ['alpha'] };
  await client.getEngine().cache.loadQuery('tasks');
  expect(client.getEngine().subscriptions.getStatus(request)).toBe('ready');
});

test('restores every outbox entry', () => {
  expect(client.getEntries()).toHaveLength(storedEntries.length);
});

test('describes every entry for the Not saved list', () => {
  for (const entry of client.getEntries().filter(other => !isSilentEntry(other))) {
    expect(getMutation(entry.name).describe(entry.payload, entry).title).toMatch(/\w/);
  }
});

test('has the server apply every pending entry', async () => {
  await reconnectPhone();
  expect(listEntryStates()).toEqual([
    ['createNote', 'refused', 'forbidden'],
    ['sendMessage', 'failed', undefined],
  ]);
});

test('retries the refused entry and the failed one', async () => {
  await reconnectPhone();
  await server.writeDocument('projects', { id: 'alpha', projectId: 'alpha', status: 'in_post' });
  await settleTimers();
  for (const { id } of client.getEntries()) {
    await client.dispatch(retryEntry(id));
  }
  await settleTimers();
  expect(listEntryStates()).toEqual([]);
  expect(server.readDocument('notes', 'note')).toMatchObject({ body: 'Lock reel 4' });
});
