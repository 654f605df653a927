import { normalizeName } from '../schemas.js';

/** A complete `dataAssets` record that is not checked out. `labelKey` is unique within a project. */
export function buildDataAsset({ id, projectId, label, sizeGb, location, status = 'active' }) {
  return {
    id,
    projectId,
    label,
    labelKey: normalizeName(label),
    sizeGb,
    location,
    status,
    custody: null,
    custodyHistory: [],
  };
}

/** Serializes the transactions that add or change a label in the project. */
export function lockAssetLabels(reader, projectId) {
  return reader.acquireLock(`asset-labels-${projectId}`);
}
