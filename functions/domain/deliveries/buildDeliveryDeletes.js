import { buildDelete, buildUpdate } from '../changes.js';
import { buildNotificationDeletes } from '../notifications/buildNotificationDeletes.js';

/** Deletes `deliveries` of one project with their notifications. Tasks and redeliveries lose their link. */
export async function buildDeliveryDeletes(reader, deliveries) {
  if (deliveries.length === 0) {
    return [];
  }
  const [{ projectId }] = deliveries;
  const deletedIds = new Set(deliveries.map(delivery => delivery.id));
  const projectFilters = [['projectId', '==', projectId]];
  const tasks = await reader.listDocuments('tasks', projectFilters);
  const projectDeliveries = await reader.listDocuments('deliveries', projectFilters);
  return [
    ...deliveries.map(delivery => buildDelete('deliveries', delivery)),
    ...tasks
      .filter(task => deletedIds.has(task.source?.deliveryId))
      .map(task => buildUpdate('tasks', task, { source: null })),
    ...projectDeliveries
      .filter(other => deletedIds.has(other.previousDeliveryId) && !deletedIds.has(other.id))
      .map(other => buildUpdate('deliveries', other, { previousDeliveryId: null })),
    ...(await buildNotificationDeletes(reader, {
      projectId,
      type: 'delivery_rejected',
      targetIds: [...deletedIds],
    })),
  ];
}
