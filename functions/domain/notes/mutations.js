import { z } from 'zod';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { loadActiveProject, loadNode } from '../projects/access.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { noteBodySchema } from './schemas.js';

const noteKeyShape = { projectId: idSchema, noteId: idSchema };

async function loadOwnNote(context) {
  const { payload, member, reader } = context;
  await loadActiveProject(context);
  const note = await reader.getDocument('notes', payload.noteId, payload.projectId);
  if (note.authorUid !== member.uid) {
    throw createForbiddenRefusal('Only its author can change a note.');
  }
  return note;
}

export const createNote = {
  schema: z.strictObject({ ...noteKeyShape, nodeId: idSchema, body: noteBodySchema }),
  describe: ({ body }) => ({
    title: 'New note',
    fields: { Note: body },
    editRouteName: 'RefusedNote',
  }),
  async getResult(context) {
    const { noteId, projectId, nodeId, body } = context.payload;
    await loadNode(context.reader, await loadActiveProject(context), nodeId);
    const note = { id: noteId, projectId, nodeId, body, authorUid: context.member.uid };
    return { changes: [buildCreate('notes', note)] };
  },
};

export const updateNote = {
  schema: z.strictObject({ ...noteKeyShape, body: noteBodySchema }),
  describe: ({ body }) => ({ title: 'Edited note', fields: { Note: body } }),
  async getResult(context) {
    const note = await loadOwnNote(context);
    return { changes: [buildUpdate('notes', note, { body: context.payload.body })] };
  },
};

export const deleteNote = {
  schema: z.strictObject(noteKeyShape),
  describe: () => ({ title: 'Deleted note', fields: {} }),
  async getResult(context) {
    return { changes: [buildDelete('notes', await loadOwnNote(context))] };
  },
};
