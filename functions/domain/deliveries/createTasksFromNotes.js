import { z } from 'zod';
import { formatCount } from '../format.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildTaskCreation } from '../tasks/buildTaskCreation.js';
import { MAX_TASK_TITLE_LENGTH, taskFieldsSchema } from '../tasks/schemas.js';
import { buildDeliveryActivity, describeDeliveryFields } from './describeDelivery.js';
import { loadManagedDelivery } from './loadDelivery.js';
import { formatQcNote } from './qcNotes.js';
import { deliveryKeyShape, MAX_QC_NOTE_COUNT } from './schemas.js';

export const noteTaskFieldsSchema = taskFieldsSchema
  .pick({ assigneeUid: true, dueDate: true, priority: true })
  .extend({ noteIds: z.array(idSchema).min(1, 'Choose at least one note').max(MAX_QC_NOTE_COUNT) });

/** Those of `tasks` that were made from a QC note of the delivery, by the note's id. */
export function getTasksByNoteId(tasks, deliveryId) {
  return new Map(
    tasks
      .filter(task => task.source?.deliveryId === deliveryId)
      .map(task => [task.source.noteId, task]),
  );
}

function getTaskTitle(note) {
  const line = formatQcNote(note);
  if (line.length <= MAX_TASK_TITLE_LENGTH) {
    return line;
  }
  // A cut between the halves of a surrogate pair would leave invalid text.
  return `${line.slice(0, MAX_TASK_TITLE_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

async function listNotesWithoutTask({ payload, reader }, delivery) {
  await reader.acquireLock(`note-tasks-${delivery.id}`);
  const tasks = await reader.listDocuments('tasks', [['projectId', '==', delivery.projectId]]);
  const tasksByNoteId = getTasksByNoteId(tasks, delivery.id);
  return delivery.qcNotes.filter(
    note => payload.noteIds.includes(note.id) && !tasksByNoteId.has(note.id),
  );
}

export const createTasksFromNotes = {
  schema: noteTaskFieldsSchema.extend({ ...deliveryKeyShape, idPrefix: idSchema.max(64) }),
  describe: payload => ({
    title: `${formatCount(payload.noteIds.length, 'task')} from QC notes`,
    fields: describeDeliveryFields(payload),
  }),
  async getResult(context) {
    const { idPrefix, assigneeUid, dueDate, priority } = context.payload;
    const { project, delivery } = await loadManagedDelivery(context);
    const notes = await listNotesWithoutTask(context, delivery);
    if (notes.length === 0) {
      throw new Refusal('already_exists', 'These notes already have tasks, or were changed.');
    }
    const changes = [];
    for (const [index, note] of notes.entries()) {
      const fields = {
        taskId: `${idPrefix}-${note.id}`,
        nodeId: delivery.nodeId,
        title: getTaskTitle(note),
        assigneeUid,
        dueDate,
        priority,
        source: { type: 'delivery', deliveryId: delivery.id, noteId: note.id },
      };
      changes.push(...(await buildTaskCreation(context, project, fields, index)));
    }
    const summary = `made ${formatCount(notes.length, 'task')} from the notes on ${delivery.title}`;
    return { changes, activity: buildDeliveryActivity(delivery, summary) };
  },
};
