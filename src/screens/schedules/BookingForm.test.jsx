import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam';

const Picker = jest.fn(() => null);
let team;

beforeEach(async () => {
  team = await createMemoryTeam();
});

function renderSchedules() {
  renderApp(team.server, team.coordinator, {
    path: 'schedules?date=2099-03-02',
    services: { datePicker: { Picker, isDialog: true } },
  });
}

test.each([
  ['keeps the length', 14, '16:00'],
  ['leaves the end time if it would pass midnight', 23, '12:00'],
])('moving the start time %s', async (description, startHour, expectedEndTime) => {
  renderSchedules();
  await pressButton('New booking');

  await pressButton('Start time: 10:00');
  await act(async () => Picker.mock.lastCall[0].onChange(new Date(2099, 2, 2, startHour)));

  expect(screen.getByRole('button', { name: `Start time: ${startHour}:00` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `End time: ${expectedEndTime}` })).toBeOnTheScreen();
});

test('the form starts with the only active project', async () => {
  await team.archiveProject('series');
  renderSchedules();
  await screen.findByText('Nothing booked');

  await pressButton('New booking');

  expect(await screen.findByRole('button', { name: 'Project: Kaveri Road' })).toBeOnTheScreen();
});

test('a session links to the project’s team if a member is not on it', async () => {
  renderSchedules();
  await pressButton('New booking');
  await pressButton('Project: Choose');
  await pressControl('radio', /Kaveri Road/);

  await pressButton('Someone missing? Add them to the team');

  expect(await screen.findByRole('heading', { name: /^Team/ })).toBeOnTheScreen();
});
