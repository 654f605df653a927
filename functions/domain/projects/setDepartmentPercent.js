import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { canCoordinate } from '../permissions.js';
import { createForbiddenRefusal, Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { loadActiveProject, loadNode } from './access.js';
import { lockNodes } from './nodes.js';
import { buildSummaryUpdate, listProgress } from './progressRecords.js';
import { percentSchema } from './schemas.js';

export function canSetPercent(member, progress) {
  return canCoordinate(member) || progress.leadUid === member.uid;
}

export const setDepartmentPercent = {
  schema: z.strictObject({ projectId: idSchema, progressId: idSchema, percent: percentSchema }),
  describe: ({ percent }) => ({
    title: 'Department progress',
    fields: { Progress: `${percent}%` },
  }),
  async getResult(context) {
    const { payload, member, reader } = context;
    const { projectId, progressId, percent } = payload;
    const project = await loadActiveProject(context);
    const progress = await reader.getDocument('departmentProgress', progressId, projectId);
    if (!canSetPercent(member, progress)) {
      throw createForbiddenRefusal('Only the department’s lead or a coordinator can change this.');
    }
    const { nodeId, department } = progress;
    await reader.acquireLock(`progress-${nodeId}`);
    const node = await loadNode(reader, project, nodeId);
    if (!node && (await lockNodes(reader, projectId)).length > 0) {
      throw new Refusal(
        'progress_moved',
        'This project now tracks progress in its episodes and branches. Set it there.',
      );
    }
    const nodeProgress = (await listProgress(reader, projectId, nodeId)).map(record =>
      record.id === progressId ? { ...record, percent } : record,
    );
    return {
      changes: [
        buildUpdate('departmentProgress', progress, { percent }),
        buildSummaryUpdate(node ?? project, nodeProgress),
      ],
      activity: {
        projectId,
        nodeId,
        summary: `moved ${department} from ${progress.percent}% to ${percent}% in ${node?.title ?? project.name}`,
        details: { progressId, department, oldPercent: progress.percent, newPercent: percent },
      },
    };
  },
};
