import { addProject } from '../../dev/studio/addProject.js';
import { addDelivery, buildMatrixPayload } from '../support/deliveries.js';
import { setAirplaneMode } from '../support/devices.js';
import {
  fillField,
  getSheet,
  getVisibleText,
  openTab,
  pickDate,
  pickOption,
  tapButton,
} from './actions.js';
import { expect, test } from './fixtures.js';

const getTabPath = projectId => `/projects/${projectId}/Deliveries`;
const getDetailPath = ({ projectId, deliveryId }) =>
  `/projects/${projectId}/deliveries/${deliveryId}`;

function pollDocuments(studio, collection, filters = []) {
  return expect.poll(() => studio.listDocuments(collection, filters));
}

/** Counts every tap that reaches the page, and returns a function that reads the count. */
async function startTapCount(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  return () => page.evaluate(() => window.tapCount);
}

test('a delivery goes from the form to accepted, and is redelivered', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, getTabPath(project.id));

  await tapButton(page, 'Add deliveries');
  await tapButton(page, /^New delivery/);
  await fillField(page, 'Title', 'IMF master');
  await fillField(page, 'Link', 'review.example/imf');
  await tapButton(page, 'Add delivery');
  await expect(
    getVisibleText(page, 'Enter a link that starts with https:// or http://'),
  ).toBeVisible();
  await fillField(page, 'Link', 'https://review.example/imf');
  await tapButton(page, 'Add delivery');
  await tapButton(page, /^IMF master/);
  await tapButton(page, 'Mark as sent');
  await tapButton(page, 'Accepted');
  await tapButton(page, 'Mark as accepted');
  await tapButton(page, 'Redeliver');
  await tapButton(page, 'Start v2');

  await expect(getVisibleText(page, 'Earlier version')).toBeVisible();
  await pollDocuments(studio, 'deliveries', [['version', '==', 2]]).toMatchObject([
    { status: 'pending', recipient: project.client },
  ]);
});

test('a delivery leads to the deliveries of its project', async ({ studio, openDevice }) => {
  const { id: projectId } = await addProject(studio, { name: 'Kaveri Road' });
  await addDelivery(studio.admin, projectId, { deliveryId: 'master' });
  const page = await openDevice(studio.admin, `/projects/${projectId}/deliveries/master`);

  await tapButton(page, /^Kaveri Road/);

  await expect(getVisibleText(page, '0 of 1 accepted')).toBeVisible();
});

test('a delivery is edited and deleted', async ({ studio, openDevice }) => {
  const project = await addProject(studio);
  await addDelivery(studio.admin, project.id);
  const page = await openDevice(studio.admin, getTabPath(project.id));

  await tapButton(page, /^IMF master/);
  await tapButton(page, 'Delivery options');
  await tapButton(page, 'Edit delivery');
  await fillField(page, 'Title', 'Textless master');
  await tapButton(page, 'Save');
  await tapButton(page, 'Delivery options');
  await tapButton(page, 'Delete delivery');
  await tapButton(getSheet(page, 'Delete Textless master?'), 'Delete');

  await expect(getVisibleText(page, 'No deliveries yet')).toBeVisible();
  await pollDocuments(studio, 'deliveries').toEqual([]);
});

test('the 72 deliveries of a TVC take under 20 taps from its project screen', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio, { kind: 'TVC' });
  const { languages, durations, aspectRatios } = buildMatrixPayload(project.id);
  const page = await openDevice(studio.admin, `/projects/${project.id}`);
  await expect(page.getByRole('tab', { name: 'Deliveries' })).toBeVisible();
  const getTapCount = await startTapCount(page);

  await openTab(page, 'Deliveries');
  await tapButton(page, 'Add deliveries');
  await tapButton(page, /^Delivery matrix/);
  for (const name of [...languages, ...durations.map(seconds => `${seconds} s`), ...aspectRatios]) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await tapButton(page, 'Create 72 deliveries');

  await expect(getVisibleText(page, '0 of 72 accepted')).toBeVisible();
  await pollDocuments(studio, 'deliveries').toHaveLength(72);
  expect(await getTapCount()).toBeGreaterThan(13);
  expect(await getTapCount()).toBeLessThan(20);
});

