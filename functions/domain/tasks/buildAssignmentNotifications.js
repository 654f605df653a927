import { buildNotifications } from '../notifications/buildNotifications.js';

export function buildAssignmentNotifications(context, { id, projectId, assigneeUid }, index = 0) {
  return buildNotifications(context, {
    type: 'task_assigned',
    projectId,
    targetId: id,
    recipientUids: [assigneeUid],
    index,
  });
}
