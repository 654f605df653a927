import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { loadActiveProject } from '../projects/access.js';
import { createForbiddenRefusal, Refusal } from '../Refusal.js';
import {
  buildDeliveryActivity,
  describeDeliveryFields,
  getVersionedTitle,
} from './describeDelivery.js';
import { loadDelivery, loadManagedDelivery } from './loadDelivery.js';
import { deliveryKeyShape, rejectionSchema, transitionSchema, versionSchema } from './schemas.js';
import {
  assertSameVersion,
  buildRejectionNotifications,
  canSetDeliveryStatus,
  getTransitionFields,
} from './transitions.js';

const versionedKeyShape = { ...deliveryKeyShape, version: versionSchema.optional() };

function getTransitionSummary(delivery, status) {
  return status === 'pending'
    ? `started v${delivery.version + 1} of ${delivery.title}`
    : `marked ${getVersionedTitle(delivery)} as ${status}`;
}

export const setDeliveryStatus = {
  schema: z.strictObject({ ...versionedKeyShape, transition: transitionSchema }),
  describe: ({ transition }) => ({
    title: 'Delivery status',
    fields: describeDeliveryFields(transition),
    editRouteName: transition.status === 'rejected' ? 'DeliveryRejection' : undefined,
  }),
  async getResult(context) {
    const { transition, version } = context.payload;
    const { status } = transition;
    const project = await loadActiveProject(context);
    const delivery = await loadDelivery(context);
    if (!canSetDeliveryStatus(context.member, delivery, status)) {
      throw createForbiddenRefusal(
        'Only a coordinator can do this. An assignee can mark their delivery as sent.',
      );
    }
    assertSameVersion(delivery, version);
    const fields = getTransitionFields(context, delivery, transition);
    const notifications =
      status === 'rejected' ? await buildRejectionNotifications(context, project, [delivery]) : [];
    return {
      changes: [buildUpdate('deliveries', delivery, fields), ...notifications],
      activity: buildDeliveryActivity(delivery, getTransitionSummary(delivery, status), {
        oldStatus: delivery.status,
        newStatus: status,
      }),
    };
  },
};

export const updateRejection = {
  schema: rejectionSchema.extend(versionedKeyShape),
  describe: payload => ({
    title: 'Edited rejection',
    fields: describeDeliveryFields(payload),
    editRouteName: 'DeliveryRejection',
  }),
  async getResult(context) {
    const { reason, qcNotes, version } = context.payload;
    const { delivery } = await loadManagedDelivery(context);
    assertSameVersion(delivery, version);
    if (delivery.status !== 'rejected') {
      throw new Refusal('invalid_transition', `${delivery.title} is no longer rejected.`);
    }
    const history = delivery.history.map((entry, index) =>
      index === delivery.history.length - 1 ? { ...entry, reason, qcNotes } : entry,
    );
    return {
      changes: [buildUpdate('deliveries', delivery, { rejectionReason: reason, qcNotes, history })],
      activity: buildDeliveryActivity(
        delivery,
        `edited the rejection of ${getVersionedTitle(delivery)}`,
      ),
    };
  },
};
