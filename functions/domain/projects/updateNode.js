import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { idSchema } from '../schemas.js';
import { loadManagedProject } from './access.js';
import { assertUniqueNumbers, getEpisodes, lockNodes } from './nodes.js';
import { nodeFieldsSchema } from './schemas.js';

export const updateNode = {
  schema: z.strictObject({
    projectId: idSchema,
    nodeId: idSchema,
    fields: nodeFieldsSchema.partial(),
  }),
  describe: ({ fields }) => ({
    title: 'Edited episode or branch',
    fields: { Title: fields.title, Number: fields.number, Due: fields.dueDate },
    editRouteName: 'NodeForm',
  }),
  async getResult(context) {
    const { projectId, nodeId, fields } = context.payload;
    await loadManagedProject(context);
    const node = await context.reader.getDocument('nodes', nodeId, projectId);
    if (node.type === 'episode' && fields.number !== undefined) {
      const siblings = getEpisodes(await lockNodes(context.reader, projectId), node.parentId);
      assertUniqueNumbers([...siblings.filter(sibling => sibling.id !== nodeId), fields]);
    }
    return {
      changes: [buildUpdate('nodes', node, fields)],
      activity: {
        projectId,
        nodeId,
        summary: `edited ${fields.title ?? node.title}`,
        details: fields,
      },
    };
  },
};
