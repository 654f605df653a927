import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { buildMessage, buildMessagePayload } from '../../../dev/studio/messageBuilders.js';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { createReader } from '../createReader.js';
import { runMutation } from '../runMutation.js';
import { getReceiptStatus, getRecipientPositions } from './receipts.js';

const projectId = 'series';
let server;

function runAs(uid, name, payload) {
  const context = { member: server.readDocument('members', uid), reader: createReader(server) };
  return Promise.resolve().then(() => runMutation({ name, payload }, context));
}

function sendAs(uid, fields) {
  return runAs(uid, 'sendMessage', buildMessagePayload({ projectId, ...fields }));
}

beforeEach(async () => {
  server = createMemoryServer();
  const admin = await server.addMember({ uid: 'meera', role: 'admin' });
  await server.addMember({ uid: 'outsider' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId }));
});

test.each([
  ['4,000 characters', { text: 'a'.repeat(4000) }],
  ['photos without text', { text: '', photoKeys: ['a', 'b', 'c', 'd'] }],
])('accepts a message of %s', async (description, fields) => {
  expect((await sendAs('meera', fields)).changes[0].fields).toMatchObject(fields);
});

test.each([
  ['only spaces', { text: ' \n ' }],
  ['4,001 characters', { text: 'a'.repeat(4001) }],
  ['5 photos', { photoKeys: ['a', 'b', 'c', 'd', 'e'] }],
])('refuses a message of %s', async (description, fields) => {
  await expect(sendAs('meera', fields)).rejects.toMatchObject({ code: 'invalid' });
});

test('refuses a message from a member without the project', async () => {
  await expect(sendAs('outsider')).rejects.toMatchObject({ code: 'forbidden' });
});

test('keeps only the mentions of the project’s team', async () => {
  const { changes } = await sendAs('meera', { mentions: ['outsider', 'meera'] });

  expect(changes[0].fields.mentions).toEqual(['meera']);
});

test('refuses to delete another sender’s message, even for an admin', async () => {
  await server.writeDocument('messages', buildMessage({ id: 'm1', projectId, senderUid: 'nila' }));

  await expect(
    runAs('meera', 'deleteMessage', { projectId, messageId: 'm1' }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('does not move a receipt back', async () => {
  await server.writeDocument('receipts', { id: 'meera_series', projectId, readAt: 200 });

  expect(await runAs('meera', 'markMessagesRead', { projectId, position: 100 })).toEqual({
    changes: [],
  });
});

test.each([
  [100, 'read'],
  [200, 'delivered'],
  [300, 'sent'],
])(
  'derives the status of a message created at %i from the recipients’ receipts',
  (createdAt, expectedStatus) => {
    const receipts = [
      { uid: 'meera', readAt: 300 },
      { uid: 'nila', receivedAt: 200 },
      { uid: 'arun', readAt: 100 },
    ];

    expect(getReceiptStatus({ createdAt }, getRecipientPositions(receipts, 'meera'))).toBe(
      expectedStatus,
    );
  },
);
