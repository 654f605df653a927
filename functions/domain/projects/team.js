import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { formatCount } from '../format.js';
import { loadActiveMember } from '../members/loadMember.js';
import { formatMemberReference } from '../members/references.js';
import { createNotFoundRefusal, Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildAccessGrant, loadManagedProject } from './access.js';
import { buildProgressUpdates, loadOwnerProgress } from './departmentScope.js';
import { lockNodes } from './nodes.js';
import { MAX_TEAM_SIZE } from './schemas.js';

const TEAM_SIZE_MESSAGE = `A team holds at most ${MAX_TEAM_SIZE} people.`;

export const addTeamMembers = {
  schema: z.strictObject({
    projectId: idSchema,
    uids: z.array(idSchema).min(1, 'Choose someone').max(MAX_TEAM_SIZE, TEAM_SIZE_MESSAGE),
  }),
  describe: ({ uids }) => ({
    title: 'Added to the team',
    fields: { People: formatCount(uids.length, 'person', 'people') },
  }),
  async getResult(context) {
    const { projectId, uids } = context.payload;
    const project = await loadManagedProject(context);
    const memberIds = [...new Set([...project.memberIds, ...uids])];
    if (memberIds.length > MAX_TEAM_SIZE) {
      throw new Refusal('limit', TEAM_SIZE_MESSAGE);
    }
    const members = await Promise.all(
      [...new Set(uids)].map(uid => loadActiveMember(context.reader, uid)),
    );
    const names =
      members.length > 3
        ? `${members.length} people`
        : members.map(({ uid }) => formatMemberReference(uid)).join(', ');
    return {
      changes: [
        buildUpdate('projects', project, { memberIds }),
        ...members.flatMap(member => buildAccessGrant(member, projectId)),
      ],
      activity: { projectId, summary: `added ${names} to the team`, details: { uids } },
    };
  },
};

/** The member keeps their access to the project, which only an admin takes away. */
export const removeTeamMember = {
  schema: z.strictObject({ projectId: idSchema, uid: idSchema }),
  describe: () => ({ title: 'Removed from the team', fields: {} }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, uid } = payload;
    const project = await loadManagedProject(context);
    if (!project.memberIds.includes(uid)) {
      throw createNotFoundRefusal();
    }

    const owners = [project, ...(await lockNodes(reader, projectId))];
    const leadUpdates = (await loadOwnerProgress(reader, projectId, owners)).flatMap(target =>
      buildProgressUpdates(target, record => record.leadUid === uid, { leadUid: null }),
    );
    const memberIds = project.memberIds.filter(memberId => memberId !== uid);
    return {
      changes: [buildUpdate('projects', project, { memberIds }), ...leadUpdates],
      activity: {
        projectId,
        summary: `removed ${formatMemberReference(uid)} from the team`,
        details: { uid },
      },
    };
  },
};
