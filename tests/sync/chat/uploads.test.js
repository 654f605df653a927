import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { Refusal } from '../../../functions/domain/Refusal.js';
import { retryFailedMessages } from '../../../src/store/chat/thunks.js';
import { advanceSeconds, createChatPhone, PROJECT_ID } from './createChatPhone.js';

let phone;

function waitForAbort(key, file, { signal }) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

/** Takes 100 s, and reports progress every 20 s. */
async function uploadSlowly(key, file, { onProgress }) {
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    await new Promise(resolve => setTimeout(resolve, 20000));
    onProgress(fraction);
  }
}

beforeEach(async () => {
  phone = await createChatPhone();
});

test('a slow upload that advances fails neither its message nor the next one', async () => {
  phone.mediaStore.put.mockImplementation(uploadSlowly);
  await phone.sendMessage({ photoKeys: ['still'] });
  await phone.sendMessage();

  await advanceSeconds(70);
  expect(phone.listMessages()[0].entry.uploadPercent).toBe(60);
  await advanceSeconds(31);

  expect(phone.listStatuses()).toEqual(['sent', 'sent']);
});

test('an edit does not wait for an upload', async () => {
  phone.mediaStore.put.mockImplementation(waitForAbort);
  await phone.sendMessage({ photoKeys: ['still'] });

  await phone.submitEdit('createProject', buildProjectPayload({ projectId: 'film' }));

  expect(phone.server.readDocument('projects', 'film')).not.toBeNull();
});

test('a stalled upload fails its message, and Retry uploads only what is missing', async () => {
  phone.mediaStore.put.mockResolvedValueOnce().mockImplementationOnce(waitForAbort);
  await phone.sendMessage({ photoKeys: ['warm', 'cool'] });
  await advanceSeconds(30);
  expect(phone.listStatuses()).toEqual(['failed']);

  await phone.dispatch(retryFailedMessages());
  await advanceSeconds(3);

  expect(phone.mediaStore.put.mock.calls.map(([key]) => key)).toEqual(['warm', 'cool', 'cool']);
  expect(phone.listStatuses()).toEqual(['sent']);
});

test('an upload that always breaks at the same point fails its message', async () => {
  phone.mediaStore.put.mockImplementation(async (key, file, { onProgress }) => {
    onProgress(0.1);
    throw new Error('The connection was reset');
  });

  await phone.sendMessage({ photoKeys: ['still'] });
  await advanceSeconds(31);

  expect(phone.listStatuses()).toEqual(['failed']);
});

test('a refused upload fails its message at once, and the next one is sent', async () => {
  phone.mediaStore.put.mockRejectedValue(new Refusal('invalid', 'This photo is too large.'));

  await phone.sendMessage({ photoKeys: ['still'] });
  await phone.sendMessage();

  expect(phone.listStatuses()).toEqual(['sent', 'failed']);
});

test('a support request with a screenshot has no timeout', async () => {
  phone.setOnline(false);
  const screenshotKey = 'studio/support/meera/screen';
  await phone.files.storeFile(screenshotKey, { uri: screenshotKey });
  await phone.submitEdit('createSupportTicket', {
    ticketId: 'ticket',
    subject: 'Export',
    body: 'It is blank.',
    screenshotKey,
  });
  await advanceSeconds(600);

  phone.setOnline(true);
  await advanceSeconds(1);

  expect(phone.mediaStore.put).toHaveBeenCalledTimes(1);
  expect(phone.server.readDocument('supportTickets', 'ticket')).not.toBeNull();
});

test('deleting a message removes its photos from the phone', async () => {
  await phone.sendMessage({ messageId: 'm1', photoKeys: ['still'] });

  await phone.submitEdit('deleteMessage', { projectId: PROJECT_ID, messageId: 'm1' });

  expect(await phone.files.listFiles()).toEqual([]);
});
