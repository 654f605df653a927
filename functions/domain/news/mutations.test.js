import { createNewsServer } from '../../../tests/support/memory/createNewsServer.js';

let server;
let admin;

const shortlistItem = (note = '') =>
  admin.applyMutation('createShortlistEntry', { newsId: 'local', note });
const updateEntry = fields =>
  admin.applyMutation('updateShortlistEntry', { newsId: 'local', fields });
const readEntry = () => server.queryDocuments('shortlists')[0];

beforeEach(async () => {
  ({ server, admin } = await createNewsServer());
});

test('creates an entry with status new and a copy of the brief', async () => {
  await shortlistItem('Call Ira');
  expect(readEntry()).toMatchObject({
    newsId: 'local',
    note: 'Call Ira',
    status: 'new',
    createdBy: admin.uid,
    brief: { filmTitle: 'Aakhri Local', stage: 'production' },
  });
});

test('refuses an item that is already shortlisted', async () => {
  await shortlistItem();
  await expect(shortlistItem()).rejects.toMatchObject({ code: 'already_shortlisted' });
});

test('refuses the digest as an item', () =>
  expect(
    admin.applyMutation('createShortlistEntry', { newsId: 'digest', note: '' }),
  ).rejects.toMatchObject({ code: 'not_found' }));

test('refuses a note of 1,001 characters', () =>
  expect(shortlistItem('x'.repeat(1001))).rejects.toMatchObject({ code: 'invalid' }));

test('keeps the note when the status changes', async () => {
  await shortlistItem('Call Ira');
  await updateEntry({ status: 'contacted' });
  expect(readEntry()).toMatchObject({ note: 'Call Ira', status: 'contacted' });
});

test('starts again as new when a removed item is shortlisted', async () => {
  await shortlistItem('Call Ira');
  await updateEntry({ status: 'dropped' });
  await admin.applyMutation('deleteShortlistEntry', { newsId: 'local' });
  await shortlistItem();
  expect(readEntry()).toMatchObject({ note: '', status: 'new' });
});
