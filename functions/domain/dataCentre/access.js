import { assertProject, assertSection } from '../permissions.js';

/** Accepts an archived project, because its drives and tapes are still moved and lent. */
export function loadDataAsset({ payload, member, reader }) {
  assertSection(member, 'data_centre');
  assertProject(member, payload.projectId);
  return reader.getDocument('dataAssets', payload.assetId, payload.projectId);
}

export function buildAssetActivity(asset, summary) {
  const details = { assetId: asset.id };
  return { projectId: asset.projectId, section: 'data_centre', summary, details };
}
