import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam.js';
import { createReader } from '../createReader.js';
import { buildMemberTimerStop } from './buildTimerStop.js';

const TIMER_KEY = { projectId: 'film', entryId: 'timer' };
let team;

function setIndiaTime(dateTime) {
  vi.setSystemTime(`${dateTime}+05:30`);
}

function startTimer(dateTime, entryId = TIMER_KEY.entryId) {
  setIndiaTime(dateTime);
  return team.member.applyMutation('startTimer', { ...TIMER_KEY, entryId, note: 'Reel 4' });
}

function stopTimer(dateTime, user = team.member) {
  setIndiaTime(dateTime);
  return user.applyMutation('stopTimer', TIMER_KEY);
}

function logMinutes(minutes) {
  const entry = {
    projectId: 'series',
    entryId: 'manual',
    uid: team.member.uid,
    date: '2027-01-11',
  };
  return team.member.applyMutation('createHours', { ...entry, minutes, note: '' });
}

function listTimerEntries() {
  return team.server.queryDocuments('workHours', [['projectId', '==', 'film']]);
}

beforeEach(async () => {
  team = await createMemoryTeam();
});

afterEach(() => {
  vi.useRealTimers();
});

test('stopping stores the elapsed minutes', async () => {
  await startTimer('2027-01-11T10:00:00');
  await stopTimer('2027-01-11T12:14:08');

  expect(listTimerEntries()).toMatchObject([
    { date: '2027-01-11', minutes: 134, running: false, needsReview: false },
  ]);
});

test('refuses a second timer while one is running', async () => {
  await startTimer('2027-01-11T10:00');

  await expect(startTimer('2027-01-11T10:05', 'second')).rejects.toMatchObject({
    code: 'timer_running',
  });
});

test('a timer from 21:00 to 03:00 stores 180 minutes on each day', async () => {
  await startTimer('2027-01-11T21:00');
  await stopTimer('2027-01-12T03:00');

  expect(listTimerEntries()).toMatchObject([
    { date: '2027-01-11', minutes: 180, note: 'Reel 4' },
    { date: '2027-01-12', minutes: 180, note: 'Reel 4' },
  ]);
});

test('a timer that stops at midnight adds no entry to the next day', async () => {
  await startTimer('2027-01-11T23:00');
  await stopTimer('2027-01-12T00:00');

  expect(listTimerEntries()).toMatchObject([{ date: '2027-01-11', minutes: 60 }]);
});

test('a stop before the start, from a slower clock, stores 1 minute', async () => {
  await startTimer('2027-01-11T10:00');
  await stopTimer('2027-01-11T09:58');

  expect(listTimerEntries()).toMatchObject([{ minutes: 1, running: false }]);
});

test('a timer of 50 hours stops, keeps each day within 1,440 minutes and asks for a review', async () => {
  await startTimer('2027-01-11T10:00');
  await stopTimer('2027-01-13T12:00');

  expect(listTimerEntries()).toMatchObject(
    [840, 1440, 720].map(minutes => ({ minutes, running: false, needsReview: true })),
  );
});

test('a timer forgotten for a year creates 7 entries and reports the other minutes as excess', async () => {
  await startTimer('2027-01-11T00:00');
  await stopTimer('2028-01-11T00:00');

  expect(listTimerEntries().map(entry => entry.excessMinutes)).toEqual([
    0,
    0,
    0,
    0,
    0,
    0,
    358 * 1440,
  ]);
});

test.each([
  [1400, { minutes: 40, excessMinutes: 80 }],
  [1440, { minutes: 0, excessMinutes: 120 }],
])(
  'a timer stops on a day that holds %i minutes and reports the excess',
  async (minutes, expected) => {
    await startTimer('2027-01-11T10:00');
    await logMinutes(minutes);
    await stopTimer('2027-01-11T12:00');

    expect(listTimerEntries()).toMatchObject([{ ...expected, running: false, needsReview: true }]);
  },
);

test('correcting an entry completes its review, even in an archived project', async () => {
  await startTimer('2027-01-11T01:00');
  await team.archiveProject('film');
  await stopTimer('2027-01-11T23:00');

  await team.member.applyMutation('updateHours', { ...TIMER_KEY, fields: { minutes: 480 } });

  expect(listTimerEntries()).toMatchObject([{ minutes: 480, needsReview: false }]);
});

test('the owner stops a timer after losing its project and the section', async () => {
  await startTimer('2027-01-11T10:00');
  await team.server.writeDocument('members', { id: team.member.uid, projectIds: [], sections: [] });
  await stopTimer('2027-01-11T11:00');

  expect(listTimerEntries()).toMatchObject([{ minutes: 60, running: false }]);
});

test('a second stop succeeds and changes nothing', async () => {
  await startTimer('2027-01-11T10:00');
  await stopTimer('2027-01-11T11:00', team.coordinator);
  await stopTimer('2027-01-11T15:00');

  expect(listTimerEntries()).toMatchObject([{ minutes: 60, revision: 2 }]);
});

test('buildMemberTimerStop stops only the timer of the given uid', async () => {
  await startTimer('2027-01-11T10:00');
  const context = {
    reader: createReader(team.server),
    occurredAt: Date.parse('2027-01-11T10:30+05:30'),
    utcOffsetMinutes: 330,
  };

  expect(await buildMemberTimerStop(context, team.coordinator.uid)).toEqual([]);
  expect(await buildMemberTimerStop(context, team.member.uid)).toMatchObject([
    { id: 'timer', fields: { minutes: 30, running: false } },
  ]);
});
