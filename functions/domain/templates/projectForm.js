import { z } from 'zod';
import { departmentsFormSchema } from '../projects/departments.js';
import { projectFieldsSchema } from '../projects/schemas.js';
import { idSchema } from '../schemas.js';

export const MAX_TEMPLATE_NODE_COUNT = 78;
const NODE_COUNT_MESSAGE = `Enter a whole number from 0 to ${MAX_TEMPLATE_NODE_COUNT}`;

export const templateNodeCountSchema = z
  .int(NODE_COUNT_MESSAGE)
  .min(0, NODE_COUNT_MESSAGE)
  .max(MAX_TEMPLATE_NODE_COUNT, NODE_COUNT_MESSAGE);

export const projectFormSchema = z.object({
  ...projectFieldsSchema.shape,
  ...departmentsFormSchema.shape,
});

/** `source` says what a new project starts from. */
export const newProjectFormSchema = z.discriminatedUnion('source', [
  projectFormSchema.extend({ source: z.literal('blank') }),
  projectFormSchema.extend({ source: z.literal('template'), nodeCount: templateNodeCountSchema }),
  projectFormSchema.extend({ source: z.literal('project'), sourceProjectId: idSchema }),
]);
