import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { idSchema } from '../schemas.js';
import { loadManagedProject } from './access.js';
import { getDescendants, lockNodes } from './nodes.js';
import {
  buildInitialProgress,
  buildProgressCreates,
  buildSummaryUpdate,
  listProgress,
} from './progressRecords.js';

const NODE_COLLECTIONS = ['departmentProgress', 'deliveries', 'notes', 'checklistItems'];

async function buildRecordDeletes(reader, projectId, nodeIds) {
  const changes = [];
  for (const collection of NODE_COLLECTIONS) {
    const records = await reader.listDocuments(collection, [['projectId', '==', projectId]]);
    changes.push(
      ...records
        .filter(record => nodeIds.has(record.nodeId))
        .map(record => buildDelete(collection, record)),
    );
  }
  return changes;
}

/** Tasks outlive their episode and the delivery that they came from. */
async function buildTaskUpdates(reader, projectId, deletedIds) {
  const tasks = await reader.listDocuments('tasks', [['projectId', '==', projectId]]);
  return tasks.flatMap(task => {
    const fields = {
      ...(deletedIds.has(task.nodeId) && { nodeId: projectId }),
      ...(deletedIds.has(task.source?.deliveryId) && { source: null }),
    };
    return Object.keys(fields).length > 0 ? [buildUpdate('tasks', task, fields)] : [];
  });
}

async function buildNotificationDeletes(reader, projectId, deletedIds) {
  const notifications = await reader.listDocuments('notifications', [
    ['projectId', '==', projectId],
    ['type', '==', 'delivery_rejected'],
  ]);
  return notifications
    .filter(notification => deletedIds.has(notification.targetId))
    .map(notification => buildDelete('notifications', notification));
}

/** A branch that loses its last episode has departments of its own again. */
async function buildEmptiedBranchChanges(reader, project, node, nodes) {
  const branch = nodes.find(candidate => candidate.id === node.parentId);
  if (!branch || getDescendants(nodes, branch.id).length > 1) {
    return [];
  }
  const leadRecords = await listProgress(reader, project.id, project.id);
  const departments = buildInitialProgress(project.departments, leadRecords);
  return [
    ...buildProgressCreates({
      projectId: project.id,
      nodeId: branch.id,
      idPrefix: `${node.id}-parent`,
      departments,
    }),
    buildSummaryUpdate(branch, departments),
  ];
}

export const deleteNode = {
  schema: z.strictObject({ projectId: idSchema, nodeId: idSchema }),
  describe: () => ({ title: 'Deleted episode or branch', fields: {} }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, nodeId } = payload;
    const project = await loadManagedProject(context);
    const nodes = await lockNodes(reader, projectId);
    const node = await reader.getDocument('nodes', nodeId, projectId);
    const deletedNodes = [node, ...getDescendants(nodes, nodeId)];
    const deletes = [
      ...deletedNodes.map(deletedNode => buildDelete('nodes', deletedNode)),
      ...(await buildRecordDeletes(reader, projectId, new Set(deletedNodes.map(({ id }) => id)))),
    ];
    const deletedIds = new Set(deletes.map(change => change.id));
    return {
      changes: [
        ...deletes,
        ...(await buildTaskUpdates(reader, projectId, deletedIds)),
        ...(await buildNotificationDeletes(reader, projectId, deletedIds)),
        ...(await buildEmptiedBranchChanges(reader, project, node, nodes)),
      ],
      activity: { projectId, summary: `deleted ${node.title}` },
    };
  },
};
