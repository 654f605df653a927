import { Refusal } from '../../domain/Refusal.js';
import { getDocumentReference } from '../documents.js';
import { firestore } from '../firebase.js';

export async function assertProjectsExist(orgId, projectIds) {
  if (!Array.isArray(projectIds) || projectIds.length === 0) {
    return;
  }
  const references = projectIds.map(projectId =>
    getDocumentReference({ orgId }, 'projects', projectId),
  );
  const snapshots = await firestore.getAll(...references, { fieldMask: [] });
  if (!snapshots.every(snapshot => snapshot.exists)) {
    throw new Refusal('not_found', 'One of these projects hasn’t reached your studio yet.', {
      field: 'projectIds',
    });
  }
}
