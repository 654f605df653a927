import { z } from 'zod';
import { buildUpsert } from '../changes.js';
import { assertProject } from '../permissions.js';
import { idSchema } from '../schemas.js';

export const MAX_RECENT_PROJECT_COUNT = 10;

export const openProject = {
  schema: z.strictObject({ projectId: idSchema }),
  isSilent: true,
  async getResult({ payload: { projectId }, member, occurredAt }) {
    assertProject(member, projectId);
    const { uid } = member;
    const recentProject = { id: `${uid}_${projectId}`, projectId, uid, openedAt: occurredAt };
    return { changes: [buildUpsert('recentProjects', recentProject)] };
  },
};
