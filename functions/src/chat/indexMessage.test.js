import { buildMessage, buildMessageSeries } from '../../../dev/studio/messageBuilders.js';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { countUnreadMessages } from '../../domain/chat/conversations.js';
import { indexMessage } from './indexMessage.js';

const FIELDS = { projectId: 'series', senderUid: 'nila' };
let server;

async function deliverEvent(message) {
  server.storeDocuments([{ collection: 'messages', document: message }]);
  await server.runTransaction(source =>
    indexMessage(source, { projectId: 'series', messageId: message.id }),
  );
}

function buildTombstone({ id, createdAt }) {
  return { ...FIELDS, id, createdAt, deletedAt: Date.now(), revision: 2 };
}

const readConversation = () => server.readDocument('conversations', 'series');

beforeEach(() => {
  server = createMemoryServer();
});

test('a repeated event writes nothing', async () => {
  const message = buildMessage({ ...FIELDS, mentions: ['meera'] });
  await deliverEvent(message);

  await deliverEvent(message);

  expect(readConversation().revision).toBe(1);
  expect(server.queryDocuments('notifications')).toMatchObject([
    { uid: 'meera', type: 'mention', targetId: message.id, revision: 1 },
  ]);
});

test('an event that arrives late is counted and does not replace the preview', async () => {
  const [first, second] = buildMessageSeries({ ...FIELDS, count: 2 });
  await deliverEvent(second);

  await deliverEvent(first);

  expect(readConversation().lastMessage.preview).toBe('Take 2');
  expect(countUnreadMessages(readConversation(), 'meera', 0)).toBe(2);
});

test('a deletion removes the preview, the unread count and the mention', async () => {
  const message = buildMessage({ ...FIELDS, mentions: ['meera'] });
  await deliverEvent(message);

  await deliverEvent(buildTombstone(message));

  expect(readConversation().lastMessage.preview).toBe('Message deleted');
  expect(countUnreadMessages(readConversation(), 'meera', 0)).toBe(0);
  expect(server.queryDocuments('notifications')).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('own messages and read messages are not unread', async () => {
  await deliverEvent(buildMessage({ ...FIELDS, createdAt: 100 }));
  await deliverEvent(buildMessage({ ...FIELDS, createdAt: 200 }));
  await deliverEvent(buildMessage({ ...FIELDS, createdAt: 300, senderUid: 'meera' }));

  expect(countUnreadMessages(readConversation(), 'meera', 100)).toBe(1);
});

test('a conversation keeps the times of at most 100 messages', async () => {
  for (const message of buildMessageSeries({ ...FIELDS, count: 130 })) {
    await deliverEvent(message);
  }

  expect(readConversation().messageTimesBySender.nila).toHaveLength(100);
});
