import { z } from 'zod';
import { buildCreate, buildUpdate } from '../changes.js';
import { assertTeamMember, loadManagedProject, loadNode } from '../projects/access.js';
import { buildDelivery } from './buildDelivery.js';
import { buildDeliveryDeletes } from './buildDeliveryDeletes.js';
import { buildDeliveryActivity, describeDeliveryFields } from './describeDelivery.js';
import { loadManagedDelivery } from './loadDelivery.js';
import { deliveryFieldsSchema, deliveryKeyShape } from './schemas.js';

async function assertReferences(reader, project, { nodeId, assigneeUid }) {
  if (nodeId) {
    await loadNode(reader, project, nodeId);
  }
  if (assigneeUid) {
    assertTeamMember(project, assigneeUid, 'assigneeUid');
  }
}

export const createDelivery = {
  schema: deliveryFieldsSchema.extend(deliveryKeyShape),
  describe: payload => ({
    title: 'New delivery',
    fields: describeDeliveryFields(payload),
    editRouteName: 'DeliveryForm',
  }),
  async getResult(context) {
    const { deliveryId, ...fields } = context.payload;
    await assertReferences(context.reader, await loadManagedProject(context), fields);
    const delivery = buildDelivery(context, { id: deliveryId, ...fields });
    return {
      changes: [buildCreate('deliveries', delivery)],
      activity: buildDeliveryActivity(delivery, `added the delivery ${delivery.title}`),
    };
  },
};

export const updateDelivery = {
  schema: z.strictObject({ ...deliveryKeyShape, fields: deliveryFieldsSchema.partial() }),
  describe: ({ fields }) => ({
    title: 'Edited delivery',
    fields: describeDeliveryFields(fields),
    editRouteName: 'DeliveryForm',
  }),
  async getResult(context) {
    const { fields } = context.payload;
    const { project, delivery } = await loadManagedDelivery(context);
    await assertReferences(context.reader, project, fields);
    const updatedDelivery = { ...delivery, ...fields };
    return {
      changes: [buildUpdate('deliveries', delivery, fields)],
      activity: buildDeliveryActivity(
        updatedDelivery,
        `edited the delivery ${updatedDelivery.title}`,
        { fieldNames: Object.keys(fields) },
      ),
    };
  },
};

export const deleteDelivery = {
  schema: z.strictObject(deliveryKeyShape),
  describe: () => ({ title: 'Deleted delivery', fields: {} }),
  async getResult(context) {
    const { delivery } = await loadManagedDelivery(context);
    return {
      changes: await buildDeliveryDeletes(context.reader, [delivery]),
      activity: buildDeliveryActivity(delivery, `deleted the delivery ${delivery.title}`),
    };
  },
};
