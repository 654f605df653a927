import { isLiveDocument } from '../../domain/changes.js';
import { getReceiptId } from '../../domain/chat/receipts.js';
import {
  canOpenNotification,
  describeNotification,
  getTargetCollection,
} from '../../domain/notifications/describeNotification.js';
import { readDocument } from '../documents.js';

/** A mention that its recipient has read in the chat needs no reminder. */
async function isReadInChat(notification, message) {
  const receiptId = getReceiptId(notification.uid, notification.projectId);
  const receipt = await readDocument(notification, 'receipts', receiptId);
  return receipt?.readAt >= message.createdAt;
}

/**
 * Returns `{ title, body, isReadInChat }` from current data, or null if the recipient has lost
 * access to the target or the target was deleted.
 */
export async function loadNotificationText(notification) {
  const { uid, actorUid, type, projectId, targetId } = notification;
  const recipient = await readDocument(notification, 'members', uid);
  if (recipient?.status !== 'active' || !canOpenNotification(recipient, notification)) {
    return null;
  }
  const [actor, project, storedTarget] = await Promise.all([
    readDocument(notification, 'members', actorUid),
    readDocument(notification, 'projects', projectId),
    readDocument(notification, getTargetCollection(notification), targetId),
  ]);
  const target = isLiveDocument(storedTarget) ? storedTarget : null;
  if (!target && type !== 'booking_cancelled') {
    return null;
  }
  const actorName = actor?.status === 'active' ? actor.displayName : null;
  return {
    ...describeNotification(notification, { actorName, project, target }),
    isReadInChat: type === 'mention' && (await isReadInChat(notification, target)),
  };
}
