import { buildDelete } from '../changes.js';

/** Deletes the notifications of `type` that point to one of `targetIds`. */
export async function buildNotificationDeletes(reader, { projectId, type, targetIds }) {
  const notifications = await reader.listDocuments('notifications', [
    ['projectId', '==', projectId],
    ['type', '==', type],
    ...(targetIds.length === 1 ? [['targetId', '==', targetIds[0]]] : []),
  ]);
  return notifications
    .filter(notification => targetIds.includes(notification.targetId))
    .map(notification => buildDelete('notifications', notification));
}
