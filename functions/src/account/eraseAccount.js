import { splitIntoChunks } from '../../domain/arrays.js';
import { buildDelete, buildUpdate, isLiveDocument } from '../../domain/changes.js';
import { OWNER_FIELDS } from '../../domain/collections.js';
import { FORMER_MEMBER_NAME } from '../../domain/labels.js';
import { getDocumentReference, queryDocuments, readDocument } from '../documents.js';
import { auth, firestore } from '../firebase.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { getEmailReference } from '../signIn/sessions.js';

const PERSONAL_COLLECTIONS = ['notifications', 'recentProjects', 'supportTickets', 'reports'];
// Years of notifications do not fit one transaction.
const CHUNK_SIZE = 200;

/** The files go first: if that fails, the records still name them at the next attempt. */
async function eraseRecords({ orgId, mediaStore }, mediaKeys, changes) {
  await Promise.all(mediaKeys.filter(Boolean).map(key => mediaStore.removeObject(key)));
  await runOrganizationTransaction(orgId, source => writeChanges(source, changes));
}

async function erasePersonalRecords(scope, uid) {
  for (const collection of PERSONAL_COLLECTIONS) {
    const documents = await queryDocuments(scope, collection, [
      [OWNER_FIELDS[collection], '==', uid],
    ]);
    for (const chunk of splitIntoChunks(documents.filter(isLiveDocument), CHUNK_SIZE)) {
      await eraseRecords(
        scope,
        chunk.map(document => document.screenshotKey ?? document.fileKey),
        chunk.map(document => buildDelete(collection, document)),
      );
    }
  }
  const member = await readDocument(scope, 'members', uid);
  const fields = { displayName: FORMER_MEMBER_NAME, photoKey: null };
  await eraseRecords(scope, [member.photoKey], [buildUpdate('members', member, fields)]);
}

/** Removes the sign-in and personal details of an account that is in no organization. */
export async function eraseAccount({ id: uid, email, formerOrgIds = [] }, mediaStore) {
  for (const orgId of formerOrgIds) {
    await erasePersonalRecords({ orgId, mediaStore }, uid);
  }
  await getEmailReference(email).delete();
  await firestore.recursiveDelete(getDocumentReference({}, 'accounts', uid));
  await auth.deleteUser(uid);
}
