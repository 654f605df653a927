import { buildDelete, buildUpdate, isLiveDocument } from '../../domain/changes.js';
import { FORMER_MEMBER_NAME } from '../../domain/labels.js';
import { getDocumentReference } from '../documents.js';
import { auth, firestore } from '../firebase.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { getEmailReference } from '../signIn/sessions.js';

const PERSONAL_COLLECTIONS = ['notifications', 'recentProjects', 'supportTickets'];

function erasePersonalRecords(orgId, uid, mediaStore) {
  return runOrganizationTransaction(orgId, async source => {
    const member = await source.readDocument('members', uid);
    const changes = [
      buildUpdate('members', member, { displayName: FORMER_MEMBER_NAME, photoKey: null }),
    ];
    const mediaKeys = [member.photoKey];
    for (const collection of PERSONAL_COLLECTIONS) {
      const documents = (await source.queryDocuments(collection, [['uid', '==', uid]])).filter(
        isLiveDocument,
      );
      changes.push(...documents.map(document => buildDelete(collection, document)));
      mediaKeys.push(...documents.map(document => document.screenshotKey));
    }
    // The files go first: if that fails, the records still name them at the next attempt.
    await Promise.all(mediaKeys.filter(Boolean).map(key => mediaStore.removeObject(key)));
    await writeChanges(source, changes);
  });
}

/** Removes the sign-in and personal details of an account that is in no organization. */
export async function eraseAccount({ id: uid, email, formerOrgIds = [] }, mediaStore) {
  for (const orgId of formerOrgIds) {
    await erasePersonalRecords(orgId, uid, mediaStore);
  }
  await getEmailReference(email).delete();
  await firestore.recursiveDelete(getDocumentReference({}, 'accounts', uid));
  await auth.deleteUser(uid);
}
