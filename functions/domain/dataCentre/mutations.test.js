import { createMemoryTeam } from '../../../tests/support/memory/createMemoryTeam.js';
import { isAssetOverdue, MAX_CUSTODY_EVENT_COUNT } from './custody.js';
import { listStorageTotalsBy } from './totals.js';

const ASSET_KEY = { projectId: 'film', assetId: 'drive' };
const VENDOR = {
  holderType: 'vendor',
  vendorName: 'Swara Dubbing',
  vendorPhone: '+91 98765 43210',
  docketNumber: 'DK-1',
};
let team;

function createAsset(overrides) {
  const fields = { label: 'HDD-014', sizeGb: 4000, location: 'Vault', status: 'active' };
  return team.member.applyMutation('createDataAsset', { ...ASSET_KEY, ...fields, ...overrides });
}

function updateAsset(fields) {
  return team.member.applyMutation('updateDataAsset', { ...ASSET_KEY, fields });
}

function checkOut(custodyId, overrides) {
  const fields = { ...VENDOR, dueBackDate: '2099-01-01', ...overrides };
  return team.member.applyMutation('checkOutDataAsset', { ...ASSET_KEY, custodyId, fields });
}

function checkIn(custodyId) {
  return team.member.applyMutation('checkInDataAsset', {
    ...ASSET_KEY,
    custodyId,
    location: 'Suite 2',
  });
}

function readAsset() {
  return team.server.readDocument('dataAssets', ASSET_KEY.assetId);
}

beforeEach(async () => {
  team = await createMemoryTeam();
  await createAsset();
});

describe('labels', () => {
  test('refuses a label that differs only in case and spaces', () =>
    expect(createAsset({ assetId: 'other', label: ' hdd-014 ' })).rejects.toMatchObject({
      code: 'duplicate_label',
      details: { field: 'label' },
    }));

  test('accepts the same label in another project', async () => {
    await createAsset({ assetId: 'other', projectId: 'series' });

    expect(team.server.queryDocuments('dataAssets')).toHaveLength(2);
  });

  test('refuses a rename to another drive’s label', async () => {
    await createAsset({ assetId: 'other', label: 'HDD-015' });

    await expect(updateAsset({ label: 'HDD-015' })).rejects.toMatchObject({
      code: 'duplicate_label',
    });
  });

  test('a renamed drive frees its label', async () => {
    await updateAsset({ label: 'HDD-020' });
    await createAsset({ assetId: 'other' });

    expect(team.server.readDocument('dataAssets', 'other').label).toBe('HDD-014');
  });
});

describe('custody', () => {
  test('refuses a second check-out', async () => {
    await checkOut('first');

    await expect(checkOut('second')).rejects.toMatchObject({ code: 'checked_out' });
  });

  test('a check-in ends custody, sets the location and keeps both moves', async () => {
    await checkOut('first');
    await checkIn('first');

    expect(readAsset()).toMatchObject({
      custody: null,
      location: 'Suite 2',
      custodyHistory: [
        { type: 'checked_out', vendorName: 'Swara Dubbing', docketNumber: 'DK-1' },
        { type: 'checked_in', location: 'Suite 2', uid: team.member.uid },
      ],
    });
  });

  test('a late check-in does not end a later check-out', async () => {
    await checkOut('first');
    await checkIn('first');
    await checkOut('second');

    await expect(checkIn('first')).rejects.toMatchObject({ code: 'not_checked_out' });
  });

  test('a check-out to a member stores no vendor details', async () => {
    await checkOut('first', { holderType: 'member', holderUid: team.coordinator.uid });

    expect(readAsset().custody).toMatchObject({ holderUid: team.coordinator.uid, vendorName: '' });
  });

  test.each([
    ['dueBackDate', '2020-01-01'],
    ['vendorName', ' '],
    ['vendorPhone', 'call me'],
  ])('refuses %s "%s"', (field, value) =>
    expect(checkOut('first', { [field]: value })).rejects.toMatchObject({
      details: { field: expect.stringContaining(field) },
    }),
  );

  test('marking a drive lost ends custody and records who had it', async () => {
    await checkOut('first');
    await updateAsset({ status: 'lost' });

    expect(readAsset()).toMatchObject({
      custody: null,
      custodyHistory: [{ type: 'checked_out' }, { type: 'lost', vendorName: 'Swara Dubbing' }],
    });
  });

  test('refuses to check out a lost drive', async () => {
    await updateAsset({ status: 'lost' });

    await expect(checkOut('first')).rejects.toMatchObject({ code: 'asset_lost' });
  });

  test('refuses to delete a drive that is checked out', async () => {
    await checkOut('first');

    await expect(
      team.coordinator.applyMutation('deleteDataAsset', ASSET_KEY),
    ).rejects.toMatchObject({ code: 'checked_out' });
  });

  test('checks out a drive of an archived project', async () => {
    await team.archiveProject('film');
    await checkOut('first');

    expect(readAsset().custody.id).toBe('first');
  });

  test('a full history drops its oldest events', async () => {
    for (let index = 0; index <= MAX_CUSTODY_EVENT_COUNT / 2; index += 1) {
      await checkOut(`custody-${index}`);
      await checkIn(`custody-${index}`);
    }

    expect(readAsset().custodyHistory[0].id).toBe('custody-1');
  });

  test.each([
    ['2027-01-11', false],
    ['2027-01-12', true],
  ])('on %s, a drive due 2027-01-11 is overdue: %s', (today, expected) => {
    expect(isAssetOverdue({ custody: { dueBackDate: '2027-01-11' } }, today)).toBe(expected);
  });
});

test('totals storage by status, largest first', () => {
  const assets = [
    { status: 'lost', sizeGb: 500 },
    { status: 'active', sizeGb: 400 },
    { status: 'active', sizeGb: 200 },
  ];

  expect(listStorageTotalsBy(assets, 'status')).toEqual([
    { id: 'active', count: 2, sizeGb: 600 },
    { id: 'lost', count: 1, sizeGb: 500 },
  ]);
});
