import { getRelativeDate } from '../../dev/studio/addProject.js';
import { buildProjectPayload } from '../../dev/studio/builders.js';
import { buildTemplateStructure } from '../../functions/domain/templates/buildStructure.js';
import { fillField, getSheet, openTab, pickDate, pickOption, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

/** Counts every tap, and every entry into an input as one tap, since `fill` does not click. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    ['pointerdown', 'input'].forEach(type =>
      document.addEventListener(type, () => (window.tapCount += 1), true),
    );
  });
  return () => page.evaluate(() => window.tapCount);
}

async function addTemplateSeries(studio) {
  const payload = buildProjectPayload({ startDate: '2098-01-01', deliveryDate: '2098-03-01' });
  const structure = buildTemplateStructure('Series', 1, payload);
  await studio.admin.applyMutation('createProjectFromTemplate', { ...payload, structure });
  return payload.projectId;
}

function listMasterDates(studio) {
  return studio
    .listDocuments('deliveries', [['title', '==', 'IMF master']])
    .then(deliveries => deliveries.map(delivery => delivery.dueDate).sort());
}

test('a 10-episode series is set up from a template in under 15 taps', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin);
  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'Projects');
  await tapButton(page, 'New project');
  await fillField(page, 'Name', 'Monsoon Tapes');
  await page.getByRole('radio', { name: 'Series', exact: true }).click();
  await pickDate(page, 'Delivery date', getRelativeDate(120));
  await page.getByRole('radio', { name: 'Series template' }).click();
  await fillField(page, 'Episodes', '10');
  await tapButton(page, 'Create project');

  await expect(page.getByRole('button', { name: /^Open Episode/ })).toHaveCount(10);
  expect(await getTapCount()).toBeLessThan(15);
  await expect.poll(() => listMasterDates(studio)).toHaveLength(10);
});

test('a project copies another without its unticked delivery', async ({ studio, openDevice }) => {
  await addTemplateSeries(studio);
  const page = await openDevice(studio.admin, '/projects');

  await tapButton(page, 'New project');
  await fillField(page, 'Name', 'Season two');
  await pickDate(page, 'Delivery date', '2099-03-01');
  await page.getByRole('radio', { name: 'An existing project' }).click();
  await pickOption(page, 'Project to copy', 'Monsoon Tapes');
  await tapButton(page, /^Deliveries · 8 of 8/);
  await page.getByRole('checkbox', { name: 'Dubs' }).click();
  await tapButton(getSheet(page, 'Deliveries'), 'Done');
  await tapButton(page, 'Create project');

  await expect.poll(() => listMasterDates(studio)).toEqual(['2098-03-01', '2099-03-01']);
  expect(await studio.listDocuments('deliveries', [['title', '==', 'Dubs']])).toHaveLength(1);
});

test('episodes 2 to 4 copy the structure of episode 1, a week apart', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, `/projects/${await addTemplateSeries(studio)}`);

  await tapButton(page, 'Add episodes or a branch');
  await tapButton(getSheet(page, 'Add'), /^Add episodes/);
  await page.getByRole('radio', { name: 'Several episodes' }).click();
  await fillField(page, 'To episode', '4');
  await pickDate(page, 'First due', '2098-03-08');
  await pickOption(page, 'Copy structure from', 'Episode 1');
  await expect(page.getByText('What’s included')).toBeVisible();
  await tapButton(page, 'Add episodes');

  await expect
    .poll(() => listMasterDates(studio))
    .toEqual(['2098-03-01', '2098-03-08', '2098-03-15', '2098-03-22']);
});

test('moving the delivery date offers to move the open dates with it', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, `/projects/${await addTemplateSeries(studio)}`);
  await expect(page.getByRole('button', { name: /^Open Episode 1/ })).toBeVisible();

  await tapButton(page, 'More actions');
  await tapButton(page, 'Edit project');
  await pickDate(page, 'Delivery date', '2098-03-08');
  await tapButton(page, 'Save');
  await tapButton(page, 'Move 7 days later');

  await expect.poll(() => listMasterDates(studio)).toEqual(['2098-03-08']);
});
