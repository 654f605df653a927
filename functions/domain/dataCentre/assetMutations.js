import { z } from 'zod';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { formatSize } from '../format.js';
import { DATA_ASSET_STATUS_LABELS } from '../labels.js';
import { assertCoordinator, assertSection } from '../permissions.js';
import { loadActiveProject } from '../projects/access.js';
import { Refusal } from '../Refusal.js';
import { normalizeName } from '../schemas.js';
import { buildAssetActivity, loadDataAsset } from './access.js';
import { buildDataAsset, lockAssetLabels } from './buildDataAsset.js';
import { appendCustodyEvent } from './custody.js';
import { assetKeyShape, dataAssetFieldsSchema } from './schemas.js';

function describeFields({ label, sizeGb, location, status }) {
  return {
    Label: label,
    Size: sizeGb && formatSize(sizeGb),
    Location: location,
    Status: DATA_ASSET_STATUS_LABELS[status],
  };
}

async function assertUniqueLabel(reader, { id, projectId, labelKey }) {
  await lockAssetLabels(reader, projectId);
  const matches = await reader.listDocuments('dataAssets', [
    ['projectId', '==', projectId],
    ['labelKey', '==', labelKey],
  ]);
  const duplicate = matches.find(asset => asset.id !== id);
  if (duplicate) {
    throw new Refusal(
      'duplicate_label',
      `This project already has a drive labelled ${duplicate.label}`,
      {
        field: 'label',
      },
    );
  }
}

function summarizeUpdate(asset, { label, status, location }) {
  if (status) {
    return `marked drive ${asset.label} as ${status}`;
  }
  if (label) {
    return `relabelled drive ${asset.label} as ${label}`;
  }
  return location ? `moved drive ${asset.label} to ${location}` : `edited drive ${asset.label}`;
}

export const createDataAsset = {
  schema: dataAssetFieldsSchema.extend(assetKeyShape),
  describe: payload => ({
    title: 'New drive',
    fields: describeFields(payload),
    editRouteName: 'DataAssetForm',
  }),
  async getResult(context) {
    const { payload, member, reader } = context;
    assertSection(member, 'data_centre');
    await loadActiveProject(context);
    const asset = buildDataAsset({ ...payload, id: payload.assetId });
    await assertUniqueLabel(reader, asset);
    return {
      changes: [buildCreate('dataAssets', asset)],
      activity: buildAssetActivity(asset, `added drive ${asset.label}`),
    };
  },
};

export const updateDataAsset = {
  schema: z.strictObject({ ...assetKeyShape, fields: dataAssetFieldsSchema.partial() }),
  describe: ({ fields }) => ({
    title: 'Edited drive',
    fields: describeFields(fields),
    editRouteName: 'DataAssetForm',
  }),
  async getResult(context) {
    const asset = await loadDataAsset(context);
    const fields = { ...context.payload.fields };
    if (fields.label) {
      fields.labelKey = normalizeName(fields.label);
      await assertUniqueLabel(context.reader, { ...asset, ...fields });
    }
    // A lost drive is no longer due back. The history keeps who had it.
    if (fields.status === 'lost' && asset.custody) {
      fields.custody = null;
      fields.custodyHistory = appendCustodyEvent(context, asset, {
        ...asset.custody,
        type: 'lost',
      });
    }
    return {
      changes: [buildUpdate('dataAssets', asset, fields)],
      activity: buildAssetActivity(asset, summarizeUpdate(asset, fields)),
    };
  },
};

/** For coordinators only, because it also removes the custody history. */
export const deleteDataAsset = {
  schema: z.strictObject(assetKeyShape),
  describe: () => ({ title: 'Deleted drive', fields: {} }),
  async getResult(context) {
    assertCoordinator(context.member);
    const asset = await loadDataAsset(context);
    if (asset.custody) {
      throw new Refusal('checked_out', 'Check this drive in, or mark it lost, before deleting it.');
    }
    return {
      changes: [buildDelete('dataAssets', asset)],
      activity: buildAssetActivity(asset, `deleted drive ${asset.label}`),
    };
  },
};
