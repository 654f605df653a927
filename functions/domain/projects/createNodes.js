import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { assertRecordCount, buildContentCreates, contentsShape } from '../templates/contents.js';
import { loadManagedProject, loadNode } from './access.js';
import {
  assertUniqueNumbers,
  formatNodeCount,
  getDescendants,
  getEpisodes,
  lockNodes,
} from './nodes.js';
import {
  buildInitialProgress,
  buildNodeCreates,
  buildSummaryUpdate,
  findDepartment,
  listProgress,
} from './progressRecords.js';
import {
  departmentsSchema,
  MAX_NODE_BATCH_SIZE,
  MAX_NODE_COUNT,
  nodeFieldsSchema,
  NODE_TYPES,
  PROGRESS_DESTINATIONS,
} from './schemas.js';

export const MAIN_BRANCH_TITLE = 'Main';

/** Without `departments`, the node starts with the project's. */
export const newNodeSchema = z.strictObject({
  nodeId: idSchema,
  ...nodeFieldsSchema.shape,
  departments: departmentsSchema.optional(),
  ...contentsShape,
});

function assertPlacement({ type, parentId, nodes: newNodes }, parent, nodes) {
  if (parentId && (type !== 'episode' || parent?.type !== 'branch')) {
    throw new Refusal('invalid', 'Only episodes can go inside a branch.');
  }
  if (nodes.length + newNodes.length > MAX_NODE_COUNT) {
    throw new Refusal('limit', `A project holds at most ${MAX_NODE_COUNT} episodes and branches.`);
  }
  if (type === 'episode') {
    assertUniqueNumbers([...getEpisodes(nodes, parentId), ...newNodes]);
  }
}

/** A request that names no destination still keeps progress, which may be newer than the phone's. */
function getDestination({ type, parentId, progressDestination }, progressRecords) {
  if (!progressRecords.some(record => record.percent > 0)) {
    return 'discard';
  }
  const destination = progressDestination ?? (type === 'branch' ? 'main_branch' : 'first_node');
  return parentId && destination === 'main_branch' ? 'first_node' : destination;
}

/** A project keeps its records at 0%, for the leads that new nodes start with. A branch loses them. */
function buildProgressReset(project, parent, progressRecords) {
  if (parent) {
    return [
      ...progressRecords.map(record => buildDelete('departmentProgress', record)),
      buildSummaryUpdate(parent, []),
    ];
  }
  return [
    ...progressRecords
      .filter(record => record.percent > 0)
      .map(record => buildUpdate('departmentProgress', record, { percent: 0 })),
    buildUpdate('projects', project, { percent: 0 }),
  ];
}

function mergeProgress(initialProgress, movedRecords) {
  return [
    ...initialProgress.map(record => findDepartment(movedRecords, record.department) ?? record),
    ...movedRecords.filter(
      record => record.percent > 0 && !findDepartment(initialProgress, record.department),
    ),
  ];
}

function buildMainBranch({ projectId, nodes: [firstNode] }, progressRecords) {
  const fields = { type: 'branch', title: MAIN_BRANCH_TITLE, number: 0, dueDate: null };
  const branch = { id: `${firstNode.nodeId}-main`, projectId, parentId: null, ...fields };
  return buildNodeCreates(branch, progressRecords);
}

export const createNodes = {
  schema: z.strictObject({
    projectId: idSchema,
    parentId: idSchema.nullable(),
    type: z.enum(NODE_TYPES),
    nodes: z
      .array(newNodeSchema)
      .min(1)
      .max(MAX_NODE_BATCH_SIZE, `Add at most ${MAX_NODE_BATCH_SIZE} at once`),
    progressDestination: z.enum(PROGRESS_DESTINATIONS).optional(),
  }),
  describe: ({ type, nodes }) => ({
    title: `Add ${formatNodeCount(nodes.length, type)}`,
    fields: { Title: nodes.map(node => node.title).join(', '), Due: nodes[0].dueDate },
    // The payload does not name the episode whose structure it copies, so no form can restore that.
    editRouteName: nodes[0].departments ? undefined : 'NodeForm',
  }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, parentId, type } = payload;
    const project = await loadManagedProject(context);
    const ownerId = parentId ?? projectId;
    const nodes = await lockNodes(reader, projectId);
    const parent = await loadNode(reader, project, ownerId);
    assertPlacement(payload, parent, nodes);

    const projectProgress = await listProgress(reader, projectId, projectId);
    const ownerProgress = parent ? await listProgress(reader, projectId, ownerId) : projectProgress;
    const isFirst = getDescendants(nodes, ownerId).length === 0;
    const destination = getDestination(payload, isFirst ? ownerProgress : []);
    const leadRecords = [...ownerProgress, ...projectProgress];

    const nodeCreates = payload.nodes.flatMap((newNode, index) => {
      const { nodeId: id, title, number, dueDate, departments = project.departments } = newNode;
      const movedRecords = destination === 'first_node' && index === 0 ? ownerProgress : [];
      return [
        ...buildNodeCreates(
          { id, projectId, parentId, type, title, number, dueDate },
          mergeProgress(
            buildInitialProgress(departments, leadRecords, project.memberIds),
            movedRecords,
          ),
        ),
        ...buildContentCreates(context, id, newNode),
      ];
    });
    assertRecordCount(nodeCreates);
    const nodeCount = payload.nodes.length;
    const subject = nodeCount > 1 ? formatNodeCount(nodeCount, type) : payload.nodes[0].title;
    return {
      changes: [
        ...(destination === 'main_branch' ? buildMainBranch(payload, ownerProgress) : []),
        ...nodeCreates,
        ...(isFirst ? buildProgressReset(project, parent, ownerProgress) : []),
      ],
      activity: {
        projectId,
        nodeId: nodeCount > 1 ? ownerId : payload.nodes[0].nodeId,
        summary: `added ${subject} to ${parent?.title ?? project.name}`,
      },
    };
  },
};
