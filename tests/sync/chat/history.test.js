import { buildMessageSeries } from '../../../dev/studio/messageBuilders.js';
import { extendHistory, getHistoryStart } from '../../../src/store/chat/messagePages.js';
import { advanceSeconds, createChatPhone, PROJECT_ID } from './createChatPhone.js';

let phone;

/** Stores `count` messages on the server, one for each second that passes first. */
async function receiveMessages(count, options) {
  await advanceSeconds(count);
  const messages = buildMessageSeries({
    projectId: PROJECT_ID,
    senderUid: 'nila',
    count,
    ...options,
  });
  phone.server.storeDocuments(messages.map(document => ({ collection: 'messages', document })));
  await advanceSeconds(1);
}

async function loadAllPages() {
  while (getHistoryStart(phone.getEngine(), PROJECT_ID) > 0) {
    await extendHistory(phone.getEngine(), PROJECT_ID);
  }
  await advanceSeconds(1);
}

const listNumbers = () => phone.listMessages().map(({ id }) => Number(id.replace('take', '')));

function buildNumberRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

beforeEach(async () => {
  phone = await createChatPhone();
});

test('opening a chat of 5,000 messages caches one page', async () => {
  await receiveMessages(5000);

  await phone.openChat();

  expect(Object.keys(phone.getState().documents.messages[PROJECT_ID])).toHaveLength(100);
  expect(listNumbers().at(-1)).toBe(5000);
});

test.each([40, 250])('%i messages that arrive while offline leave no gap', async count => {
  await receiveMessages(30);
  await phone.openChat();
  phone.setOnline(false);
  await receiveMessages(count, { firstNumber: 31 });

  phone.setOnline(true);
  await advanceSeconds(1);
  expect(listNumbers()).toEqual(buildNumberRange(listNumbers()[0], 30 + count));
  await loadAllPages();

  expect(listNumbers()).toEqual(buildNumberRange(1, 30 + count));
});

test('a deletion that more than a page of messages followed does not keep its text', async () => {
  await receiveMessages(3);
  await phone.openChat();
  phone.setOnline(false);
  await phone.server.writeDocument('messages', {
    id: 'take1',
    projectId: PROJECT_ID,
    text: '',
    deletedAt: 1,
  });
  await receiveMessages(150, { firstNumber: 4 });

  phone.setOnline(true);
  await advanceSeconds(1);

  expect([...phone.storage.values.values()].join()).not.toContain('"Take 1"');
});

test('paging returns every message of a batch with one timestamp', async () => {
  await receiveMessages(250, { createdAt: Date.now() });
  await phone.openChat();

  await loadAllPages();

  expect(phone.listMessages()).toHaveLength(250);
});

test('storage keeps the latest 300 messages, which show offline after a restart', async () => {
  await receiveMessages(700);
  await phone.openChat();
  await loadAllPages();
  phone.setOnline(false);

  await phone.restartApp();
  await phone.openChat();

  expect(listNumbers()).toEqual(buildNumberRange(402, 700));
});

test('paging continues without a gap from the stored messages', async () => {
  await receiveMessages(700);
  await phone.openChat();
  await loadAllPages();
  await phone.restartApp();
  await phone.openChat();

  await loadAllPages();

  expect(listNumbers()).toEqual(buildNumberRange(1, 700));
});
