import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { selectDraft, sendDraft, updateDraft } from '../../../src/store/chat/drafts.js';
import { discardMessage, retryFailedMessages } from '../../../src/store/chat/thunks.js';
import { advanceSeconds, createChatPhone, PROJECT_ID } from './createChatPhone.js';

let phone;

const listServerMessages = () => phone.server.queryDocuments('messages');

async function retryAll() {
  await phone.dispatch(retryFailedMessages());
  await advanceSeconds(3);
}

async function reconnectPhone() {
  phone.setOnline(true);
  await advanceSeconds(3);
}

/** The server stores the message, and the connection ends before its response. */
async function sendWithLostResponse() {
  const stopObserving = phone.server.observeChanges(() => phone.setOnline(false));
  await phone.sendMessage();
  stopObserving();
  await advanceSeconds(30);
}

beforeEach(async () => {
  phone = await createChatPhone();
});

test('an offline message is sent if the connection returns within 30 s', async () => {
  phone.setOnline(false);
  await phone.sendMessage();
  await advanceSeconds(29);
  expect(phone.listStatuses()).toEqual(['sending']);

  await reconnectPhone();

  expect(phone.listStatuses()).toEqual(['sent']);
});

test('a message that timed out stays failed after reconnecting, until Retry', async () => {
  phone.setOnline(false);
  await phone.sendMessage();
  await advanceSeconds(30);
  await reconnectPhone();
  expect(phone.listStatuses()).toEqual(['failed']);

  await retryAll();

  expect(listServerMessages()).toHaveLength(1);
  expect(phone.listStatuses()).toEqual(['sent']);
});

test.each([
  [5, 'sent'],
  [60, 'failed'],
])(
  'after a restart %i s later, a queued message is %s',
  async (downtimeSeconds, expectedStatus) => {
    phone.setOnline(false);
    await phone.sendMessage();
    phone.network.isOnline = true;

    await phone.restartApp(downtimeSeconds);

    expect(phone.listStatuses()).toEqual([expectedStatus]);
  },
);

test('an acknowledgement at 31 s and a Retry give one message, sent', async () => {
  const { backend } = phone.getEngine();
  const { writeOwnerDocument } = backend;
  vi.spyOn(backend, 'writeOwnerDocument').mockImplementationOnce(async (...parameters) => {
    await new Promise(resolve => setTimeout(resolve, 31000));
    return writeOwnerDocument(...parameters);
  });
  await phone.sendMessage();
  await advanceSeconds(30);
  expect(phone.listStatuses()).toEqual(['failed']);

  await retryAll();

  expect(listServerMessages()).toMatchObject([{ revision: 1 }]);
  expect(phone.listStatuses()).toEqual(['sent']);
});

test('a failed message that the server has becomes sent without Retry', async () => {
  await sendWithLostResponse();
  expect(phone.listStatuses()).toEqual(['failed']);

  await reconnectPhone();

  expect(phone.getState().outbox).toEqual([]);
  expect(phone.listStatuses()).toEqual(['sent']);
});

test('Discard deletes a failed message that the server has', async () => {
  await sendWithLostResponse();

  await phone.dispatch(discardMessage(phone.listMessages()[0].entry));
  await reconnectPhone();

  expect(listServerMessages()).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('Discard leaves nothing of a message that the server never had', async () => {
  phone.setOnline(false);
  await phone.sendMessage({ photoKeys: ['still'] });
  await advanceSeconds(30);

  await phone.dispatch(discardMessage(phone.listMessages()[0].entry));
  await reconnectPhone();

  expect([...listServerMessages(), ...phone.listMessages(), ...phone.getState().outbox]).toEqual(
    [],
  );
  expect(await phone.files.listFiles()).toEqual([]);
});

test('a message waits for an earlier edit', async () => {
  phone.setOnline(false);
  await phone.submitEdit('createProject', buildProjectPayload({ projectId: 'film' }));
  await phone.sendMessage({ projectId: 'film' });
  vi.spyOn(phone.getEngine().backend, 'callFunction').mockRejectedValue(new Error('Timed out'));

  await reconnectPhone();

  expect(listServerMessages()).toEqual([]);
});

test('receipts that are queued offline replace one another', async () => {
  phone.setOnline(false);

  for (const position of [100, 200, 300]) {
    await phone.submitEdit('markMessagesRead', { projectId: PROJECT_ID, position });
  }

  expect(phone.getState().outbox).toMatchObject([{ payload: { position: 300 } }]);
});

test('a receipt without a response does not delay an edit', async () => {
  vi.spyOn(phone.getEngine().backend, 'writeOwnerDocument').mockReturnValue(new Promise(() => {}));
  await phone.submitEdit('markMessagesRead', { projectId: PROJECT_ID, position: 100 });

  await phone.submitEdit('createProject', buildProjectPayload({ projectId: 'film' }));

  expect(phone.server.readDocument('projects', 'film')).not.toBeNull();
});

test('a draft survives a restart', async () => {
  await phone.dispatch(updateDraft(PROJECT_ID, { text: 'Review at' }));

  await phone.restartApp();

  expect(selectDraft(phone.getState(), PROJECT_ID).text).toBe('Review at');
});

test('with full storage, sending is refused and the draft stays', async () => {
  phone.storage.isFull = true;
  await phone.dispatch(updateDraft(PROJECT_ID, { text: 'Review at 4' }));

  await expect(phone.dispatch(sendDraft(PROJECT_ID))).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(selectDraft(phone.getState(), PROJECT_ID).text).toBe('Review at 4');
});
