import { z } from 'zod';
import { buildUpdate } from '../../domain/changes.js';
import { isOwnMediaKey } from '../../domain/media/keys.js';
import { createForbiddenRefusal } from '../../domain/Refusal.js';
import { idSchema } from '../../domain/schemas.js';
import { endMembership } from '../admin/endMembership.js';
import { buildQuery, getDocumentReference, readDocument } from '../documents.js';
import { auth, firestore } from '../firebase.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { readIdentity } from '../signIn/sessions.js';
import { eraseAccount } from './eraseAccount.js';

export const setProfilePhoto = {
  access: 'member',
  schema: z.strictObject({ photoKey: z.string().max(200).nullable() }),
  async run({ payload: { photoKey }, caller: { orgId, member }, gateways }) {
    if (photoKey !== null && !isOwnMediaKey(member, photoKey, 'avatars')) {
      throw createForbiddenRefusal();
    }
    const records = await runOrganizationTransaction(orgId, source =>
      writeChanges(source, [buildUpdate('members', member, { photoKey })]),
    );
    if (member.photoKey && member.photoKey !== photoKey) {
      await gateways.mediaStore.removeObject(member.photoKey);
    }
    return records;
  },
};

export const leaveOrganization = {
  access: 'member',
  schema: z.strictObject({}),
  async run({ caller: { orgId, uid } }) {
    await endMembership({ orgId, uid, actorUid: uid });
    return readIdentity(uid);
  },
};

export const signOutDevice = {
  access: 'session',
  schema: z.strictObject({ sessionId: idSchema }),
  async run({ payload, caller }) {
    await getDocumentReference(caller, 'sessions', payload.sessionId).delete();
    return null;
  },
};

export const signOutEverywhere = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller }) {
    await auth.revokeRefreshTokens(caller.uid);
    await firestore.recursiveDelete(buildQuery(caller, 'sessions'));
    return null;
  },
};

export const deleteAccount = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller: { orgId, uid }, gateways }) {
    if (orgId) {
      await endMembership({ orgId, uid, actorUid: uid });
    }
    await eraseAccount(await readDocument({}, 'accounts', uid), gateways.mediaStore);
    return null;
  },
};
