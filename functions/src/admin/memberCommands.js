import { z } from 'zod';
import { buildUpdate } from '../../domain/changes.js';
import { createReader } from '../../domain/createReader.js';
import { loadActiveMember } from '../../domain/members/loadMember.js';
import { assertAnotherAdmin, buildTeamRemovals } from '../../domain/members/membership.js';
import { accessSchema, organizationNameSchema } from '../../domain/members/schemas.js';
import { hasSection, isAdmin } from '../../domain/permissions.js';
import { idSchema } from '../../domain/schemas.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { assertProjectsExist } from './assertProjectsExist.js';
import { buildAdminActivity } from './buildAdminActivity.js';
import { buildForcedTimerStop } from './buildForcedTimerStop.js';
import { endMembership } from './endMembership.js';
import { listInviteReferencesByCreator } from './invites.js';

export const updateMember = {
  access: 'admin',
  schema: z.strictObject({ uid: idSchema, access: accessSchema.partial() }),
  async run({ payload: { uid, access }, caller }) {
    await assertProjectsExist(caller.orgId, access.projectIds);
    return runOrganizationTransaction(caller.orgId, async (source, transaction) => {
      const reader = createReader(source);
      await reader.acquireLock('members');
      const member = { ...(await loadActiveMember(reader, uid)), ...access };
      if (!isAdmin(member)) {
        assertAnotherAdmin(
          await reader.listDocuments('members', [
            ['status', '==', 'active'],
            ['role', '==', 'admin'],
          ]),
          uid,
        );
      }
      const inviteReferences = isAdmin(member)
        ? []
        : await listInviteReferencesByCreator(transaction, caller.orgId, uid);
      const records = await writeChanges(source, [
        buildUpdate('members', member, access),
        ...(await buildTeamRemovals(reader, member)),
        ...(hasSection(member, 'work_hours') ? [] : await buildForcedTimerStop(source, uid)),
        buildAdminActivity({
          action: 'updateMember',
          actorUid: caller.uid,
          summary: 'changed a member’s access',
          details: { uid, ...access },
        }),
      ]);
      inviteReferences.forEach(reference => transaction.delete(reference));
      return records;
    });
  },
};

export const removeMember = {
  access: 'admin',
  schema: z.strictObject({ uid: idSchema }),
  run: ({ payload, caller }) =>
    endMembership({ orgId: caller.orgId, uid: payload.uid, actorUid: caller.uid }),
};

export const renameOrganization = {
  access: 'admin',
  schema: z.strictObject({ name: organizationNameSchema }),
  run: ({ payload, caller }) =>
    runOrganizationTransaction(caller.orgId, source =>
      writeChanges(source, [buildUpdate('organizations', { id: caller.orgId }, payload)]),
    ),
};
