import { z } from 'zod';
import { TASK_STATUS_LABELS } from '../labels.js';
import { createTextSchema, dateSchema, idSchema } from '../schemas.js';

export const MAX_TASK_TITLE_LENGTH = 200;
export const TASK_PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };

export const taskStatusSchema = z.enum(Object.keys(TASK_STATUS_LABELS));

/** `nodeId` is the project's id for a task that belongs to no episode. */
export const taskFieldsSchema = z.strictObject({
  title: createTextSchema(MAX_TASK_TITLE_LENGTH, 'Enter a title'),
  nodeId: idSchema,
  assigneeUid: idSchema,
  dueDate: dateSchema.nullable(),
  priority: z.enum(Object.keys(TASK_PRIORITY_LABELS), 'Choose a priority'),
});

export const taskSourceSchema = z
  .discriminatedUnion('type', [
    z.strictObject({
      type: z.literal('delivery'),
      deliveryId: idSchema,
      noteId: idSchema.nullable(),
    }),
    z.strictObject({ type: z.literal('message'), messageId: idSchema }),
  ])
  .nullable();
