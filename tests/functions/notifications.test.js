import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { pushNotification } from '../../functions/src/notifications/pushNotification.js';
import { sendMailDigests } from '../../functions/src/notifications/sendMailDigests.js';
import { createNotificationTriggers } from '../../functions/src/notifications/triggers.js';
import { createFirestorePushGateway } from '../../functions/src/push/createFirestorePushGateway.js';
import { signInClient } from '../support/client.js';
import { addRecipient, addTaskNotification } from '../support/notifications.js';
import { listPushes } from '../support/pushes.js';
import { describeMutationAccess } from './describeMutationAccess.js';

const MINUTE_MS = 60000;

let studio;
let context;

function buildReadPayload({ id, projectId }) {
  return { notifications: [{ id, projectId }] };
}

function updateRecipient(fields) {
  return studio.writeDocument('members', { id: context.recipient.uid, ...fields });
}

describeMutationAccess('markNotificationsRead', {
  minimumRole: 'member',
  needsProject: false,
  buildPayload: async ({ studio: callerStudio, project, user }) =>
    buildReadPayload(await addTaskNotification(callerStudio, { recipient: user, project })),
});

describe('with a recipient', () => {
  beforeAll(async () => {
    studio = await createStudio();
  });

  beforeEach(async () => {
    context = await addRecipient(studio);
  });

  test('an admin cannot mark another member’s notification as read', async () => {
    const payload = buildReadPayload(await addTaskNotification(studio, context));
    await expect(
      studio.admin.applyMutation('markNotificationsRead', payload),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a deleted notification does not keep the others unread', async () => {
    const { id, projectId } = await addTaskNotification(studio, context);
    const notifications = [
      { id: 'deleted', projectId },
      { id, projectId },
    ];
    await context.recipient.applyMutation('markNotificationsRead', { notifications });
    expect(await studio.readDocument('notifications', id)).toMatchObject({ isRead: true });
  });

  describe('push', () => {
    /** Under a new id, so that the emulator's own trigger has not handled it. */
    async function buildUnsentNotification(fields) {
      return { ...(await addTaskNotification(studio, context)), id: createId(), ...fields };
    }

    async function countSends(...notifications) {
      const send = vi.fn();
      for (const notification of notifications) {
        await pushNotification({ pushGateway: { send } }, notification);
      }
      return send.mock.calls.length;
    }

    test('a new notification is sent with its text', async () => {
      await addTaskNotification(studio, context);
      await expect
        .poll(() => listPushes(context.recipient))
        .toMatchObject([
          { title: 'Meera Iyer assigned you a task', body: 'Monsoon Tapes: Conform reel 2' },
        ]);
    });

    test('a repeated event sends once', async () => {
      const notification = await buildUnsentNotification();
      expect(await countSends(notification, notification)).toBe(1);
    });

    test('a failed send is repeated', async () => {
      const notification = await buildUnsentNotification();
      const pushGateway = { send: () => Promise.reject(new Error('unreachable')) };
      await expect(pushNotification({ pushGateway }, notification)).rejects.toThrow('unreachable');
      expect(await countSends(notification)).toBe(1);
    });

    test.each([
      ['lost the project', { projectIds: [] }],
      ['was removed', { status: 'removed' }],
    ])('nothing is sent to a member who %s', async (description, fields) => {
      const notification = await buildUnsentNotification();
      await updateRecipient(fields);
      expect(await countSends(notification)).toBe(0);
    });

    test('nothing is sent about a deleted target', async () => {
      expect(await countSends(await buildUnsentNotification({ targetId: 'deleted' }))).toBe(0);
    });

    test('a cancelled booking is sent although the booking is deleted', async () => {
      expect(await countSends(await buildUnsentNotification({ type: 'booking_cancelled' }))).toBe(
        1,
      );
    });

    async function queuePush() {
      const payload = { id: 'first', type: 'task_assigned', projectId: context.project.id };
      await createFirestorePushGateway().send(context.recipient.uid, payload);
      return payload;
    }

    test('a waiting push is dropped when its project is lost', async () => {
      const client = await signInClient(context.recipient);
      await client.runCommand('registerPush');
      await queuePush();
      await updateRecipient({ projectIds: [] });
      expect(await client.runCommand('claimPushes')).toEqual({ payloads: [] });
    });

    test('only a registered session claims a push, and only once', async () => {
      const registered = await signInClient(context.recipient);
      const unregistered = await signInClient(context.recipient);
      await registered.runCommand('registerPush');
      const payload = await queuePush();

      expect(await unregistered.runCommand('claimPushes')).toEqual({ payloads: [] });
      expect(await registered.runCommand('claimPushes')).toEqual({ payloads: [payload] });
      expect(await registered.runCommand('claimPushes')).toEqual({ payloads: [] });
    });
  });

  describe('mail digest', () => {
    function addOldNotification(fields) {
      const createdAt = Date.now() - 6 * MINUTE_MS;
      return addTaskNotification(studio, context, { createdAt, ...fields });
    }

    /** Returns the mails to the recipient. */
    async function runDigest(sendMail = vi.fn()) {
      await sendMailDigests({ mailer: { sendMail } });
      return sendMail.mock.calls.flat().filter(mail => mail.to === context.recipient.email);
    }

    test('puts a user’s unread notifications in one mail', async () => {
      await addOldNotification();
      await addOldNotification();
      expect(await runDigest()).toMatchObject([
        {
          subject: '2 unread notifications in Postreel',
          text: expect.stringContaining('Monsoon Tapes: Conform reel 2'),
        },
      ]);
    });

    test('lists the first 20 notifications, and counts them all', async () => {
      for (let index = 0; index < 21; index += 1) {
        await addOldNotification();
      }
      const [{ subject, text }] = await runDigest();
      expect(subject).toBe('21 unread notifications in Postreel');
      expect(text.match(/Conform reel 2/g)).toHaveLength(20);
    });

    test('mails once if a schedule event arrives twice at once', async () => {
      await addOldNotification();
      const sendMail = vi.fn();
      const trigger = createNotificationTriggers({ mailer: { sendMail } }).sendMailDigests;
      const event = { scheduleTime: new Date().toISOString() };
      await Promise.allSettled([trigger.run(event), trigger.run(event)]);
      expect(sendMail.mock.calls.filter(([{ to }]) => to === context.recipient.email)).toHaveLength(
        1,
      );
    });

    test('mails a notification once', async () => {
      await addOldNotification();
      await runDigest();
      expect(await runDigest()).toEqual([]);
    });

    test('repeats a mail that failed', async () => {
      await addOldNotification();
      await runDigest(vi.fn().mockRejectedValue(new Error('SMTP is down')));
      expect(await runDigest()).toHaveLength(1);
    });

    test('leaves out a notification that is younger than 5 minutes', async () => {
      await addOldNotification({ createdAt: Date.now() - 3 * MINUTE_MS });
      expect(await runDigest()).toEqual([]);
    });

    test('leaves out a notification that was read', async () => {
      const payload = buildReadPayload(await addOldNotification());
      await context.recipient.applyMutation('markNotificationsRead', payload);
      expect(await runDigest()).toEqual([]);
    });

    test('leaves out a project that the member has lost', async () => {
      await addOldNotification();
      await updateRecipient({ projectIds: [] });
      expect(await runDigest()).toEqual([]);
    });

    test.each([
      ['mails a mention that is unread in the chat', -1, 1],
      ['leaves out a mention that was read in the chat', 0, 0],
    ])('%s', async (description, readOffsetMs, expectedMailCount) => {
      const { uid } = context.recipient;
      const projectId = context.project.id;
      const message = await studio.writeDocument('messages', {
        projectId,
        senderUid: studio.admin.uid,
        text: 'Reel 2 is ready',
        photoKeys: [],
        mentions: [],
        replyToId: null,
        createdAt: Date.now() - 6 * MINUTE_MS,
      });
      const readAt = message.createdAt + readOffsetMs;
      await studio.writeDocument('receipts', { id: `${uid}_${projectId}`, projectId, uid, readAt });
      await addOldNotification({ type: 'mention', targetId: message.id });
      expect(await runDigest()).toHaveLength(expectedMailCount);
    });

    test('sends nothing to a user who turned it off', async () => {
      const client = await signInClient(context.recipient);
      const { account } = await client.runCommand('setMailDigest', { isEnabled: false });
      await addOldNotification();
      expect(account.isMailDigestEnabled).toBe(false);
      expect(await runDigest()).toEqual([]);
    });
  });
});
