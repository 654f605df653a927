import { FieldValue } from 'firebase-admin/firestore';
import { createId } from '../../domain/ids.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { getDocumentReference, readDocument, serializeDocument } from '../documents.js';
import { auth, firestore } from '../firebase.js';
import { hashKey } from '../hashKey.js';
import { runTransaction } from '../runTransaction.js';

/** The document that makes an address unique, and names its account. */
export function getEmailReference(email) {
  return firestore.collection('accountEmails').doc(hashKey(email));
}

/** Returns the account of `email`, and creates it at its first sign-in. */
export function ensureAccount(email) {
  return runTransaction(async transaction => {
    const uid = (await transaction.get(getEmailReference(email))).get('uid');
    if (uid) {
      return readSnapshot(await transaction.get(getDocumentReference({}, 'accounts', uid)));
    }
    const account = { id: createId(), email, displayName: '', orgId: null, revision: 1 };
    transaction.create(getDocumentReference({}, 'accounts', account.id), account);
    transaction.create(getEmailReference(email), { uid: account.id });
    return account;
  });
}

export function updateAccount(transaction, uid, fields) {
  const reference = getDocumentReference({}, 'accounts', uid);
  transaction.update(reference, { ...fields, revision: FieldValue.increment(1) });
}

/** What the phone needs to choose its first screen. */
export async function readIdentity(uid) {
  const account = await readDocument({}, 'accounts', uid);
  const member = account.orgId ? await readDocument(account, 'members', uid) : null;
  return { account, member };
}

export async function createSession(uid, deviceName) {
  const now = Date.now();
  const session = { id: createId(), deviceName, createdAt: now, lastUsedAt: now, revision: 1 };
  await getDocumentReference({ uid }, 'sessions', session.id).set(serializeDocument(session));
  const customToken = await auth.createCustomToken(uid, { sessionId: session.id });
  return { customToken, uid, sessionId: session.id, ...(await readIdentity(uid)) };
}
