import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import {
  addResource,
  buildBookingPayload,
  buildInterval,
} from '../../dev/studio/scheduleBuilders.js';
import { addDays, getWeekStart } from '../../functions/domain/dates.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, pickDate, pickOption, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

// The Monday of next week, on which the form starts at 10:00 whatever the current time.
const DATE = addDays(getWeekStart(getRelativeDate()), 7);
const PATH = `/schedules?date=${DATE}`;

async function addSuite(studio) {
  const project = await addProject(studio, { name: 'Kaveri Road' });
  const resourceId = await addResource(studio.admin, 'Suite 2');
  const bookSuite = (startHour, endHour) => {
    const intervals = [buildInterval(DATE, startHour, endHour)];
    const payload = buildBookingPayload({ projectId: project.id, resourceId, intervals });
    return studio.admin.applyMutation('createBooking', payload);
  };
  return { bookSuite };
}

async function fillBooking(page, startTime, endTime) {
  await tapButton(page, 'New booking');
  await pickOption(page, 'Project', 'Kaveri Road');
  await pickOption(page, 'Room', 'Suite 2');
  await pickDate(page, 'Start time', startTime);
  await pickDate(page, 'End time', endTime);
}

const getBookingRow = (page, startTime, endTime) =>
  page.getByRole('button', { name: new RegExp(`^${startTime} ${endTime} Suite 2`) });

const countBookings = async studio => (await studio.listDocuments('bookings')).length;

test('acceptance 9: 11:00–13:00 over 10:00–12:00 is refused, with the next free slot one tap away', async ({
  studio,
  openDevice,
}) => {
  await (await addSuite(studio)).bookSuite(10, 12);
  const page = await openDevice(studio.admin, PATH);
  await fillBooking(page, '11:00', '13:00');

  await tapButton(page, 'Book');

  const sheet = getSheet(page, 'Resource already booked');
  await expect(sheet).toContainText('10:00 – 12:00');
  await tapButton(sheet, 'Book the next free slot');
  await expect(getBookingRow(page, '12:00', '14:00')).toBeVisible();
  await expect.poll(() => countBookings(studio)).toBe(2);
});

test('an offline booking that loses its slot reopens with what was entered', async ({
  studio,
  openDevice,
}) => {
  const { bookSuite } = await addSuite(studio);
  const page = await openDevice(studio.admin, PATH);
  await fillBooking(page, '11:00', '13:00');
  await fillField(page, 'Title', 'Client review');
  await setAirplaneMode(page, true);
  await tapButton(page, 'Book');
  await expect(getBookingRow(page, '11:00', '13:00')).toContainText('Unconfirmed');

  await bookSuite(10, 12);
  await setAirplaneMode(page, false);
  await expect(getVisibleText(page, '1 change not saved.')).toBeVisible();
  await tapButton(page, 'View');
  await expect(getVisibleText(page, 'Resource already booked')).toBeVisible();
  await tapButton(page, 'Edit');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Client review');
  await expect(page.getByRole('button', { name: 'Start time: 11:00' })).toBeVisible();
  await pickDate(page, 'Start time', '12:00');
  await tapButton(page, 'Book');
  await expect.poll(() => countBookings(studio)).toBe(2);
  await expect(getVisibleText(page, 'Resource already booked')).toBeHidden();
});

test('a repeated booking is made, one occurrence moved and the later ones cancelled', async ({
  studio,
  openDevice,
}) => {
  await addSuite(studio);
  const page = await openDevice(studio.admin, PATH);
  await fillBooking(page, '09:00', '11:00');
  for (const name of ['Mon', 'Wed', 'Fri']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pickDate(page, 'Repeat until', addDays(DATE, 6));
  await tapButton(page, 'Book');
  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await expect(getBookingRow(page, '09:00', '11:00')).toHaveCount(3);

  await getBookingRow(page, '09:00', '11:00').first().click();
  await tapButton(page, 'Move or edit');
  await pickDate(page, 'Start date', addDays(DATE, 3));
  await pickDate(page, 'End time', '12:00');
  await tapButton(page, 'Save booking');
  await expect(getVisibleText(page, '3 h')).toBeVisible();
  await tapButton(page, 'Cancel booking');
  await tapButton(page, 'Cancel this and later ones');

  await expect
    .poll(() => studio.listDocuments('bookings'))
    .toMatchObject([buildInterval(addDays(DATE, 2), 9, 11)]);
});

test('a new room’s lane opens the form on its free time', async ({ studio, openDevice }) => {
  const page = await openDevice(studio.admin, PATH);
  await page.getByRole('radio', { name: 'Lanes' }).click();
  await tapButton(page, 'Add rooms');
  await tapButton(page, 'New room');
  await fillField(page, 'Name', 'Mix Room');
  await tapButton(page, 'Save room');
  await expect(getSheet(page, 'New room')).toBeHidden();
  await tapButton(page, 'Back');

  await tapButton(page, 'Mix Room, Free all day');
  await tapButton(page, /^Free 08:00 – 20:00/);

  await expect(page.getByRole('button', { name: 'Room: Mix Room' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start time: 08:00' })).toBeVisible();
});

test('the calendar follows the week buttons and a jump to a distant date', async ({
  studio,
  openDevice,
}) => {
  const page = await openDevice(studio.admin, '/schedules?date=2027-03-03');
  const getDay = (scope, name) => scope.getByRole('radio', { name: new RegExp(`^${name}`) });

  await tapButton(page, 'Next week');
  await expect(getDay(page, 'Wednesday 10 March')).toBeChecked();
  await expect(getDay(page, 'Monday 8 March')).toBeInViewport();

  await tapButton(page, /go to a date/);
  const sheet = getSheet(page, 'Go to a date');
  for (const monthName of ['April', 'May', 'June']) {
    await tapButton(sheet, 'Next month');
    await expect(sheet).toContainText(monthName);
  }
  await getDay(sheet, 'Sunday 20 June').click();
  await expect(sheet).toBeHidden();

  await expect(getDay(page, 'Sunday 20 June')).toBeChecked();
  await expect(getDay(page, 'Monday 14 June')).toBeInViewport();
});
