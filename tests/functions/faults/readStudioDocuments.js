import { getDocumentReference } from '../../../functions/src/documents.js';
import { firestore } from '../../../functions/src/firebase.js';

/** Every document of a studio and of its accounts by path, except the recorded mutation outcomes. */
export async function readStudioDocuments({ orgId }) {
  const organization = getDocumentReference({}, 'organizations', orgId);
  const queries = [
    ...(await organization.listCollections()).filter(({ id }) => id !== 'mutationOutcomes'),
    ...['accounts', 'invites'].map(id => firestore.collection(id).where('orgId', '==', orgId)),
  ];
  const results = await Promise.all(queries.map(query => query.get()));
  const snapshots = [await organization.get(), ...results.flatMap(({ docs }) => docs)];
  return Object.fromEntries(snapshots.map(snapshot => [snapshot.ref.path, snapshot.data()]));
}
