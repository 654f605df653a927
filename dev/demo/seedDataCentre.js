import { buildCreate } from '../../functions/domain/changes.js';
import { buildDataAsset } from '../../functions/domain/dataCentre/buildDataAsset.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { runOrganizationTransaction } from '../../functions/src/mutations/runOrganizationTransaction.js';
import { writeChanges } from '../../functions/src/mutations/writeChanges.js';
import { getRelativeDate } from '../studio/addProject.js';

const DRIVES = [
  ['film', 'HDD-009', 8000, 'Vault, shelf A1'],
  ['film', 'HDD-011', 4000, 'Vault, shelf A2'],
  ['film', 'KVR001L8', 12000, 'Off-site store, Andheri', 'archived'],
  ['film', 'KVR002L8', 12000, 'Off-site store, Andheri', 'archived'],
  ['series', 'HDD-014', 4000, 'Vault, shelf B1'],
  ['series', 'HDD-015', 4000, 'Vault, shelf B1'],
  ['series', 'RAID-02', 24000, 'Machine room, rack 2'],
  ['series', 'SSD-021', 2000, 'Suite 2'],
  ['tvc', 'SSD-007', 1000, 'Suite 1'],
  ['tvc', 'SSD-003', 500, 'Last seen at the shoot', 'lost'],
  ['animation', 'NAS-01', 6400, 'Machine room, rack 1'],
];

const DUBBING_VENDOR = {
  holderType: 'vendor',
  vendorName: 'Swara Dubbing Studio',
  vendorPhone: '+91 98765 43210',
  docketNumber: 'DK-20417',
};

/** `outDay`, `dueDay` and `inDay` count days from today. Without `inDay` the drive stays out. */
async function addCustodyPeriod(user, asset, holder, { outDay, dueDay, inDay }) {
  const key = { projectId: asset.projectId, assetId: asset.id, custodyId: createId() };
  const getTime = dayCount => ({ occurredAt: Date.now() + dayCount * DAY_MS });
  const fields = { ...holder, dueBackDate: getRelativeDate(dueDay) };
  await user.applyMutation('checkOutDataAsset', { ...key, fields }, getTime(outDay));
  if (inDay) {
    await user.applyMutation(
      'checkInDataAsset',
      { ...key, location: asset.location },
      getTime(inDay),
    );
  }
}

export async function seedDataCentre({ studio, users: { kabir, arun, nila }, projects }) {
  const assets = DRIVES.map(([projectKey, label, sizeGb, location, status]) => {
    const key = { id: label.toLowerCase(), projectId: projects[projectKey].id };
    return buildDataAsset({ ...key, label, sizeGb, location, status });
  });
  const changes = assets.map(asset => buildCreate('dataAssets', asset));
  await runOrganizationTransaction(studio.orgId, source => writeChanges(source, changes));

  const findAsset = label => assets.find(asset => asset.label === label);
  const buildHolder = ({ uid }) => ({ holderType: 'member', holderUid: uid });
  await addCustodyPeriod(kabir, findAsset('HDD-011'), buildHolder(arun), {
    outDay: -24,
    dueDay: -17,
    inDay: -18,
  });
  await addCustodyPeriod(kabir, findAsset('HDD-011'), DUBBING_VENDOR, { outDay: -9, dueDay: -2 });
  await addCustodyPeriod(kabir, findAsset('HDD-014'), buildHolder(arun), {
    outDay: -6,
    dueDay: -1,
    inDay: -1,
  });
  await addCustodyPeriod(kabir, findAsset('SSD-021'), buildHolder(nila), { outDay: -1, dueDay: 3 });
}
