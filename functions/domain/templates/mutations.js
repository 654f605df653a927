import { z } from 'zod';
import { newNodeSchema } from '../projects/createNodes.js';
import { createProject } from '../projects/createProject.js';
import { assertUniqueNumbers, getEpisodes } from '../projects/nodes.js';
import { buildInitialProgress, buildNodeCreates } from '../projects/progressRecords.js';
import { MAX_NODE_COUNT, NODE_TYPES } from '../projects/schemas.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { assertRecordCount, buildContentCreates, contentsShape } from './contents.js';

const structureSchema = z.strictObject({
  ...contentsShape,
  nodes: z
    .array(newNodeSchema.extend({ type: z.enum(NODE_TYPES), parentId: idSchema.nullable() }))
    .max(MAX_NODE_COUNT),
});

function assertHierarchy(nodes) {
  const branchIds = nodes.filter(node => node.type === 'branch').map(node => node.nodeId);
  const isMisplaced = ({ type, parentId }) =>
    parentId !== null && (type === 'branch' || !branchIds.includes(parentId));
  if (nodes.some(isMisplaced)) {
    throw new Refusal('invalid', 'Only episodes can go inside a branch.');
  }
  [null, ...branchIds].forEach(parentId => assertUniqueNumbers(getEpisodes(nodes, parentId)));
}

function buildStructureCreates(context) {
  const { projectId, departments: projectDepartments, structure } = context.payload;
  const parentIds = new Set(structure.nodes.map(node => node.parentId));
  const nodeCreates = structure.nodes.flatMap(node => {
    const { nodeId: id, parentId, type, title, number, dueDate } = node;
    const departments = parentIds.has(id) ? [] : (node.departments ?? projectDepartments);
    return [
      ...buildNodeCreates(
        { id, projectId, parentId, type, title, number, dueDate },
        buildInitialProgress(departments),
      ),
      ...buildContentCreates(context, id, node),
    ];
  });
  return [...nodeCreates, ...buildContentCreates(context, projectId, structure)];
}

/** The phone expands the template into `structure`, so the server creates what the user previewed. */
export const createProjectFromTemplate = {
  schema: createProject.schema.extend({ structure: structureSchema }),
  describe: createProject.describe,
  async getResult(context) {
    const { structure, ...payload } = context.payload;
    const { changes, activity } = await createProject.getResult({ ...context, payload });
    assertHierarchy(structure.nodes);
    const allChanges = [...changes, ...buildStructureCreates(context)];
    assertRecordCount(allChanges);
    return { changes: allChanges, activity };
  },
};
