import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';
import { selectChip, shortlistStory, STORY_TITLE } from './news.js';

test('acceptance 11: a Hindi production story appears in the Shortlist tab as new', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin);
  await tapButton(page, 'All news');
  await selectChip(page, 'Hindi');
  await selectChip(page, 'Production');
  await expect(page.getByText(/^2 stories/)).toBeVisible();

  await shortlistStory(page, 'Offer dailies');

  await expect(getVisibleText(page, 'Aakhri Local')).toBeVisible();
  await expect(getVisibleText(page, 'Offer dailies')).toBeVisible();
  await selectChip(page, 'New');
  await expect(getVisibleText(page, 'Aakhri Local')).toBeVisible();
  await expect
    .poll(() => studio.listDocuments('shortlists'))
    .toMatchObject([{ status: 'new', note: 'Offer dailies' }]);
});

test('acceptance 11: a member sees no News card', async ({ studio, openDevice }) => {
  const page = await openDevice(await studio.addMember({ displayName: 'Arun Rao' }));
  await expect(getVisibleText(page, 'Hello, Arun')).toBeVisible();
  await expect(page.getByText(/news/i)).toHaveCount(0);
});

test('a story is shortlisted and edited offline, then removed', async ({ studio, openDevice }) => {
  const listEntries = () => studio.listDocuments('shortlists');
  const page = await openDevice(studio.admin, '/news');
  await expect(getVisibleText(page, STORY_TITLE)).toBeVisible();
  await setAirplaneMode(page, true);
  await shortlistStory(page, '');
  await tapButton(page, 'Edit Aakhri Local');
  const sheet = getSheet(page, 'Edit opportunity');
  await selectChip(sheet, 'Contacted');
  await fillField(sheet, 'Note', 'Sent the reel');
  await tapButton(sheet, 'Save');
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await setAirplaneMode(page, false);
  await expect.poll(listEntries).toMatchObject([{ status: 'contacted', note: 'Sent the reel' }]);

  await tapButton(page, 'Remove Aakhri Local');
  await tapButton(page, 'Remove');
  await expect.poll(listEntries).toEqual([]);
});

test('a project starts with the film title of a shortlist entry', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, '/news');
  await shortlistStory(page, '');
  await tapButton(page, 'Start a project from Aakhri Local');
  await expect(page.getByRole('textbox', { name: /name/i }).first()).toHaveValue('Aakhri Local');
});
