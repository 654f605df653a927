import { FieldValue } from 'firebase-admin/firestore';
import { sortBy } from '../../domain/arrays.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { buildQuery, getDocumentReference } from '../documents.js';
import { firestore } from '../firebase.js';
import { runTransaction } from '../runTransaction.js';

// After this time the mail digest has taken over, and the text may no longer be current.
const PUSH_LIFETIME_MS = 5 * 60 * 1000;

// A push waits in a collection that no phone can read. The phone watches its session document,
// which says only that pushes are waiting, and then claims them.
const pushCollection = firestore.collection('pushes');

function buildSessionUpdate(fields) {
  return { ...fields, revision: FieldValue.increment(1) };
}

export async function registerSession(uid, sessionId) {
  const reference = getDocumentReference({ uid }, 'sessions', sessionId);
  await reference.update(buildSessionUpdate({ isPushRegistered: true }));
}

/** Queues `payload`, which has a unique `id`, for each registered session of `uid`. */
export function queueSessionPushes(uid, payload) {
  return runTransaction(async transaction => {
    const query = buildQuery({ uid }, 'sessions', [['isPushRegistered', '==', true]]);
    const purgeAt = new Date(Date.now() + PUSH_LIFETIME_MS);
    (await transaction.get(query)).forEach(({ id: sessionId, ref }) => {
      const push = { sessionId, payload, purgeAt };
      transaction.set(pushCollection.doc(`${sessionId}-${payload.id}`), push);
      transaction.update(ref, buildSessionUpdate({ hasPendingPushes: true }));
    });
  });
}

/** Removes the session's pushes, and returns the payloads that have not expired, oldest first. */
export function claimSessionPushes({ uid, sessionId }) {
  return runTransaction(async transaction => {
    const sessionReference = getDocumentReference({ uid }, 'sessions', sessionId);
    // Reading the session orders this transaction with one that queues a push.
    await transaction.get(sessionReference);
    const { docs } = await transaction.get(pushCollection.where('sessionId', '==', sessionId));
    docs.forEach(({ ref }) => transaction.delete(ref));
    transaction.update(sessionReference, buildSessionUpdate({ hasPendingPushes: false }));
    return sortBy(docs.map(readSnapshot), push => push.purgeAt)
      .filter(push => push.purgeAt > Date.now())
      .map(push => push.payload);
  });
}
