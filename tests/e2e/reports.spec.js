import fs from 'node:fs/promises';
import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { setAirplaneMode } from '../support/devices.js';
import { buildReportDelivery } from '../support/reportBuilders.js';
import { fillField, getSheet, getVisibleText, openTab, pickDate, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

/** The preview's share sheet is a download. */
async function shareFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  const text = await fs.readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}

async function exportEmptyHoursCsv(page) {
  await tapButton(page, /^Hours/);
  await pickDate(page, 'From', '2020-01-01');
  await pickDate(page, 'To', '2020-01-31');
  await tapButton(page, 'Preview');
  await expect(getVisibleText(page, 'No data')).toBeVisible();
  return shareFile(page, 'Export CSV');
}

async function returnToHistory(page) {
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Period')).toBeVisible();
  await tapButton(page, 'Back');
}

test('acceptance 10: an hours CSV of an empty range opens the share sheet with a "No data" file', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(await studio.addMember({ role: 'coordinator' }));
  await openTab(page, 'Studio');
  await tapButton(page, /^Reports/);

  expect(await exportEmptyHoursCsv(page)).toEqual({
    fileName: 'All projects - Hours - 2020-01-01 to 2020-01-31.csv',
    text: '\ufeffDate,Person,Project,Minutes,Hours,Note\r\nNo data\r\n',
  });
});

test('acceptance 10: the export appears in the history, which shares it again', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, '/reports');
  const file = await exportEmptyHoursCsv(page);

  await returnToHistory(page);

  expect(await shareFile(page, /^Share Hours · CSV, All projects/)).toEqual(file);
});

test('a project’s status report is shared as a PDF and as text, then deleted', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, `/reports?projectId=${project.id}`);
  await tapButton(page, /^Project status/);
  await fillField(page, 'Covering note', 'Picture is locked.');
  await tapButton(page, 'Preview');

  await tapButton(page, 'Share as text');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Picture is locked.');
  expect((await shareFile(page, 'Export PDF')).text).toMatch(/^%PDF/);

  await returnToHistory(page);
  await tapButton(page, /^Delete Project status/);
  await tapButton(getSheet(page, 'Delete this export?'), 'Delete');
  await expect(getVisibleText(page, 'No exports yet')).toBeVisible();
});

test('a preview says that it needs a connection, and loads when it returns', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, '/reports');
  await tapButton(page, /^Hours/);
  await setAirplaneMode(page, true);

  await tapButton(page, 'Preview');
  await expect(getVisibleText(page, 'You’re offline. This needs a connection.')).toBeVisible();

  await setAirplaneMode(page, false);
  await expect(getVisibleText(page, 'No data')).toBeVisible();
});

test('the Post Report opens offline, and a figure opens its records', async ({
  studio,
  openDevice,
}) => {
  const { id: projectId } = await addProject(studio);
  const fields = { projectId, nodeId: projectId, dueDate: getRelativeDate(3) };
  await studio.writeDocument('deliveries', buildReportDelivery(fields));
  const page = await openDevice(studio.admin, '/post-report');
  await tapButton(page, /^Monsoon Tapes/);
  await expect(getVisibleText(page, 'Progress by department')).toBeVisible();
  await tapButton(page, 'Back');
  await setAirplaneMode(page, true);

  await tapButton(page, /^Monsoon Tapes/);
  await tapButton(page, /^Deliveries 0 of 1/);

  await expect(getVisibleText(page, 'IMF master')).toBeVisible();
});

test('a preview warns that an unsent edit is not included', async ({ studio, openDevice }) => {
  const { id: projectId } = await addProject(studio);
  const item = { projectId, nodeId: projectId, text: 'Picture lock', done: false, doneBy: null };
  await studio.writeDocument('checklistItems', { ...item, position: 0 });
  const page = await openDevice(studio.admin, `/post-report/${projectId}`);
  await tapButton(page, /^Checklists 0%/);
  await setAirplaneMode(page, true);
  await page.getByRole('checkbox', { name: 'Picture lock' }).click();
  await tapButton(page, 'Back');

  await tapButton(page, 'Export this report');
  await tapButton(page, 'Preview');

  await expect(
    getVisibleText(page, 'Your changes that haven’t synced yet are not in this report.'),
  ).toBeVisible();
});

test('the Post Report’s tasks, hours and storage open their screens', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, `/post-report/${project.id}`);

  for (const [figureName, heading] of [
    [/^Open tasks/, /tasks/i],
    [/^Hours/, /Team hours/i],
    [/^Storage/, /Data Centre/],
  ]) {
    await tapButton(page, figureName);
    await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
    await tapButton(page, 'Back');
  }
});
