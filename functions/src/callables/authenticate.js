import { isAdmin } from '../../domain/permissions.js';
import { createForbiddenRefusal, Refusal } from '../../domain/Refusal.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { getDocumentReference, readDocument } from '../documents.js';
import { firestore } from '../firebase.js';

function createSignedOutRefusal() {
  return new Refusal('signed_out', 'You were signed out. Sign in again to continue.');
}

/** An ID token outlives its revocation by up to an hour, so the session document decides. */
export async function authenticateSession(request) {
  const { uid, token } = request.auth ?? {};
  if (!token?.sessionId) {
    throw createSignedOutRefusal();
  }
  const snapshots = await firestore.getAll(
    getDocumentReference({}, 'accounts', uid),
    getDocumentReference({ uid }, 'sessions', token.sessionId),
  );
  const [account, session] = snapshots.map(readSnapshot);
  if (!account || !session) {
    throw createSignedOutRefusal();
  }
  return { uid, sessionId: session.id, account, orgId: account.orgId };
}

async function authenticateMember(request) {
  const caller = await authenticateSession(request);
  const member = caller.orgId && (await readDocument(caller, 'members', caller.uid));
  if (member?.status !== 'active') {
    throw new Refusal('not_a_member', 'You are no longer a member of this studio.');
  }
  return { ...caller, member };
}

/** Returns the caller, `{ uid, sessionId, account, orgId, member }`, as far as `access` needs. */
export async function authenticateCaller(request, access) {
  if (access === 'public') {
    return null;
  }
  if (access === 'session') {
    return authenticateSession(request);
  }
  const caller = await authenticateMember(request);
  if (access !== 'member' && !isAdmin(caller.member)) {
    throw createForbiddenRefusal('Only an admin can do this.');
  }
  return caller;
}
