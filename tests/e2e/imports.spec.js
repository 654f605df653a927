import { addProject } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { getVisibleText, pickOption, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';
import { chooseImportFile, pasteCells } from './imports.js';

async function importFile(page, fileName) {
  await tapButton(page, 'Add deliveries');
  await tapButton(page, /^Import a spreadsheet/);
  await chooseImportFile(page, `tests/fixtures/imports/${fileName}`);
}

test('a file is previewed and imported, and has nothing new the second time', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, `/projects/${project.id}/Deliveries`);

  await importFile(page, 'deliveries-titled.csv');
  await expect(page.getByRole('button', { name: 'Title: Deliverable' })).toBeVisible();
  await expect(page.getByRole('img', { name: '4 new' })).toBeVisible();
  expect(await studio.listDocuments('deliveries', [])).toEqual([]);
  await tapButton(page, 'Import 4 rows');
  await expect(getVisibleText(page, '1 of 4 accepted')).toBeVisible();
  await importFile(page, 'deliveries-unicode-text.txt');

  await expect(getVisibleText(page, 'Postreel already has all of this.')).toBeVisible();
});

test('pasted cells ask for an unknown column and the date order, and list a faulty row', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, `/import/deliveries?projectId=${project.id}`);

  await pasteCells(page, [
    ['What', 'Due'],
    ['Trailer', '01/03/2027'],
    ['Teaser', 'soon'],
  ]);
  await pickOption(page, 'Title', 'What');
  await page.getByRole('radio', { name: '1 March' }).click();
  await expect(page.getByText('“soon” isn’t a date')).toBeVisible();
  await tapButton(page, 'Import 1 row');

  await expect
    .poll(() => studio.listDocuments('deliveries', []))
    .toMatchObject([{ title: 'Trailer', dueDate: '2027-03-01' }]);
});

test('an import of drives says that it needs a connection, and works after reconnecting', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, '/import/drives');
  await pickOption(page, 'Project', project.name);
  await chooseImportFile(page, 'tests/fixtures/imports/drives.csv');
  await expect(page.getByRole('img', { name: '3 new' })).toBeVisible();

  await setAirplaneMode(page, true);
  await tapButton(page, 'Import 3 rows');
  await expect(getVisibleText(page, 'You’re offline. This needs a connection.')).toBeVisible();
  await setAirplaneMode(page, false);
  await tapButton(page, 'Import 3 rows');

  await expect.poll(() => studio.listDocuments('dataAssets', [])).toHaveLength(3);
});
