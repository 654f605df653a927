import fs from 'node:fs';
import { addMessages } from '../../dev/studio/addMessages.js';
import { addProject } from '../../dev/studio/addProject.js';
import { buildMessage, buildMessageSeries } from '../../dev/studio/messageBuilders.js';
import { setAirplaneMode } from '../support/devices.js';
import { getSheet, getVisibleText, tapButton } from './actions.js';
import {
  getChatPath,
  getComposer,
  getHighlightedMessage,
  getMessage,
  openMessageActions,
  sendMessage,
} from './chat.js';
import { expect, test as baseTest } from './fixtures.js';
import { drawPhoto, pickPhotos } from './photos.js';

const test = baseTest.extend({
  /** A project whose team is the admin and Nila. `fields` are those of a message from Nila. */
  chat: async ({ studio }, provide) => {
    const nila = await studio.addMember({ displayName: 'Nila Prakash' });
    const project = await addProject(studio, { team: [nila] });
    const fields = { projectId: project.id, senderUid: nila.uid };
    await provide({ nila, project, fields, path: getChatPath(project) });
  },
});

test('acceptance 4: a message with two photos fails offline, and Retry sends exactly one copy', async ({
  studio,
  chat,
  openDevice,
}) => {
  test.slow();
  const page = await openDevice(studio.admin, chat.path);
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Add photos');
  await pickPhotos(page, 2);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();

  await sendMessage(page, 'Two looks');
  await expect(getMessage(page, 'Two looks')).toContainText('Sending');
  await expect(getMessage(page, 'Two looks')).toContainText('Not sent', { timeout: 40000 });
  await setAirplaneMode(page, false);
  await tapButton(page, 'Retry');

  await expect(getMessage(page, 'Two looks')).toHaveText([/· Sent/]);
  const recipientPage = await openDevice(chat.nila, chat.path);
  await expect(getMessage(recipientPage, 'Two looks')).toHaveCount(1);
  await expect(recipientPage.getByRole('img', { name: /^Photo \d$/ })).toHaveCount(2);
});

test('Retry uploads a photo whose picked file has been deleted', async ({
  studio,
  chat,
  openDevice,
}, testInfo) => {
  test.slow();
  const page = await openDevice(studio.admin, chat.path);
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  const photoPath = testInfo.outputPath('picked.png');
  fs.writeFileSync(photoPath, (await drawPhoto(page)).buffer);
  await setAirplaneMode(page, true);
  await tapButton(page, 'Add photos');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose from library'),
  ]);
  await chooser.setFiles(photoPath);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await sendMessage(page, 'One look');
  await expect(getMessage(page, 'One look')).toContainText('Not sent', { timeout: 40000 });

  fs.rmSync(photoPath);
  await page.reload();
  await setAirplaneMode(page, false);
  await tapButton(page, 'Retry');

  await expect(getMessage(page, 'One look')).toContainText('· Sent');
});

test('acceptance 5: tapping the quote of a reply scrolls to the original and highlights it', async ({
  studio,
  chat,
  openDevice,
}) => {
  const senderPage = await openDevice(chat.nila, chat.path);
  await sendMessage(senderPage, 'Warm or cool?');
  await expect(getMessage(senderPage, 'Warm or cool?')).toContainText('· Sent');
  const [original] = await studio.listDocuments('messages', [['projectId', '==', chat.project.id]]);
  const laterMessages = buildMessageSeries({ ...chat.fields, count: 20 }).map((message, index) => {
    const createdAt = original.createdAt + index + 1;
    return { ...message, createdAt, updatedAt: createdAt };
  });
  await addMessages(studio, laterMessages);
  const page = await openDevice(studio.admin, getChatPath(chat.project, original.id));
  await expect(getHighlightedMessage(page)).toBeVisible();
  await expect(getHighlightedMessage(page)).toBeHidden();
  await tapButton(await openMessageActions(page, 'Warm or cool?'), 'Reply');
  await sendMessage(page, 'The cooler one');
  await expect(getMessage(page, 'The cooler one')).toBeInViewport();
  await expect(page.getByText('Take 1', { exact: true })).not.toBeInViewport();

  await tapButton(page, 'Go to the original: Warm or cool?');

  await expect(getHighlightedMessage(page)).toBeInViewport({ ratio: 0.9 });
  await expect(getHighlightedMessage(page)).toHaveText(/^Nila PrakashWarm or cool\?/);
});

