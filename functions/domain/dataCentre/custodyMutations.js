import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { getDateAt } from '../dates.js';
import { formatDate } from '../format.js';
import { loadActiveMember } from '../members/loadMember.js';
import { formatMemberReference } from '../members/references.js';
import { Refusal } from '../Refusal.js';
import { dateSchema, idSchema } from '../schemas.js';
import { buildAssetActivity, loadDataAsset } from './access.js';
import { appendCustodyEvent } from './custody.js';
import { assetKeyShape, checkInFieldsSchema, checkOutFieldsSchema } from './schemas.js';

const custodyKeyShape = { ...assetKeyShape, custodyId: idSchema };
const NO_HOLDER = { holderUid: null, vendorName: '', vendorPhone: '', docketNumber: '' };

function assertNotPastDate(dueBackDate, { occurredAt, utcOffsetMinutes }) {
  if (dueBackDate < getDateAt(occurredAt, utcOffsetMinutes)) {
    throw new Refusal('invalid', 'Choose today or a later day', { field: 'dueBackDate' });
  }
}

/** `payload.custodyId` keeps a change that was queued offline from ending a later check-out. */
async function loadCheckedOutAsset(context) {
  const asset = await loadDataAsset(context);
  if (asset.custody?.id !== context.payload.custodyId) {
    throw new Refusal('not_checked_out', `${asset.label} was already checked in or marked lost.`);
  }
  return asset;
}

export const checkOutDataAsset = {
  schema: z.strictObject({ ...custodyKeyShape, fields: checkOutFieldsSchema }),
  describe: ({ fields }) => ({
    title: 'Drive check-out',
    fields: {
      Vendor: fields.vendorName,
      Phone: fields.vendorPhone,
      Docket: fields.docketNumber,
      'Due back': fields.dueBackDate,
    },
    editRouteName: 'DataAssetCheckOut',
  }),
  async getResult(context) {
    const { payload, reader, occurredAt } = context;
    const asset = await loadDataAsset(context);
    if (asset.custody) {
      throw new Refusal('checked_out', `${asset.label} is already checked out.`);
    }
    if (asset.status === 'lost') {
      throw new Refusal('asset_lost', `${asset.label} is marked lost, so it can’t be checked out.`);
    }
    const { holderType, ...fields } = payload.fields;
    assertNotPastDate(fields.dueBackDate, context);
    const custody = { id: payload.custodyId, ...NO_HOLDER, ...fields, checkedOutAt: occurredAt };
    const { holderUid, vendorName } = custody;
    if (holderUid) {
      await loadActiveMember(reader, holderUid, 'holderUid');
    }
    const holderName = holderUid ? formatMemberReference(holderUid) : vendorName;
    const custodyHistory = appendCustodyEvent(context, asset, { ...custody, type: 'checked_out' });
    return {
      changes: [buildUpdate('dataAssets', asset, { custody, custodyHistory })],
      activity: buildAssetActivity(asset, `checked out drive ${asset.label} to ${holderName}`),
    };
  },
};

export const checkInDataAsset = {
  schema: checkInFieldsSchema.extend(custodyKeyShape),
  describe: ({ location }) => ({ title: 'Drive check-in', fields: { Location: location } }),
  async getResult(context) {
    const { location } = context.payload;
    const asset = await loadCheckedOutAsset(context);
    const event = { ...asset.custody, type: 'checked_in', location };
    const custodyHistory = appendCustodyEvent(context, asset, event);
    return {
      changes: [buildUpdate('dataAssets', asset, { custody: null, custodyHistory, location })],
      activity: buildAssetActivity(asset, `checked in drive ${asset.label} to ${location}`),
    };
  },
};

export const setDueBackDate = {
  schema: z.strictObject({ ...custodyKeyShape, dueBackDate: dateSchema }),
  describe: ({ dueBackDate }) => ({
    title: 'Drive’s due-back date',
    fields: { 'Due back': dueBackDate },
  }),
  async getResult(context) {
    const { dueBackDate } = context.payload;
    const asset = await loadCheckedOutAsset(context);
    assertNotPastDate(dueBackDate, context);
    const summary = `made drive ${asset.label} due back on ${formatDate(dueBackDate)}`;
    return {
      changes: [buildUpdate('dataAssets', asset, { custody: { ...asset.custody, dueBackDate } })],
      activity: buildAssetActivity(asset, summary),
    };
  },
};
