import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { loadManagedProject } from '../projects/access.js';
import { createNotFoundRefusal, Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildDeliveryDeletes } from './buildDeliveryDeletes.js';
import { describeDeliveryFields, formatDeliveryCount } from './describeDelivery.js';
import {
  deliveryFieldsSchema,
  MAX_BULK_COUNT,
  transitionSchema,
  versionSchema,
} from './schemas.js';
import {
  assertSameVersion,
  buildRejectionNotifications,
  getTransitionFields,
} from './transitions.js';

const selectionSchema = z.strictObject({
  projectId: idSchema,
  deliveryIds: z
    .array(idSchema)
    .min(1, 'Select at least one delivery')
    .max(MAX_BULK_COUNT, `Select at most ${MAX_BULK_COUNT} deliveries at once`),
});

/** Leaves out the deliveries that were deleted after they were selected. */
async function loadSelection(context) {
  const project = await loadManagedProject(context);
  const documents = await Promise.all(
    [...new Set(context.payload.deliveryIds)].map(id =>
      context.reader.findDocument('deliveries', id, project.id),
    ),
  );
  const deliveries = documents.filter(Boolean);
  if (deliveries.length === 0) {
    throw createNotFoundRefusal();
  }
  return { project, deliveries };
}

function describeSelection({ deliveryIds }, fields) {
  return {
    title: `Change to ${formatDeliveryCount(deliveryIds.length)}`,
    fields: describeDeliveryFields(fields),
  };
}

function buildSelectionActivity(deliveries, verb, outcome = '') {
  return {
    projectId: deliveries[0].projectId,
    summary: `${verb} ${formatDeliveryCount(deliveries.length)} ${outcome}`.trim(),
    details: { deliveryIds: deliveries.map(delivery => delivery.id) },
  };
}

export const setDeliveriesStatus = {
  schema: selectionSchema.extend({
    transition: transitionSchema.refine(
      transition => !transition.qcNotes?.length,
      'Add QC notes to each delivery by itself',
    ),
    versionsById: z.record(idSchema, versionSchema).optional(),
  }),
  describe: payload => describeSelection(payload, payload.transition),
  async getResult(context) {
    const { transition, versionsById = {} } = context.payload;
    const { status } = transition;
    const { project, deliveries: selection } = await loadSelection(context);
    const deliveries = selection.filter(delivery => delivery.status !== status);
    if (deliveries.length === 0) {
      throw new Refusal('invalid_transition', `These deliveries are already ${status}.`);
    }
    deliveries.forEach(delivery => assertSameVersion(delivery, versionsById[delivery.id]));
    const updates = deliveries.map(delivery =>
      buildUpdate('deliveries', delivery, getTransitionFields(context, delivery, transition)),
    );
    const notifications =
      status === 'rejected' ? await buildRejectionNotifications(context, project, deliveries) : [];
    return {
      changes: [...updates, ...notifications],
      activity: buildSelectionActivity(deliveries, 'marked', `as ${status}`),
    };
  },
};

export const updateDeliveries = {
  schema: selectionSchema.extend({
    fields: deliveryFieldsSchema
      .pick({ dueDate: true, recipient: true, recipientType: true })
      .partial(),
  }),
  describe: payload => describeSelection(payload, payload.fields),
  async getResult(context) {
    const { fields } = context.payload;
    const { deliveries } = await loadSelection(context);
    const verb = fields.dueDate ? 'changed the due date of' : 'changed the recipient of';
    return {
      changes: deliveries.map(delivery => buildUpdate('deliveries', delivery, fields)),
      activity: buildSelectionActivity(deliveries, verb),
    };
  },
};

export const deleteDeliveries = {
  schema: selectionSchema,
  describe: ({ deliveryIds }) => ({
    title: `Deleted ${formatDeliveryCount(deliveryIds.length)}`,
    fields: {},
  }),
  async getResult(context) {
    const { deliveries } = await loadSelection(context);
    return {
      changes: await buildDeliveryDeletes(context.reader, deliveries),
      activity: buildSelectionActivity(deliveries, 'deleted'),
    };
  },
};
