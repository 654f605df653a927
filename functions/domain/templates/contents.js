import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { buildChecklistCreates } from '../checklists/buildChecklistCreates.js';
import { checklistTextsSchema } from '../checklists/schemas.js';
import { buildDelivery } from '../deliveries/buildDelivery.js';
import {
  aspectRatioSchema,
  deliveryFieldsSchema,
  durationSchema,
  languageSchema,
  MAX_BULK_COUNT,
} from '../deliveries/schemas.js';
import { Refusal } from '../Refusal.js';

// Keeps one outbox entry below the size that Android can read back.
const MAX_STRUCTURE_RECORD_COUNT = 2500;

const plannedDeliverySchema = deliveryFieldsSchema
  .pick({ title: true, format: true, recipient: true, recipientType: true, dueDate: true })
  .extend({
    language: languageSchema.or(z.literal('')).optional(),
    durationSeconds: durationSchema.nullable().optional(),
    aspectRatio: aspectRatioSchema.or(z.literal('')).optional(),
  });

/** The deliveries and checklist that a new project or node starts with. */
export const contentsShape = {
  deliveries: z
    .array(plannedDeliverySchema)
    .max(MAX_BULK_COUNT, `Copy at most ${MAX_BULK_COUNT} deliveries. Untick some.`)
    .optional(),
  checklistTexts: checklistTextsSchema.optional(),
};

export function buildContentCreates(context, nodeId, { deliveries = [], checklistTexts = [] }) {
  const { projectId } = context.payload;
  return [
    ...deliveries.map((fields, index) =>
      buildCreate(
        'deliveries',
        buildDelivery(context, { ...fields, id: `${nodeId}-d${index}`, projectId, nodeId }),
      ),
    ),
    ...buildChecklistCreates({ projectId, nodeId, idPrefix: `${nodeId}-c`, texts: checklistTexts }),
  ];
}

export function assertRecordCount(changes) {
  if (changes.length > MAX_STRUCTURE_RECORD_COUNT) {
    throw new Refusal(
      'limit',
      'That is too much to create at once. Start with fewer episodes, or untick some items.',
    );
  }
}
