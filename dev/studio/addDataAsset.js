import { createId } from '../../functions/domain/ids.js';

export function buildDataAssetPayload(project, overrides = {}) {
  const fields = { label: 'HDD-014', sizeGb: 4000, location: 'Vault', status: 'active' };
  return { projectId: project.id, assetId: createId(), ...fields, ...overrides };
}

/** Registers a drive as the studio's admin. Returns `{ projectId, assetId }`. */
export async function addDataAsset(studio, project, overrides) {
  const payload = buildDataAssetPayload(project, overrides);
  await studio.admin.applyMutation('createDataAsset', payload);
  return { projectId: payload.projectId, assetId: payload.assetId };
}
