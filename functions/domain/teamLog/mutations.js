import { z } from 'zod';
import { assertNotFutureDate } from '../assertNotFutureDate.js';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { assertProject, assertSection } from '../permissions.js';
import { loadOptionalProject } from '../projects/access.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { logEntryFieldsSchema } from './schemas.js';

const entryKeyShape = { projectId: idSchema, entryId: idSchema };

async function loadOwnEntry({ payload, member, reader }) {
  assertSection(member, 'team_log');
  assertProject(member, payload.projectId);
  const entry = await reader.getDocument('logEntries', payload.entryId, payload.projectId);
  if (entry.authorUid !== member.uid) {
    throw createForbiddenRefusal('Only its author can change a log entry.');
  }
  return entry;
}

export const createLogEntry = {
  schema: z.strictObject({ ...entryKeyShape, ...logEntryFieldsSchema.shape }),
  describe: ({ text, date }) => ({
    title: 'New log entry',
    fields: { Entry: text, Date: date },
    editRouteName: 'LogEntryForm',
  }),
  async getResult(context) {
    const { entryId, projectId, text, date } = context.payload;
    assertSection(context.member, 'team_log');
    assertNotFutureDate(date, context);
    await loadOptionalProject(context);
    const entry = { id: entryId, projectId, text, date, authorUid: context.member.uid };
    return { changes: [buildCreate('logEntries', entry)] };
  },
};

export const updateLogEntry = {
  schema: z.strictObject({ ...entryKeyShape, fields: logEntryFieldsSchema.partial() }),
  describe: ({ fields }) => ({
    title: 'Edited log entry',
    fields: { Entry: fields.text, Date: fields.date },
  }),
  async getResult(context) {
    const { fields } = context.payload;
    const entry = await loadOwnEntry(context);
    if (fields.date) {
      assertNotFutureDate(fields.date, context);
    }
    return { changes: [buildUpdate('logEntries', entry, fields)] };
  },
};

export const deleteLogEntry = {
  schema: z.strictObject(entryKeyShape),
  describe: () => ({ title: 'Deleted log entry', fields: {} }),
  async getResult(context) {
    return { changes: [buildDelete('logEntries', await loadOwnEntry(context))] };
  },
};
