import { z } from 'zod';
import { buildUpsert } from '../changes.js';
import { assertProject } from '../permissions.js';
import { idSchema, instantSchema } from '../schemas.js';

// A receipt holds the `createdAt` of the last message that a member received, and of the last read.

const receiptSchema = z.strictObject({ projectId: idSchema, position: instantSchema });

export function getReceiptId(uid, projectId) {
  return `${uid}_${projectId}`;
}

async function advanceReceipt({ payload: { projectId, position }, member, reader }, field) {
  assertProject(member, projectId);
  const id = getReceiptId(member.uid, projectId);
  const receipt = await reader.findDocument('receipts', id, projectId);
  if (position <= (receipt?.[field] ?? 0)) {
    return { changes: [] };
  }
  return {
    changes: [buildUpsert('receipts', { id, projectId, uid: member.uid, [field]: position })],
  };
}

export const markMessagesReceived = {
  schema: receiptSchema,
  isSilent: true,
  getResult: context => advanceReceipt(context, 'receivedAt'),
};

export const markMessagesRead = {
  schema: receiptSchema,
  isSilent: true,
  getResult: context => advanceReceipt(context, 'readAt'),
};

/** The furthest positions among `receipts`, without those of `senderUid`. */
export function getRecipientPositions(receipts, senderUid) {
  const recipientReceipts = receipts.filter(receipt => receipt.uid !== senderUid);
  const getFurthest = field =>
    Math.max(0, ...recipientReceipts.map(receipt => receipt[field] ?? 0));
  return { receivedAt: getFurthest('receivedAt'), readAt: getFurthest('readAt') };
}

/** `sent`, `delivered` or `read`, for a message that the server has. */
export function getReceiptStatus(message, { receivedAt, readAt }) {
  // An estimated `createdAt` may be earlier than a position that precedes the message.
  if (message.isEstimate) {
    return 'sent';
  }
  if (message.createdAt <= readAt) {
    return 'read';
  }
  return message.createdAt <= receivedAt ? 'delivered' : 'sent';
}
