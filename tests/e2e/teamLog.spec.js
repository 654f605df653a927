import { getRelativeDate } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getVisibleText, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

test('an entry is written offline, then edited and deleted', async ({ studio, openDevice }) => {
  const listTexts = async () => (await studio.listDocuments('logEntries')).map(({ text }) => text);
  const page = await openDevice(await studio.addMember(), '/studio');
  await tapButton(page, /^Team Log/);
  await expect(getVisibleText(page, 'Nothing logged yet')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'New log entry');
  await fillField(page, 'Entry', 'Ep 5 is locked');
  await tapButton(page, 'Save entry');
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await setAirplaneMode(page, false);
  await expect.poll(listTexts).toEqual(['Ep 5 is locked']);

  await tapButton(page, 'Entry actions');
  await tapButton(page, 'Edit entry');
  await fillField(page, 'Entry', 'Ep 6 is locked');
  await tapButton(page, 'Save entry');
  await expect.poll(listTexts).toEqual(['Ep 6 is locked']);

  await tapButton(page, 'Entry actions');
  await tapButton(page, 'Delete entry');
  await tapButton(page, 'Delete');
  await expect.poll(listTexts).toEqual([]);
});

test('the person filter finds an entry that is two years old', async ({ studio, openDevice }) => {
  const member = await studio.addMember({ displayName: 'Arun Rao' });
  const addEntry = (authorUid, dayOffset, text) =>
    studio.writeDocument('logEntries', { authorUid, date: getRelativeDate(dayOffset), text });
  await addEntry(member.uid, -730, 'Archived the pilot');
  await addEntry(studio.admin.uid, 0, 'Power test at one');
  const page = await openDevice(studio.admin, '/team-log');
  await expect(getVisibleText(page, 'Power test at one')).toBeVisible();

  await tapButton(page, 'Person');
  await page.getByRole('radio', { name: 'Arun Rao' }).click();

  await expect(getVisibleText(page, 'Archived the pilot')).toBeVisible();
  await expect(getVisibleText(page, 'Power test at one')).toBeHidden();
});
