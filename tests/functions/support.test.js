import { createStudio } from '../../dev/studio/createStudio.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { consumeRateLimit } from '../../functions/src/consumeRateLimit.js';
import {
  mailSupportTicket,
  MAX_HOURLY_TICKET_COUNT,
} from '../../functions/src/support/mailSupportTicket.js';

const JPEG_CONTENT = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

let user;

beforeAll(async () => {
  user = (await createStudio()).admin;
});

/** Handles the creation event of one ticket `eventCount` times, and returns the mails. */
async function collectMails({ author = user, screenshot = null, eventCount = 1 } = {}) {
  const sendMail = vi.fn();
  const gateways = {
    mailer: { sendMail },
    mediaStore: { readObject: async () => screenshot },
    supportAddress: 'help@postreel.example',
  };
  const ticket = {
    id: createId(),
    orgId: author.orgId,
    uid: author.uid,
    subject: 'Export fails',
    body: 'The hours report does not open.',
    screenshotKey: 'key',
  };
  for (let index = 0; index < eventCount; index += 1) {
    await mailSupportTicket(gateways, ticket);
  }
  return sendMail.mock.calls.flat();
}

test('mails a ticket to the support address, with replies going to its author', async () => {
  expect(await collectMails()).toMatchObject([
    {
      to: 'help@postreel.example',
      replyTo: user.email,
      subject: expect.stringContaining('Export fails'),
      text: expect.stringContaining('The hours report does not open.'),
    },
  ]);
});

test('mails a ticket once if its event is repeated', async () => {
  expect(await collectMails({ eventCount: 2 })).toHaveLength(1);
});

test('attaches the screenshot', async () => {
  const [mail] = await collectMails({ screenshot: JPEG_CONTENT });
  expect(mail.attachments).toMatchObject([{ contentType: 'image/jpeg', content: JPEG_CONTENT }]);
});

test('leaves out an upload that is not a photo', async () => {
  const [mail] = await collectMails({ screenshot: Buffer.from('plain text') });
  expect(mail.attachments).toEqual([]);
});

test('holds back the tickets past the author’s hourly limit', async () => {
  const author = (await createStudio()).admin;
  const limit = MAX_HOURLY_TICKET_COUNT;
  await consumeRateLimit({ key: `support/${author.uid}`, limit, cost: limit, windowMs: HOUR_MS });
  await expect(collectMails({ author })).rejects.toMatchObject({ code: 'rate_limited' });
});
