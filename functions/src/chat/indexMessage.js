import { isDeepStrictEqual } from 'node:util';
import { buildUpsert } from '../../domain/changes.js';
import { getConversationFields } from '../../domain/chat/conversations.js';
import { createReader } from '../../domain/createReader.js';
import { buildNotificationDeletes } from '../../domain/notifications/buildNotificationDeletes.js';
import { buildNotifications } from '../../domain/notifications/buildNotifications.js';
import { writeChanges } from '../mutations/writeChanges.js';

async function buildConversationChanges(source, message) {
  const { projectId } = message;
  const conversation = await source.readDocument('conversations', projectId);
  const fields = getConversationFields(conversation, message);
  if (isDeepStrictEqual({ ...conversation, ...fields }, conversation)) {
    return [];
  }
  return [buildUpsert('conversations', { id: projectId, projectId, ...fields })];
}

async function buildMentionCreations(source, { id, projectId, senderUid, mentions }) {
  const changes = buildNotifications(
    { mutationId: `${projectId}-${id}`, member: { uid: senderUid } },
    { type: 'mention', projectId, targetId: id, recipientUids: mentions },
  );
  const notifications = await source.readDocuments(changes);
  return changes.filter((change, index) => !notifications[index]);
}

function buildMentionDeletions(source, { id, projectId }) {
  return buildNotificationDeletes(createReader(source), {
    projectId,
    type: 'mention',
    targetIds: [id],
  });
}

/**
 * Brings the conversation and the mention notifications up to date with one message. It reads the
 * message's current state, so an event that is repeated or out of order changes nothing.
 */
export async function indexMessage(source, { projectId, messageId }) {
  const message = await source.readDocument('messages', messageId, projectId);
  if (!message) {
    return;
  }
  const buildMentionChanges = message.deletedAt ? buildMentionDeletions : buildMentionCreations;
  await writeChanges(source, [
    ...(await buildConversationChanges(source, message)),
    ...(await buildMentionChanges(source, message)),
  ]);
}