test('all Tamil deliveries get a new due date after a confirmation', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio, { kind: 'TVC' });
  await studio.admin.applyMutation('createDeliveryMatrix', buildMatrixPayload(project.id));
  const page = await openDevice(studio.admin, getTabPath(project.id));

  await tapButton(page, 'Group and filter');
  await page.getByRole('checkbox', { name: 'Tamil', exact: true }).click();
  await tapButton(page, 'Show 12 deliveries');
  await tapButton(page, 'Select deliveries');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Change');
  await tapButton(page, 'Set due date');
  await pickDate(page, 'New due date', '2027-03-01');
  await tapButton(page, 'Continue');
  await tapButton(getSheet(page, 'Move 12 deliveries to 1 Mar 2027?'), 'Set due date');

  await pollDocuments(studio, 'deliveries', [['dueDate', '==', '2027-03-01']]).toMatchObject(
    Array(12).fill({ language: 'Tamil' }),
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the chosen notes of a rejection become tasks that link back', async ({
  studio,
  openDevice,
}) => {
  const editor = await studio.addMember({ displayName: 'Arun Rao' });
  const project = await addProject(studio, { team: [editor] });
  const key = await addDelivery(studio.admin, project.id, { status: 'sent' });
  const page = await openDevice(studio.admin, getDetailPath(key));

  await tapButton(page, 'Rejected');
  await fillField(page, 'Reason', 'Failed platform QC');
  await fillField(page, 'QC notes', '00:12:41:08 Audio drop-out\n31:02 - Tobacco warning missing');
  await tapButton(page, 'Mark as rejected');
  await tapButton(page, 'Make tasks');
  await page.getByRole('checkbox', { name: 'Tobacco warning missing' }).click();
  await pickOption(page, 'Assignee', 'Arun Rao');
  await tapButton(page, 'Create 1 task');
  await expect(getVisibleText(page, 'Task for Arun Rao · To do')).toBeVisible();

  const editorPage = await openDevice(editor, '/tasks');
  await getVisibleText(editorPage, '00:12:41:08 Audio drop-out').click();
  await tapButton(editorPage, /IMF master/);
  await expect(getVisibleText(editorPage, 'v1 rejected')).toBeVisible();
});

test('an assignee marks a delivery sent offline, and it syncs once', async ({
  studio,
  openDevice,
}) => {
  const editor = await studio.addMember();
  const project = await addProject(studio, { team: [editor] });
  const key = await addDelivery(studio.admin, project.id, { assigneeUid: editor.uid });
  const page = await openDevice(editor, getDetailPath(key));
  await expect(getVisibleText(page, 'v1 added')).toBeVisible();

  await setAirplaneMode(page, true);
  await tapButton(page, 'Mark as sent');
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await setAirplaneMode(page, false);

  await pollDocuments(studio, 'deliveries').toMatchObject([
    { sentAt: expect.any(Number), history: [{}, { status: 'sent', uid: editor.uid }] },
  ]);
});

test('a matrix takes a language that is not listed', async ({ studio, openDevice }) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, getTabPath(project.id));

  await tapButton(page, 'Add deliveries');
  await tapButton(page, /^Delivery matrix/);
  await tapButton(page.getByRole('group', { name: 'Languages' }), 'Other');
  await fillField(page, 'Language', 'Odia');
  await tapButton(page, 'Add');
  await tapButton(page, 'Create 1 delivery');

  await pollDocuments(studio, 'deliveries').toMatchObject([{ title: 'Odia', language: 'Odia' }]);
});

test('a delivery form that is opened without a project asks for one', async ({
  studio,
  openDevice,
}) => {
  const project = await addProject(studio);
  const page = await openDevice(studio.admin, '/deliveries/new');

  await pickOption(page, 'Project', project.name);
  await fillField(page, 'Title', 'Trailer');
  await tapButton(page, 'Add delivery');

  await pollDocuments(studio, 'deliveries').toMatchObject([
    { nodeId: project.id, recipient: project.client, dueDate: project.deliveryDate },
  ]);
});
