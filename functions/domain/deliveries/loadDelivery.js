import { loadManagedProject } from '../projects/access.js';

export function loadDelivery({ payload, reader }) {
  return reader.getDocument('deliveries', payload.deliveryId, payload.projectId);
}

/** Returns `{ project, delivery }` for a change that only coordinators may make. */
export async function loadManagedDelivery(context) {
  const project = await loadManagedProject(context);
  return { project, delivery: await loadDelivery(context) };
}
