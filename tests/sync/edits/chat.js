import { buildMessagePayload } from '../../../dev/studio/messageBuilders.js';

function pickPosition({ pickDocument }) {
  const { projectId, createdAt } = pickDocument('messages');
  return { projectId, position: createdAt };
}

export const edits = {
  sendMessage: ({ pickDocument, createId, member }) =>
    buildMessagePayload({
      projectId: pickDocument('projects').id,
      messageId: createId(),
      mentions: [member.uid],
    }),
  deleteMessage: ({ pickDocument }) => {
    const { id, projectId } = pickDocument('messages');
    return { projectId, messageId: id };
  },
  markMessagesReceived: pickPosition,
  markMessagesRead: pickPosition,
};

export const invariants = {
  'a deleted message keeps no text and no photos': server => {
    const tombstones = server.queryDocuments('messages').filter(message => message.deletedAt);
    expect(tombstones.filter(message => 'text' in message || 'photoKeys' in message)).toEqual([]);
  },
};
