import { screen, waitFor } from '@testing-library/react-native';
import { buildCreate, isLiveDocument } from '@postreel/functions/domain/changes';
import { buildDataAssetPayload } from '../../../dev/studio/addDataAsset';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryPhone } from '../../../tests/support/memory/createMemoryPhone';
import { ORG_ID } from '../../../tests/support/memory/createMemoryServer';
import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam';
import fixture from '../../../tests/sync/storedFormat/version1.json';
import { getAreaPrefix } from '../../store/storageKeys';

const REFUSED_ENTRY = Object.values(fixture.storedValues)
  .map(text => JSON.parse(text))
  .find(({ status }) => status === 'refused');
const ASSET_KEY = { projectId: 'film', assetId: 'drive' };
const HOURS_KEY = { projectId: 'film', entryId: 'hours' };
const VENDOR = { vendorName: 'Prism Labs', vendorPhone: '', docketNumber: 'D-7' };

let team;

beforeEach(async () => {
  team = await createMemoryTeam();
  const { coordinator } = team;
  await coordinator.applyMutation(
    'createDataAsset',
    buildDataAssetPayload({ id: 'film' }, ASSET_KEY),
  );
  await coordinator.applyMutation('createHours', {
    ...HOURS_KEY,
    uid: coordinator.uid,
    date: '2026-03-01',
    minutes: 60,
    note: '',
  });
});

/** Launches the coordinator's phone with one refused entry, and opens "Not saved". */
async function showRefusedEntry({ name, payload, changes = [] }) {
  const { server, coordinator } = team;
  const phone = createMemoryPhone(server, coordinator);
  const key = getAreaPrefix({ uid: coordinator.uid, orgId: ORG_ID }, 'outbox') + REFUSED_ENTRY.id;
  phone.storage.values.set(key, JSON.stringify({ ...REFUSED_ENTRY, name, payload, changes }));
  renderApp(server, coordinator, { path: 'data-centre', phone });
  await screen.findByText('HDD-014');
  await pressButton('View');
  return { isStored: () => phone.storage.values.has(key) };
}

async function saveRefusedEntry({ submitLabel, ...entry }) {
  const { isStored } = await showRefusedEntry(entry);
  await pressButton('Edit');
  await pressButton(submitLabel);
  await waitFor(() => expect(isStored()).toBe(false));
}

test('a refused log entry whose project is unavailable asks for another', async () => {
  const payload = { projectId: 'lost', entryId: 'entry', text: 'Reel 4', date: '2026-03-01' };
  await showRefusedEntry({ name: 'createLogEntry', payload });
  await pressButton('Edit');

  await pressButton('Save entry');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});

test('a refused creation of a record that exists has no Edit', async () => {
  await showRefusedEntry({
    name: 'createDataAsset',
    payload: buildDataAssetPayload({ id: 'film' }, ASSET_KEY),
    changes: [buildCreate('dataAssets', { id: 'drive', projectId: 'film' })],
  });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test.each([
  {
    name: 'createLogEntry',
    payload: { projectId: 'film', entryId: 'entry', text: 'Reel 4 locked', date: '2026-03-01' },
    submitLabel: 'Save entry',
    collection: 'logEntries',
    expectedFields: { id: 'entry', projectId: 'film', text: 'Reel 4 locked', date: '2026-03-01' },
  },
  {
    name: 'createResource',
    payload: { resourceId: 'room', name: 'Suite 2', description: 'Avid' },
    submitLabel: 'Save room',
    collection: 'resources',
    expectedFields: { id: 'room', name: 'Suite 2', description: 'Avid' },
  },
  {
    name: 'createSupportTicket',
    payload: { ticketId: 'ticket', subject: 'Export', body: 'It fails.', screenshotKey: null },
    submitLabel: 'Send request',
    collection: 'supportTickets',
    expectedFields: { id: 'ticket', subject: 'Export', body: 'It fails.' },
  },
  {
    name: 'updateDataAsset',
    payload: { ...ASSET_KEY, fields: { label: 'HDD-015' } },
    submitLabel: 'Save',
    collection: 'dataAssets',
    expectedFields: { id: 'drive', label: 'HDD-015' },
  },
  {
    name: 'checkOutDataAsset',
    payload: {
      ...ASSET_KEY,
      custodyId: 'custody',
      fields: { holderType: 'vendor', ...VENDOR, dueBackDate: '2099-01-01' },
    },
    submitLabel: 'Check out',
    collection: 'dataAssets',
    expectedFields: { custody: { ...VENDOR, dueBackDate: '2099-01-01' } },
  },
  {
    name: 'updateHours',
    payload: { ...HOURS_KEY, fields: { minutes: 90 } },
    submitLabel: 'Save',
    collection: 'workHours',
    expectedFields: { id: 'hours', minutes: 90 },
  },
  {
    name: 'moveHours',
    payload: { ...HOURS_KEY, fields: {}, target: { projectId: 'series', entryId: 'moved' } },
    submitLabel: 'Save',
    collection: 'workHours',
    expectedFields: { projectId: 'series', minutes: 60 },
  },
])('Edit replaces a refused $name', async ({ collection, expectedFields, ...entry }) => {
  await saveRefusedEntry(entry);

  await waitFor(() =>
    expect(team.server.queryDocuments(collection).filter(isLiveDocument)).toMatchObject([
      expectedFields,
    ]),
  );
});
