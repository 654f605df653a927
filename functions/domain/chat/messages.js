import { buildCreate, buildDelete } from '../changes.js';
import { formatCount } from '../format.js';
import { assertProject } from '../permissions.js';
import { loadActiveProject } from '../projects/access.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { messageKeySchema, messageSchema } from './schemas.js';

export const sendMessage = {
  schema: messageSchema,
  getMediaKeys: ({ photoKeys }) => photoKeys,
  describe: ({ text, photoKeys }) => ({
    title: 'Chat message',
    fields: {
      Message: text,
      Photos: photoKeys.length > 0 ? formatCount(photoKeys.length, 'photo') : '',
    },
  }),
  async getResult(context) {
    const { messageId, mentions, ...fields } = context.payload;
    const project = await loadActiveProject(context);
    const message = {
      ...fields,
      id: messageId,
      clientId: messageId,
      senderUid: context.member.uid,
      // The team can change before a retry, and a stale mention must not block the message.
      mentions: [...new Set(mentions)].filter(uid => project.memberIds.includes(uid)),
    };
    return { changes: [buildCreate('messages', message)] };
  },
};

export const deleteMessage = {
  schema: messageKeySchema,
  describe: () => ({ title: 'Deleted chat message', fields: {} }),
  async getResult({ payload: { projectId, messageId }, member, reader }) {
    assertProject(member, projectId);
    // A discarded message is not cached, and the server may have it nevertheless.
    const message = await reader.findDocument('messages', messageId, projectId);
    if (message && message.senderUid !== member.uid) {
      throw createForbiddenRefusal('Only its sender can delete a message.');
    }
    return { changes: [buildDelete('messages', { id: messageId, projectId })] };
  },
};
