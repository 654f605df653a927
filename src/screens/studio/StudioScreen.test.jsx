import { fireEvent, screen } from '@testing-library/react-native';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { addResource, buildBookingPayload } from '../../../dev/studio/scheduleBuilders';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';
import { getLocalDate } from '../../store/clock/clockSlice';
import { getLocalInstant } from '../../store/schedules/localTime';

let server;
let admin;

async function addBooking(interval, overrides) {
  const project = buildProjectPayload({ name: 'Kaveri Road' });
  await admin.applyMutation('createProject', project);
  const fields = { projectId: project.projectId, resourceId: await addResource(admin) };
  const payload = buildBookingPayload({ ...fields, intervals: [interval], ...overrides });
  await admin.applyMutation('createBooking', payload);
}

const OVERNIGHT_INTERVAL = {
  start: getLocalInstant('2027-03-07', '22:00'),
  end: getLocalInstant('2027-03-08', '04:00'),
};

beforeEach(async () => {
  server = createMemoryServer();
  admin = await server.addMember({ role: 'admin' });
});

test('shows a tile only for each permitted section', async () => {
  renderApp(server, await server.addMember({ sections: ['team_log'] }), { path: 'studio' });

  expect(await screen.findByRole('button', { name: /^Team Log/ })).toBeOnTheScreen();
  expect(
    screen.queryByText(/^(Schedules|Work Hours|Data Centre|Post Report|Reports|News)$/),
  ).toBeNull();
});

test('explains the empty tab to a member with no section', async () => {
  renderApp(server, await server.addMember({ sections: [] }), { path: 'studio' });

  expect(await screen.findByText('No sections yet')).toBeOnTheScreen();
});

test('counts today’s log entries on a tile that opens the log', async () => {
  const entry = { authorUid: admin.uid, date: getLocalDate(Date.now()), text: 'Ep 5 is locked' };
  await server.writeDocument('logEntries', entry);
  renderApp(server, admin, { path: 'studio' });

  fireEvent.press(await screen.findByRole('button', { name: 'Team Log, 1 entry today' }));

  expect(await screen.findByText('Ep 5 is locked')).toBeOnTheScreen();
});

test.each([
  ['2027-03-07', 'Until Mon 04:00'],
  ['2027-03-08', 'From Sun 22:00'],
])('shows a booking from 22:00 to 04:00 on %s', async (date, expectedText) => {
  await addBooking(OVERNIGHT_INTERVAL);

  renderApp(server, admin, { path: `schedules?date=${date}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a hidden project’s booking only as busy', async () => {
  await addBooking(OVERNIGHT_INTERVAL, { title: 'Secret cut' });

  renderApp(server, await server.addMember(), { path: 'schedules?date=2027-03-07' });

  expect(await screen.findByText(/^Busy/)).toBeOnTheScreen();
  expect(screen.queryByText(/Kaveri Road|Secret cut/)).toBeNull();
});

test('lists the member’s own booking first on Home', async () => {
  const getInterval = time => {
    const start = getLocalInstant(getLocalDate(Date.now()), time);
    return { start, end: start + 60000 };
  };
  await addBooking(getInterval('09:00'), { title: 'Earlier session' });
  await addBooking(getInterval('15:00'), { title: 'Own session', uid: admin.uid });

  renderApp(server, admin);

  const [firstRow] = await screen.findAllByText(/(Own|Earlier) session/);
  expect(firstRow).toHaveTextContent(/Own session/);
});
