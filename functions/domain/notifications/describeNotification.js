import { canReadDocument } from '../collections.js';
import { truncateLine } from '../format.js';

const MAX_PREVIEW_LENGTH = 140;

const NOTIFICATION_TYPES = {
  mention: { collection: 'messages', action: 'mentioned you' },
  task_assigned: { collection: 'tasks', action: 'assigned you a task' },
  delivery_rejected: { collection: 'deliveries', action: 'marked a delivery as rejected' },
  booking_created: { collection: 'bookings', action: 'booked you' },
  booking_moved: { collection: 'bookings', action: 'moved your booking' },
  booking_cancelled: { collection: 'bookings', action: 'cancelled your booking' },
};

/** The collection of the document that `targetId` names. */
export function getTargetCollection({ type }) {
  return NOTIFICATION_TYPES[type].collection;
}

/** False once `member` has lost the project or section, and for a type that this version lacks. */
export function canOpenNotification(member, { type, projectId }) {
  return (
    type in NOTIFICATION_TYPES &&
    canReadDocument(member, getTargetCollection({ type }), { projectId })
  );
}

function getPreview(target) {
  return truncateLine(target.title ?? (target.text || 'Photo'), MAX_PREVIEW_LENGTH);
}

/** The text of a notification. `project` and `target` may be null. */
export function describeNotification({ type }, { actorName, project, target }) {
  return {
    title: `${actorName || 'Someone'} ${NOTIFICATION_TYPES[type].action}`,
    body: [project?.name, target && getPreview(target)].filter(Boolean).join(': '),
  };
}
