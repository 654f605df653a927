import { buildNotifications } from '../notifications/buildNotifications.js';
import { canCoordinate } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { buildHistoryEntry } from './buildDelivery.js';

const PREVIOUS_STATUSES = {
  sent: 'pending',
  accepted: 'sent',
  rejected: 'sent',
  pending: 'rejected',
};

// 20 rejections with the longest QC notes stay under Firestore's 1 MiB document limit.
const MAX_HISTORY_LENGTH = 60;

export function canTransition(delivery, status) {
  return PREVIOUS_STATUSES[status] === delivery.status;
}

export function canSetDeliveryStatus(member, delivery, status) {
  return canCoordinate(member) || (status === 'sent' && delivery.assigneeUid === member.uid);
}

/** An edit that was queued offline must not apply to a later version than `seenVersion`. */
export function assertSameVersion(delivery, seenVersion = delivery.version) {
  if (seenVersion !== delivery.version) {
    throw new Refusal(
      'stale_version',
      `This was for v${seenVersion}, and ${delivery.title} is now at v${delivery.version}.`,
    );
  }
}

function assertTransition(delivery, status) {
  if (delivery.status === status) {
    throw new Refusal('invalid_transition', `${delivery.title} is already ${status}.`);
  }
  if (!canTransition(delivery, status)) {
    throw new Refusal(
      'invalid_transition',
      `${delivery.title} is ${delivery.status}. Only a ${PREVIOUS_STATUSES[status]} delivery can become ${status}.`,
    );
  }
  if (status === 'pending' && delivery.history.length >= MAX_HISTORY_LENGTH) {
    throw new Refusal('too_many_versions', 'This delivery has too many versions. Add a new one.');
  }
}

function getStatusFields(delivery, { status, reason, qcNotes, dueDate }, occurredAt) {
  switch (status) {
    case 'sent':
      return { sentAt: occurredAt };
    case 'rejected':
      return { rejectionReason: reason, qcNotes };
    case 'pending':
      // `qcNotes` stay, because they list what the next version has to fix.
      return { version: delivery.version + 1, dueDate, sentAt: null, rejectionReason: '' };
    default:
      return { qcNotes: [] };
  }
}

/** The fields that `transition` changes. Throws a Refusal if the current status forbids it. */
export function getTransitionFields(context, delivery, transition) {
  const { status } = transition;
  assertTransition(delivery, status);
  const fields = { status, ...getStatusFields(delivery, transition, context.occurredAt) };
  const entry = buildHistoryEntry(context, { ...delivery, ...fields }, transition);
  return { ...fields, history: [...delivery.history, entry] };
}

/** Notifies each assignee and coordinator on the team once, however many `deliveries` there are. */
export async function buildRejectionNotifications(context, project, deliveries) {
  const coordinators = await context.reader.listDocuments('members', [
    ['role', 'in', ['coordinator', 'admin']],
  ]);
  const deliveryIdsByUid = new Map([
    ...coordinators.map(({ uid }) => [uid, deliveries[0].id]),
    ...deliveries.map(({ id, assigneeUid }) => [assigneeUid, id]),
  ]);
  return [...deliveryIdsByUid]
    .filter(([uid]) => project.memberIds.includes(uid))
    .flatMap(([uid, targetId]) =>
      buildNotifications(context, {
        type: 'delivery_rejected',
        projectId: project.id,
        targetId,
        recipientUids: [uid],
      }),
    );
}
