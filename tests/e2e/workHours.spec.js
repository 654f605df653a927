import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { getStartOfDate, HOUR_MS } from '../../functions/domain/dates.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, pickOption, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

/** A member of the project Kaveri Road who has logged `minutes` today. */
async function addMemberWithEntry(studio, minutes = 60) {
  const member = await studio.addMember({ displayName: 'Arun Rao' });
  const { id: projectId } = await addProject(studio, { name: 'Kaveri Road', team: [member] });
  const logMinutes = fields =>
    member.applyMutation('createHours', {
      projectId,
      uid: member.uid,
      date: getRelativeDate(),
      note: 'Trims',
      ...fields,
    });
  const startTimer = overrides =>
    member.applyMutation('startTimer', { projectId, entryId: 'timer', note: 'Grade' }, overrides);
  await logMinutes({ entryId: 'entry', minutes });
  return { member, projectId, logMinutes, startTimer };
}

async function saveTime(page, text) {
  await fillField(page, 'Time', text);
  await tapButton(page, 'Save');
}

test('acceptance 8: a second timer is refused while one is running', async ({
  studio,
  openDevice,
}) => {
  const { member, startTimer } = await addMemberWithEntry(studio);
  await startTimer();
  const page = await openDevice(member, '/hours');
  await expect(page.getByRole('button', { name: 'Stop timer' })).toBeVisible();

  await tapButton(page, 'Start a timer for Trims');

  await expect(page.getByText('A timer is already running.')).toBeVisible();
  expect(await studio.listDocuments('workHours', [['running', '==', true]])).toHaveLength(1);
});

test('acceptance 8: 1500 manual minutes show a validation error', async ({
  studio,
  openDevice,
}) => {
  const { member } = await addMemberWithEntry(studio);
  const page = await openDevice(member, '/hours');
  await tapButton(page, 'Log hours');

  await saveTime(page, '1500');

  await expect(page.getByText('Enter between 1 minute and 24 hours')).toBeVisible();
});

test('a member logs hours, moves them to another project and deletes them', async ({
  studio,
  openDevice,
}) => {
  const { member } = await addMemberWithEntry(studio);
  await addProject(studio, { name: 'Chai Masti', team: [member] });
  const page = await openDevice(member, '/hours');
  await expect(getVisibleText(page, 'Trims')).toBeVisible();

  await tapButton(page, 'Log hours');
  await saveTime(page, '1h 30m');
  await expect(getVisibleText(page, '2 h 30 min').first()).toBeVisible();

  await tapButton(page, /Kaveri Road.*1 h 30 min/);
  await pickOption(page, 'Project', 'Chai Masti');
  await saveTime(page, '0:45');

  await tapButton(page, /Chai Masti.*45 min/);
  await tapButton(page, 'Delete entry');
  await tapButton(getSheet(page, 'Delete this entry?'), 'Delete');

  await expect(page.getByRole('heading', { name: 'Work Hours' })).toBeVisible();
  await expect.poll(() => studio.listDocuments('workHours')).toMatchObject([{ id: 'entry' }]);
});

test('a timer started offline survives a restart and stops on another device', async ({
  studio,
  openDevice,
}) => {
  const { member } = await addMemberWithEntry(studio);
  const page = await openDevice(member, '/hours');
  await expect(getVisibleText(page, 'Trims')).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Start timer');
  await fillField(page, 'Note', 'Conform');
  await tapButton(page, 'Start');
  await expect(getVisibleText(page, 'Kaveri Road · Conform')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Kaveri Road · Conform')).toBeVisible();
  await setAirplaneMode(page, false);
  await tapButton(await openDevice(member), 'Stop timer');

  await expect(getVisibleText(page, 'No timer running')).toBeVisible();
});

test('minutes over the cap of a stop queued offline are reported and can be corrected', async ({
  studio,
  openDevice,
}) => {
  const { member, logMinutes, startTimer } = await addMemberWithEntry(studio, 1);
  await startTimer({ occurredAt: getStartOfDate(getRelativeDate(), 330) - 2 * HOUR_MS });
  const page = await openDevice(member, '/hours');
  await expect(page.getByRole('button', { name: 'Stop timer' })).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Stop timer');
  await logMinutes({ entryId: 'late', date: getRelativeDate(-1), minutes: 1400 });

  await setAirplaneMode(page, false);

  await expect(
    page.getByText(/^1 h 20 min of the timer on .* wasn’t logged/).filter({ visible: true }),
  ).toBeVisible();
  await tapButton(page, 'Review');
  await saveTime(page, '30');
  await expect
    .poll(() => studio.readDocument('workHours', 'timer'))
    .toMatchObject({ minutes: 30, needsReview: false });
});

test('a coordinator corrects a member’s hours, and the member sees who did', async ({
  studio,
  openDevice,
}) => {
  const { member, projectId } = await addMemberWithEntry(studio, 600);
  const access = { role: 'coordinator', projectIds: [projectId] };
  const coordinator = await studio.addMember({ displayName: 'Kabir Shah', ...access });
  const page = await openDevice(coordinator, '/hours');
  await tapButton(page, 'Team hours');
  await tapButton(page, /Arun Rao.*10 h/);

  await tapButton(page, /Trims/);
  await saveTime(page, '8h');

  const memberPage = await openDevice(member, '/hours');
  await expect(
    memberPage.getByRole('button', { name: /Corrected by Kabir Shah.*8 h/ }),
  ).toBeVisible();
});
