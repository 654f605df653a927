import { buildProjectPayload } from '../../dev/studio/builders.js';
import { createMemoryServer } from '../support/memory/createMemoryServer.js';
import { createTestClient, flushPromises, settleTimers } from './createTestClient.js';

const PROJECT_COUNT = 45;
const MARCH_REQUEST = {
  collection: 'logEntries',
  mode: 'snapshot',
  filters: [['date', '>=', '2027-03-01']],
  changeFilters: [],
};

let server;
let client;

beforeEach(async () => {
  vi.useFakeTimers();
  server = createMemoryServer();
  const admin = await server.addMember({ role: 'admin' });
  for (let index = 0; index < PROJECT_COUNT; index += 1) {
    await admin.applyMutation(
      'createProject',
      buildProjectPayload({ projectId: `project${index}` }),
    );
  }
  await server.writeDocument('logEntries', {
    id: 'entry',
    date: '2027-03-02',
    text: 'Graded reel 2',
  });
  client = await createTestClient(server, admin);
  client.getEngine().subscriptions.subscribe(MARCH_REQUEST);
  await settleTimers();
});
afterEach(async () => {
  await client.stop();
  vi.useRealTimers();
});

async function relaunchAfter(changeServer) {
  client.phone.setOnline(false);
  await changeServer();
  await client.restartApp();
  client.getEngine().subscriptions.subscribe(MARCH_REQUEST);
  client.phone.setOnline(true);
  await flushPromises();
}

test('an admin of more than 30 projects receives what changed since the last launch', async () => {
  await relaunchAfter(() =>
    server.writeDocument('tasks', { projectId: 'project44', title: 'Conform reel 2' }),
  );
  expect(client.listDocuments('tasks', 'project44')).toMatchObject([{ title: 'Conform reel 2' }]);
});

test('a stored date window learns of a document that left it', async () => {
  await relaunchAfter(() =>
    server.writeDocument('logEntries', { id: 'entry', date: '2027-02-02' }),
  );
  expect(client.listDocuments('logEntries')).toMatchObject([{ date: '2027-02-02' }]);
});
