import { addRecipient, addTaskNotification } from '../support/notifications.js';
import { getVisibleText, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';
import { getPushBanner, tapPush, waitForPushRegistration } from './pushes.js';

const PUSH_TITLE = 'Meera Iyer assigned you a task';

function listUnread(studio) {
  return studio.listDocuments('notifications', [['isRead', '==', false]]);
}

test('a tap on a push opens its task and marks it as read', async ({ studio, openDevice }) => {
  const context = await addRecipient(studio);
  const page = await openDevice(context.recipient, '/support');
  await waitForPushRegistration(context.recipient);

  await addTaskNotification(studio, context);
  await tapPush(page, PUSH_TITLE);

  await expect(getVisibleText(page, 'Conform reel 2')).toBeVisible();
  await expect.poll(() => listUnread(studio)).toEqual([]);
});

test('the bell counts and lists with notifications denied', async ({ studio, openDevice }) => {
  const context = await addRecipient(studio);
  const page = await openDevice(context.recipient);
  await page.evaluate(() => localStorage.setItem('notificationAccess', 'denied'));
  await waitForPushRegistration(context.recipient);

  await addTaskNotification(studio, context);
  await expect(page.getByRole('alert')).toContainText(PUSH_TITLE);
  await expect(getPushBanner(page, PUSH_TITLE)).toBeHidden();
  await tapButton(page, 'Notifications, 1 unread');
  await expect(getVisibleText(page, 'Monsoon Tapes: Conform reel 2')).toBeVisible();
  await tapButton(page, 'Mark all read');

  await expect.poll(() => listUnread(studio)).toEqual([]);
});
