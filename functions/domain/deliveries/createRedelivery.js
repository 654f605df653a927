import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { Refusal } from '../Refusal.js';
import { dateSchema, idSchema } from '../schemas.js';
import { buildDelivery } from './buildDelivery.js';
import { buildDeliveryActivity, describeDeliveryFields } from './describeDelivery.js';
import { loadManagedDelivery } from './loadDelivery.js';
import { deliveryKeyShape } from './schemas.js';

const COPIED_FIELD_NAMES = [
  'projectId',
  'nodeId',
  'title',
  'format',
  'recipient',
  'recipientType',
  'language',
  'durationSeconds',
  'aspectRatio',
];

async function assertRedeliverable(reader, delivery) {
  if (delivery.status !== 'accepted') {
    throw new Refusal('invalid_transition', 'Only an accepted delivery can be redelivered.');
  }
  await reader.acquireLock(`redelivery-${delivery.id}`);
  const redeliveries = await reader.listDocuments('deliveries', [
    ['projectId', '==', delivery.projectId],
    ['previousDeliveryId', '==', delivery.id],
  ]);
  if (redeliveries.length > 0) {
    throw new Refusal('already_redelivered', `${delivery.title} already has a newer version.`);
  }
}

export const createRedelivery = {
  schema: z.strictObject({ ...deliveryKeyShape, redeliveryId: idSchema, dueDate: dateSchema }),
  describe: payload => ({ title: 'Redelivery', fields: describeDeliveryFields(payload) }),
  async getResult(context) {
    const { redeliveryId, dueDate } = context.payload;
    const { project, delivery } = await loadManagedDelivery(context);
    await assertRedeliverable(context.reader, delivery);
    const redelivery = buildDelivery(context, {
      ...Object.fromEntries(COPIED_FIELD_NAMES.map(name => [name, delivery[name]])),
      id: redeliveryId,
      dueDate,
      assigneeUid: project.memberIds.includes(delivery.assigneeUid) ? delivery.assigneeUid : null,
      version: delivery.version + 1,
      previousDeliveryId: delivery.id,
    });
    return {
      changes: [buildCreate('deliveries', redelivery)],
      activity: buildDeliveryActivity(
        redelivery,
        `started v${redelivery.version} of ${delivery.title} as a redelivery`,
      ),
    };
  },
};
