import '../useEmulators.js';
import { getDocumentReference, serializeDocument } from '../../functions/src/documents.js';
import { firestore } from '../../functions/src/firebase.js';

/** Stores `messages`, from messageBuilders.js, with their own timestamps. Their trigger runs. */
export async function addMessages({ orgId }, messages) {
  const batch = firestore.batch();
  messages.forEach(({ id, projectId, ...fields }) => {
    const document = serializeDocument({ id, orgId, projectId, ...fields });
    batch.set(getDocumentReference({ orgId, projectId }, 'messages', id), document);
  });
  await batch.commit();
}
