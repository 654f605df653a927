import { onDocumentWritten } from 'firebase-functions/firestore';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { indexMessage } from './indexMessage.js';

const MESSAGE_PATH = 'organizations/{orgId}/projects/{projectId}/messages/{messageId}';

export function createChatTriggers({ mediaStore }) {
  async function handleMessageWritten({ params, data: { before, after } }) {
    await runOrganizationTransaction(params.orgId, source => indexMessage(source, params));
    if (after.get('deletedAt')) {
      // A tombstone has no `photoKeys`, so only the event knows them.
      await Promise.all((before.get('photoKeys') ?? []).map(key => mediaStore.removeObject(key)));
    }
  }

  return {
    onMessageWritten: onDocumentWritten(
      { document: MESSAGE_PATH, retry: true },
      handleMessageWritten,
    ),
  };
}
