import { addProject } from '../../dev/studio/addProject.js';
import { addRecipient, addTaskNotification } from '../support/notifications.js';
import { getVisibleText, tapButton } from './actions.js';
import { getChatPath, getComposer, getHighlightedMessage } from './chat.js';
import { expect, test } from './fixtures.js';
import { getPushBanner, listPushes, tapPush, waitForPushRegistration } from './pushes.js';

const PUSH_TITLE = 'Meera Iyer assigned you a task';

function listUnread(studio) {
  return studio.listDocuments('notifications', [['isRead', '==', false]]);
}

test('acceptance 6: a mention sends a push, and a tap on it opens the chat at that message', async ({
  studio,
  openDevice,
}) => {
  const recipient = await studio.addMember({ displayName: 'Ravi Kumar' });
  const project = await addProject(studio, { team: [studio.admin, recipient] });
  const senderPage = await openDevice(studio.admin, getChatPath(project));
  const recipientPage = await openDevice(recipient);
  await waitForPushRegistration(recipient);

  await getComposer(senderPage).pressSequentially('@Ra');
  await tapButton(senderPage, 'Mention Ravi Kumar');
  await getComposer(senderPage).pressSequentially('reel 2 is ready');
  await tapButton(senderPage, 'Send');
  await tapPush(recipientPage, 'Meera Iyer mentioned you');

  await expect(getHighlightedMessage(recipientPage)).toContainText('reel 2 is ready');
  expect(await listPushes(recipient)).toHaveLength(1);
});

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
