import { customAlphabet } from 'nanoid';
import { DAY_MS } from '../../domain/dates.js';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
} from '../../domain/members/schemas.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { serializeDocument } from '../documents.js';
import { firestore } from '../firebase.js';

const createInviteCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

export function getInviteReference(code) {
  return firestore.collection('invites').doc(code);
}

export function isInviteOpen(invite) {
  return Boolean(invite) && !invite.usedBy && invite.expiresAt > Date.now();
}

function buildUnusedInvitesQuery(orgId) {
  return firestore.collection('invites').where('orgId', '==', orgId).where('usedBy', '==', null);
}

export async function listOpenInvites(orgId) {
  const { docs } = await buildUnusedInvitesQuery(orgId).get();
  return docs
    .map(readSnapshot)
    .filter(isInviteOpen)
    .sort((left, right) => right.expiresAt - left.expiresAt);
}

/** An admin who loses that role must not regain it through a code that they kept. */
export async function listInviteReferencesByCreator(transaction, orgId, uid) {
  const query = buildUnusedInvitesQuery(orgId).where('createdBy', '==', uid);
  return (await transaction.get(query)).docs.map(snapshot => snapshot.ref);
}

/** `email` is the address that it is mailed to, or null. Anyone who has the code can use it. */
export async function insertInvite({ orgId, access, email, createdBy = null }) {
  const expiresAt = Date.now() + INVITE_LIFETIME_DAYS * DAY_MS;
  const invite = {
    code: createInviteCode(),
    orgId,
    access,
    email,
    createdBy,
    expiresAt,
    usedBy: null,
    purgeAt: expiresAt,
  };
  await getInviteReference(invite.code).create(serializeDocument(invite));
  return invite;
}
