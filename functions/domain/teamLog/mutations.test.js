import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { createReader } from '../createReader.js';
import { runMutation } from '../runMutation.js';

const AUTHOR = { uid: 'arun', role: 'member', sections: ['team_log'], projectIds: [] };
const KEY = { projectId: 'none', entryId: 'entry' };
const NEW_ENTRY = { ...KEY, text: 'Ep 5 is locked', date: '2027-03-02' };

/** Runs at 00:10 IST on 2 March, when the UTC date is still 1 March. */
async function runLogMutation(name, payload, member = AUTHOR) {
  const server = createMemoryServer();
  await server.writeDocument('logEntries', { id: KEY.entryId, authorUid: AUTHOR.uid });
  const time = { occurredAt: Date.parse('2027-03-02T00:10+05:30'), utcOffsetMinutes: 330 };
  return runMutation({ name, payload, ...time }, { member, reader: createReader(server) });
}

test('creates an entry for the phone’s date as the caller', async () => {
  const { changes } = await runLogMutation('createLogEntry', NEW_ENTRY);

  expect(changes).toMatchObject([{ fields: { authorUid: 'arun', date: '2027-03-02' } }]);
});

test.each([
  ['a future date', { date: '2027-03-03' }, 'date'],
  ['blank text', { text: '  ' }, 'text'],
  ['2,001 characters', { text: 'a'.repeat(2001) }, 'text'],
])('refuses %s', async (description, overrides, field) => {
  await expect(
    runLogMutation('createLogEntry', { ...NEW_ENTRY, ...overrides }),
  ).rejects.toMatchObject({ details: { field } });
});

test('refuses a member without the section', async () => {
  await expect(
    runLogMutation('createLogEntry', NEW_ENTRY, { ...AUTHOR, sections: [] }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

describe.each([
  ['updateLogEntry', { ...KEY, fields: { text: 'Edited' } }, 'update'],
  ['deleteLogEntry', KEY, 'delete'],
])('%s', (name, payload, type) => {
  test('accepts the author', async () => {
    expect((await runLogMutation(name, payload)).changes).toMatchObject([{ type }]);
  });

  test('refuses an admin who is not the author', async () => {
    await expect(
      runLogMutation(name, payload, { uid: 'meera', role: 'admin' }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
