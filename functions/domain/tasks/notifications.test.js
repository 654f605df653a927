import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { addTask } from '../../../tests/support/tasks.js';

let team;
let key;

beforeEach(async () => {
  team = await createDeliveryTeam();
  key = await addTask(team.coordinator, { id: 'series' }, team.member);
});

test('deleting a task deletes its notification', async () => {
  await team.coordinator.applyMutation('deleteTask', key);
  expect(team.listDocuments('notifications')).toEqual([]);
});

test('reassigning a task leaves only the new assignee’s notification', async () => {
  const assigneeUid = team.producer.uid;
  await team.coordinator.applyMutation('updateTask', { ...key, fields: { assigneeUid } });
  expect(team.listDocuments('notifications')).toMatchObject([{ uid: assigneeUid }]);
});
