import { buildDataAssetPayload } from '../../../dev/studio/addDataAsset.js';
import { DATA_ASSET_STATUSES } from '../../../functions/domain/dataCentre/schemas.js';
import { addDays, getDateAt } from '../../../functions/domain/dates.js';
import { normalizeName } from '../../../functions/domain/schemas.js';

const LABELS = ['HDD-014', 'hdd-014 ', 'SSD-021'];

function pickAssetKey({ pickDocument }) {
  const { id, projectId } = pickDocument('dataAssets');
  return { projectId, assetId: id };
}

function pickCustodyKey({ pickDocument, pickOne }) {
  const { id, projectId, custodyHistory } = pickDocument(
    'dataAssets',
    asset => asset.custodyHistory.length > 0,
  );
  return { projectId, assetId: id, custodyId: pickOne(custodyHistory).id };
}

function pickDueBackDate({ now, pickInteger }) {
  return addDays(getDateAt(now, 330), pickInteger(1, 9));
}

function listAssets(server) {
  return server.queryDocuments('dataAssets').filter(asset => !asset.deletedAt);
}

export const edits = {
  createDataAsset: ({ pickDocument, pickOne, createId }) =>
    buildDataAssetPayload(pickDocument('projects'), {
      assetId: createId(),
      label: pickOne(LABELS),
    }),
  updateDataAsset: context => ({
    ...pickAssetKey(context),
    fields: context.pickOne([
      { label: context.pickOne(LABELS) },
      { status: context.pickOne(DATA_ASSET_STATUSES) },
    ]),
  }),
  deleteDataAsset: pickAssetKey,
  checkOutDataAsset: context => ({
    ...pickAssetKey(context),
    custodyId: context.createId(),
    fields: {
      holderType: 'member',
      holderUid: context.member.uid,
      dueBackDate: pickDueBackDate(context),
    },
  }),
  checkInDataAsset: context => ({ ...pickCustodyKey(context), location: 'Suite 2' }),
  setDueBackDate: context => ({
    ...pickCustodyKey(context),
    dueBackDate: pickDueBackDate(context),
  }),
};

export const invariants = {
  'a drive label is unique within its project': server => {
    const keys = listAssets(server).map(
      asset => `${asset.projectId}/${normalizeName(asset.label)}`,
    );
    expect(new Set(keys).size).toBe(keys.length);
  },
  'a drive is checked out exactly when its history ends with a check-out': server => {
    listAssets(server).forEach(({ custody, custodyHistory }) =>
      expect(Boolean(custody)).toBe(custodyHistory.at(-1)?.type === 'checked_out'),
    );
  },
};
