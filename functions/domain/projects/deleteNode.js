import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { buildDeliveryDeletes } from '../deliveries/buildDeliveryDeletes.js';
import { idSchema } from '../schemas.js';
import { loadManagedProject } from './access.js';
import { getDescendants, lockNodes } from './nodes.js';
import {
  buildInitialProgress,
  buildProgressCreates,
  buildSummaryUpdate,
  listProgress,
} from './progressRecords.js';

const NODE_COLLECTIONS = ['departmentProgress', 'notes', 'checklistItems'];

/** Deletes the records of the nodes `nodeIds`. Their tasks stay, and move to the project. */
async function buildRecordChanges(reader, projectId, nodeIds) {
  async function listRecords(collection) {
    const records = await reader.listDocuments(collection, [['projectId', '==', projectId]]);
    return records.filter(record => nodeIds.has(record.nodeId));
  }

  const changes = await buildDeliveryDeletes(reader, await listRecords('deliveries'));
  for (const collection of NODE_COLLECTIONS) {
    const records = await listRecords(collection);
    changes.push(...records.map(record => buildDelete(collection, record)));
  }
  const tasks = await listRecords('tasks');
  return [...changes, ...tasks.map(task => buildUpdate('tasks', task, { nodeId: projectId }))];
}

/** A branch that loses its last episode has departments of its own again. */
async function buildEmptiedBranchChanges(reader, project, node, nodes) {
  const branch = nodes.find(candidate => candidate.id === node.parentId);
  if (!branch || getDescendants(nodes, branch.id).length > 1) {
    return [];
  }
  const leadRecords = await listProgress(reader, project.id, project.id);
  const departments = buildInitialProgress(project.departments, leadRecords, project.memberIds);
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
    const deletedIds = new Set(deletedNodes.map(({ id }) => id));
    return {
      changes: [
        ...deletedNodes.map(deletedNode => buildDelete('nodes', deletedNode)),
        ...(await buildRecordChanges(reader, projectId, deletedIds)),
        ...(await buildEmptiedBranchChanges(reader, project, node, nodes)),
      ],
      activity: { projectId, summary: `deleted ${node.title}` },
    };
  },
};