test('acceptance 7: a copied message pastes into the composer unchanged', async ({
  studio,
  chat,
  openDevice,
}) => {
  const text = 'AAF जा चुका है 🎬\n  <b>reel_4.mov</b> & "more"';
  const senderPage = await openDevice(chat.nila, chat.path);
  await sendMessage(senderPage, text);
  const page = await openDevice(studio.admin, chat.path);

  await tapButton(await openMessageActions(page, 'AAF'), 'Copy');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  await getComposer(page).press('ControlOrMeta+V');

  await expect(getComposer(page)).toHaveValue(text);
});

test('a message goes from sent to delivered to read, and its unread count clears', async ({
  studio,
  chat,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, chat.path);
  await sendMessage(page, 'Review at 4');
  await expect(getMessage(page, 'Review at 4')).toContainText('· Sent');

  const recipientPage = await openDevice(chat.nila, '/chats');
  await expect(getMessage(page, 'Review at 4')).toContainText('· Delivered');
  await tapButton(recipientPage, 'Monsoon Tapes, 1 unread message. Meera Iyer: Review at 4');

  await expect(getVisibleText(recipientPage, '1 new message')).toBeVisible();
  await expect(getMessage(page, 'Review at 4')).toContainText('· Read');
  await tapButton(recipientPage, 'Back');
  await expect(recipientPage.getByRole('button', { name: 'Monsoon Tapes. Meera' })).toBeVisible();
});

test('a deleted message disappears from a recipient’s chat and from its quote', async ({
  studio,
  chat,
  openDevice,
}) => {
  const senderPage = await openDevice(chat.nila, chat.path);
  const page = await openDevice(studio.admin, chat.path);
  await sendMessage(senderPage, 'Wrong chat');
  await tapButton(await openMessageActions(page, 'Wrong chat'), 'Reply');
  await sendMessage(page, 'No problem');
  await expect(getMessage(senderPage, 'No problem')).toBeVisible();

  await tapButton(await openMessageActions(senderPage, 'Wrong chat'), 'Delete');
  await tapButton(getSheet(senderPage, 'Delete this message?'), 'Delete');

  await expect(getMessage(page, 'No problem')).toContainText('Original message unavailable');
  await expect(page.getByText('Wrong chat')).toHaveCount(0);
});

test('a new message does not move a reader who has scrolled up', async ({
  studio,
  chat,
  openDevice,
}) => {
  await addMessages(studio, buildMessageSeries({ ...chat.fields, count: 25 }));
  const page = await openDevice(studio.admin, getChatPath(chat.project, 'take3'));
  await expect(getHighlightedMessage(page)).toBeInViewport();
  await expect(getHighlightedMessage(page)).toBeHidden();
  const boxBefore = await getVisibleText(page, 'Take 3').boundingBox();
  const jumpButton = page.getByRole('button', { name: 'Jump to latest' });

  const senderPage = await openDevice(chat.nila, chat.path);
  await sendMessage(senderPage, 'One more');
  await expect(getMessage(senderPage, 'One more')).toContainText('Delivered');

  expect(await getVisibleText(page, 'Take 3').boundingBox()).toEqual(boxBefore);
  await jumpButton.click();
  await expect(getMessage(page, 'One more')).toBeInViewport();
});

test('a reader at the end stays there when the list shrinks and when a long message arrives', async ({
  studio,
  chat,
  openDevice,
}) => {
  await addMessages(studio, buildMessageSeries({ ...chat.fields, count: 20 }));
  const page = await openDevice(chat.nila, chat.path);
  await sendMessage(page, 'Latest');
  await expect(getMessage(page, 'Latest')).toContainText('· Sent');

  await page.setViewportSize({ width: 390, height: 520 });
  await expect(getMessage(page, 'Latest')).toBeInViewport({ ratio: 0.9 });
  await addMessages(studio, [buildMessage({ ...chat.fields, text: 'Shot list\n'.repeat(10) })]);

  await expect(getMessage(page, 'Shot list')).toBeInViewport({ ratio: 0.9 });
});

test('a quote whose original is 300 messages back loads, scrolls and highlights it', async ({
  studio,
  chat,
  openDevice,
}) => {
  const series = buildMessageSeries({ ...chat.fields, count: 320, endsAt: Date.now() - 1000 });
  const reply = buildMessage({ ...chat.fields, text: 'About this', replyToId: 'take20' });
  // Own messages are never unread, so the chat opens at its end.
  await addMessages(studio, [...series, reply]);
  const page = await openDevice(chat.nila, chat.path);

  await tapButton(page, 'Go to the original: Take 20');

  await expect(getHighlightedMessage(page)).toBeInViewport({ ratio: 0.9 });
  await expect(getHighlightedMessage(page)).toHaveText(/^Take 20\d\d:/);
  await tapButton(page, 'Jump to latest');
  await expect(getMessage(page, 'About this')).toBeInViewport();
});
