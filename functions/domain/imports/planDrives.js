import { buildCreate } from '../changes.js';
import { updateDataAsset } from '../dataCentre/assetMutations.js';
import { buildDataAsset, lockAssetLabels } from '../dataCentre/buildDataAsset.js';
import { formatSize, joinParts } from '../format.js';
import { DATA_ASSET_STATUS_LABELS } from '../labels.js';
import { normalizeName } from '../schemas.js';
import { buildOutcome, getChangedValues } from './outcomes.js';
import { createUnusedId } from './recordIds.js';

function describeValues({ sizeGb, location, status }) {
  return joinParts(sizeGb && formatSize(sizeGb), location, DATA_ASSET_STATUS_LABELS[status]);
}

async function planUpdate(context, row, asset) {
  const fields = getChangedValues(asset, row.values, ['sizeGb', 'location', 'status']);
  if (Object.keys(fields).length === 0) {
    return buildOutcome(row, 'unchanged');
  }
  const payload = { projectId: asset.projectId, assetId: asset.id, fields };
  const { changes } = await updateDataAsset.getResult({ ...context, payload });
  return buildOutcome(row, 'updated', `Now ${describeValues(fields)}`, changes);
}

/** A drive's natural key is its label within the project. */
export async function planDrives(context, project, rows) {
  const { id: projectId } = project;
  await lockAssetLabels(context.reader, projectId);
  const assets = await context.reader.listDocuments('dataAssets', [['projectId', '==', projectId]]);
  const assetsByLabelKey = new Map(assets.map(asset => [asset.labelKey, asset]));
  const usedIds = new Set(assets.map(asset => asset.id));
  const rowNumbersByLabelKey = new Map();

  function planRow(row) {
    const labelKey = normalizeName(row.values.label);
    if (rowNumbersByLabelKey.has(labelKey)) {
      return buildOutcome(row, 'faulty', `Same label as row ${rowNumbersByLabelKey.get(labelKey)}`);
    }
    rowNumbersByLabelKey.set(labelKey, row.rowNumber);
    if (assetsByLabelKey.has(labelKey)) {
      return planUpdate(context, row, assetsByLabelKey.get(labelKey));
    }
    const id = createUnusedId(context, [projectId, labelKey], usedIds);
    const asset = buildDataAsset({
      ...row.values,
      id,
      projectId,
      status: row.values.status ?? 'active',
    });
    return buildOutcome(row, 'new', describeValues(asset), [buildCreate('dataAssets', asset)]);
  }

  return { outcomes: await Promise.all(rows.map(planRow)), changes: [], newEpisodeCount: 0 };
}
