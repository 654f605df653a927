import { addDelivery } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { addTask } from '../../../tests/support/tasks.js';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

describe.each([
  ['deleteDelivery', key => key],
  ['deleteDeliveries', ({ projectId, deliveryId }) => ({ projectId, deliveryIds: [deliveryId] })],
])('%s', (name, buildPayload) => {
  const deleteDelivery = key => team.coordinator.applyMutation(name, buildPayload(key));

  test('unlinks the tasks that came from the delivery', async () => {
    const key = await addDelivery(team.coordinator, 'series');
    const source = { type: 'delivery', deliveryId: key.deliveryId, noteId: null };
    await addTask(team.coordinator, { id: 'series' }, team.member, { source });
    await deleteDelivery(key);
    expect(team.listDocuments('tasks')).toMatchObject([{ source: null }]);
  });

  test('unlinks the redelivery', async () => {
    const key = await addDelivery(team.coordinator, 'series', { status: 'accepted' });
    await team.coordinator.applyMutation('createRedelivery', {
      ...key,
      redeliveryId: 'next',
      dueDate: '2027-03-01',
    });
    await deleteDelivery(key);
    expect(team.listDocuments('deliveries')).toMatchObject([{ previousDeliveryId: null }]);
  });

  test('deletes only the notifications of this delivery', async () => {
    const key = await addDelivery(team.coordinator, 'series', { status: 'rejected' });
    const otherKey = await addDelivery(team.coordinator, 'series', { status: 'rejected' });
    await deleteDelivery(key);
    expect(team.listDocuments('notifications')).toMatchObject([{ targetId: otherKey.deliveryId }]);
  });
});
