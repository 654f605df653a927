import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam.js';

const ENTRY_KEY = { projectId: 'film', entryId: 'entry' };
const TARGET = { projectId: 'series', entryId: 'moved' };
let team;

function createHours(overrides) {
  const fields = { uid: team.member.uid, date: '2026-01-12', minutes: 1400, note: 'Reel 4' };
  return team.member.applyMutation('createHours', { ...ENTRY_KEY, ...fields, ...overrides });
}

function updateHours(fields, user = team.member) {
  return user.applyMutation('updateHours', { ...ENTRY_KEY, fields });
}

function moveHours() {
  return team.member.applyMutation('moveHours', { ...ENTRY_KEY, fields: {}, target: TARGET });
}

beforeEach(async () => {
  team = await createMemoryTeam();
  await createHours();
});

test('accepts minutes that fill the day exactly', async () => {
  await createHours({ ...TARGET, minutes: 40 });

  expect(team.server.queryDocuments('workHours')).toHaveLength(2);
});

test('refuses minutes over the day’s cap, across projects, and states the remainder', async () => {
  await expect(createHours({ ...TARGET, minutes: 41 })).rejects.toMatchObject({
    code: 'day_cap',
    message: 'A day holds 24 h at most. 12 Jan 2026 has room for 40 min.',
    details: { field: 'minutes' },
  });
});

test('an edited entry does not count against its own cap', async () => {
  await updateHours({ minutes: 1440 });

  expect(team.server.readDocument('workHours', 'entry').minutes).toBe(1440);
});

test('refuses to move an entry to a date without room for it', async () => {
  await createHours({ entryId: 'other', date: '2026-01-13', minutes: 60 });

  await expect(updateHours({ date: '2026-01-13' })).rejects.toMatchObject({ code: 'day_cap' });
});

test('a deleted entry frees its minutes', async () => {
  await team.member.applyMutation('deleteHours', ENTRY_KEY);
  await createHours({ entryId: 'other', minutes: 1440 });

  expect(team.server.readDocument('workHours', 'other').minutes).toBe(1440);
});

test('refuses a future date', async () => {
  await expect(updateHours({ date: '2099-01-01' })).rejects.toMatchObject({
    details: { field: 'date' },
  });
});

test('refuses an edit in an archived project', async () => {
  await team.archiveProject('film');

  await expect(updateHours({ minutes: 60 })).rejects.toMatchObject({ code: 'project_archived' });
});

test('moving replaces the entry with an equal one in the other project', async () => {
  await moveHours();

  expect(team.server.queryDocuments('workHours')).toMatchObject([
    { id: 'entry', deletedAt: expect.any(Number) },
    { id: 'moved', projectId: 'series', uid: team.member.uid, minutes: 1400, note: 'Reel 4' },
  ]);
});

test('refuses a move to a project that the member lacks', async () => {
  await team.server.writeDocument('members', { id: team.member.uid, projectIds: ['film'] });

  await expect(moveHours()).rejects.toMatchObject({ code: 'forbidden' });
});

test('logs a coordinator’s correction with the old and new minutes', async () => {
  await updateHours({ minutes: 480 }, team.coordinator);

  expect(team.server.queryDocuments('activity').at(-1)).toMatchObject({
    section: 'work_hours',
    actorUid: team.coordinator.uid,
    summary: `changed 23 h 20 min on 12 Jan 2026 to 8 h on 12 Jan 2026 for <@${team.member.uid}>`,
    details: { uid: team.member.uid, oldMinutes: 1400, newMinutes: 480 },
  });
});
