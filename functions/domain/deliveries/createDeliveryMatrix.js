import { buildCreate } from '../changes.js';
import { loadManagedProject, loadNode } from '../projects/access.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildDelivery } from './buildDelivery.js';
import { describeDeliveryFields, formatDeliveryCount } from './describeDelivery.js';
import { formatDuration, listCombinations, listNewCombinations } from './matrix.js';
import { matrixFieldsSchema, MAX_BULK_COUNT } from './schemas.js';

function assertCombinationCount(count) {
  if (count === 0) {
    throw new Refusal('invalid', 'Choose at least one language, duration or aspect ratio.');
  }
  if (count > MAX_BULK_COUNT) {
    throw new Refusal('invalid', `That makes ${count}. Create at most ${MAX_BULK_COUNT} at once.`);
  }
}

export const createDeliveryMatrix = {
  schema: matrixFieldsSchema.extend({ projectId: idSchema, idPrefix: idSchema.max(64) }),
  describe: payload => ({
    title: 'Delivery matrix',
    fields: {
      Name: payload.name,
      Languages: payload.languages.join(', '),
      Durations: payload.durations.map(formatDuration).join(', '),
      'Aspect ratios': payload.aspectRatios.join(', '),
      ...describeDeliveryFields(payload),
    },
    editRouteName: 'DeliveryMatrix',
  }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, nodeId, idPrefix, format, recipient, dueDate } = payload;
    await loadNode(reader, await loadManagedProject(context), nodeId);
    assertCombinationCount(listCombinations(payload).length);
    await reader.acquireLock(`deliveries-${projectId}`);
    const deliveries = await reader.listDocuments('deliveries', [
      ['projectId', '==', projectId],
      ['nodeId', '==', nodeId],
    ]);
    const combinations = listNewCombinations(payload, deliveries);
    if (combinations.length === 0) {
      throw new Refusal('already_exists', 'All of these deliveries already exist.');
    }
    const sharedFields = { projectId, nodeId, format, recipient, dueDate };
    return {
      changes: combinations.map((combination, index) => {
        const id = `${idPrefix}-${String(index).padStart(3, '0')}`;
        const delivery = buildDelivery(context, { id, ...sharedFields, ...combination });
        return buildCreate('deliveries', delivery);
      }),
      activity: {
        projectId,
        nodeId,
        summary: `added ${formatDeliveryCount(combinations.length)}`,
        details: { deliveryCount: combinations.length },
      },
    };
  },
};
