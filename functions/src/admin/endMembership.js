import { FieldValue } from 'firebase-admin/firestore';
import { buildUpdate } from '../../domain/changes.js';
import { createReader } from '../../domain/createReader.js';
import { loadActiveMember } from '../../domain/members/loadMember.js';
import { assertAnotherAdmin, buildTeamRemovals } from '../../domain/members/membership.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { updateAccount } from '../signIn/sessions.js';
import { buildAdminActivity } from './buildAdminActivity.js';
import { buildForcedTimerStop } from './buildForcedTimerStop.js';
import { listInviteReferencesByCreator } from './invites.js';

/**
 * Ends the membership of `uid`, who leaves if they are `actorUid` and is removed otherwise. Their work
 * stays. The only member may leave, which closes the studio. Returns the written records.
 */
export function endMembership({ orgId, uid, actorUid }) {
  return runOrganizationTransaction(orgId, async (source, transaction) => {
    const reader = createReader(source);
    await reader.acquireLock('members');
    const member = await loadActiveMember(reader, uid);
    const activeMembers = await reader.listDocuments('members', [['status', '==', 'active']]);
    if (activeMembers.length > 1) {
      assertAnotherAdmin(activeMembers, uid);
    }
    const inviteReferences = await listInviteReferencesByCreator(transaction, orgId, uid);
    const summary = uid === actorUid ? 'left the studio' : 'removed a member';
    const records = await writeChanges(source, [
      buildUpdate('members', member, { status: 'removed' }),
      ...(await buildTeamRemovals(reader, { uid, role: 'member', projectIds: [] })),
      ...(await buildForcedTimerStop(source, uid)),
      buildAdminActivity({ action: 'endMembership', actorUid, summary, details: { uid } }),
    ]);
    inviteReferences.forEach(reference => transaction.delete(reference));
    updateAccount(transaction, uid, { orgId: null, formerOrgIds: FieldValue.arrayUnion(orgId) });
    return records;
  });
}
