import { addDelivery, TRANSITIONS } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { createId } from '../ids.js';

let team;
let key;

beforeEach(async () => {
  team = await createDeliveryTeam();
  key = await addDelivery(team.coordinator, 'series', { status: 'rejected' });
});

function createTasks(noteIds) {
  const fields = { assigneeUid: team.member.uid, dueDate: null, priority: 'high' };
  return team.coordinator.applyMutation('createTasksFromNotes', {
    ...key,
    ...fields,
    idPrefix: createId(),
    noteIds,
  });
}

test('turns a chosen note into an assigned task that links back', async () => {
  await createTasks(['audio']);
  expect(team.listDocuments('tasks')).toMatchObject([
    {
      title: '00:12:41:08 Audio drop-out',
      assigneeUid: team.member.uid,
      source: { type: 'delivery', deliveryId: key.deliveryId, noteId: 'audio' },
    },
  ]);
});

test('makes no second task for a note', async () => {
  await createTasks(['audio']);
  await createTasks(['audio', 'warning']);
  expect(team.listDocuments('tasks').map(task => task.source.noteId)).toEqual(['audio', 'warning']);
});

test('still offers the notes after the next version starts', async () => {
  await team.coordinator.applyMutation('setDeliveryStatus', {
    ...key,
    transition: TRANSITIONS.pending,
  });
  await createTasks(['audio', 'warning']);
  expect(team.listDocuments('tasks')).toHaveLength(2);
});

test('shortens a long note to the limit of a task title', async () => {
  const qcNotes = [{ id: 'long', timecode: '', text: 'a'.repeat(500) }];
  await team.coordinator.applyMutation('updateRejection', { ...key, reason: 'Failed QC', qcNotes });
  await createTasks(['long']);
  expect(team.listDocuments('tasks')[0].title).toHaveLength(200);
});
