import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { PROJECT_STATUS_LABELS } from '../labels.js';
import { assertCoordinator } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { loadManagedProject, loadProject } from './access.js';
import { listNodes } from './nodes.js';
import { getProjectPercent } from './progress.js';
import { PROJECT_STATUSES } from './schemas.js';

export const ACTIVE_STATUSES = PROJECT_STATUSES.filter(status => status !== 'archived');

function buildStatusResult(project, fields, summary) {
  const details = { oldStatus: project.status, newStatus: fields.status };
  return {
    changes: [buildUpdate('projects', project, fields)],
    activity: { projectId: project.id, summary, details },
  };
}

export const setProjectStatus = {
  schema: z.strictObject({
    projectId: idSchema,
    status: z.enum(ACTIVE_STATUSES, 'Choose a status'),
  }),
  describe: ({ status }) => ({
    title: 'Project status',
    fields: { Status: PROJECT_STATUS_LABELS[status] },
  }),
  async getResult(context) {
    const { status } = context.payload;
    const project = await loadManagedProject(context);
    const summary = `set ${project.name} to ${PROJECT_STATUS_LABELS[status]}`;
    return buildStatusResult(project, { status }, summary);
  },
};

export const archiveProject = {
  schema: z.strictObject({ projectId: idSchema }),
  describe: () => ({ title: 'Archived project', fields: {} }),
  async getResult(context) {
    const project = await loadManagedProject(context);
    const archivedPercent = getProjectPercent(project, await listNodes(context.reader, project.id));
    const fields = { status: 'archived', statusBeforeArchive: project.status, archivedPercent };
    return buildStatusResult(project, fields, `archived ${project.name}`);
  },
};

export const restoreProject = {
  schema: z.strictObject({ projectId: idSchema }),
  describe: () => ({ title: 'Restored project', fields: {} }),
  async getResult(context) {
    assertCoordinator(context.member);
    const project = await loadProject(context);
    if (project.status !== 'archived') {
      throw new Refusal('not_archived', 'This project was already restored.');
    }
    const status = project.statusBeforeArchive ?? 'in_post';
    const fields = { status, statusBeforeArchive: null, archivedPercent: null };
    return buildStatusResult(project, fields, `restored ${project.name}`);
  },
};
