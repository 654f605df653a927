import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { loadActiveProject, loadManagedProject, loadNode } from '../projects/access.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildChecklistCreates } from './buildChecklistCreates.js';
import {
  CHECKLIST_SIZE_MESSAGE,
  checklistTextSchema,
  checklistTextsSchema,
  MAX_CHECKLIST_SIZE,
} from './schemas.js';

const itemKeyShape = { projectId: idSchema, itemId: idSchema };

function loadItem({ payload, reader }) {
  return reader.getDocument('checklistItems', payload.itemId, payload.projectId);
}

function buildItemResult({ projectId, nodeId }, change, summary) {
  return { changes: [change], activity: { projectId, nodeId, summary } };
}

export const createChecklistItems = {
  schema: z.strictObject({
    projectId: idSchema,
    nodeId: idSchema,
    idPrefix: idSchema.max(100),
    texts: checklistTextsSchema.min(1),
  }),
  describe: ({ texts }) => ({
    title: 'New checklist items',
    fields: { Items: texts.join('\n') },
    editRouteName: 'RefusedChecklist',
  }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, nodeId, texts } = payload;
    await loadNode(reader, await loadManagedProject(context), nodeId);
    await reader.acquireLock(`checklist-${nodeId}`);
    const items = await reader.listDocuments('checklistItems', [
      ['projectId', '==', projectId],
      ['nodeId', '==', nodeId],
    ]);
    if (items.length + texts.length > MAX_CHECKLIST_SIZE) {
      throw new Refusal('limit', CHECKLIST_SIZE_MESSAGE, { field: 'texts' });
    }
    const firstPosition = Math.max(-1, ...items.map(item => item.position)) + 1;
    const subject = texts.length > 1 ? `${texts.length} items` : `“${texts[0]}”`;
    return {
      changes: buildChecklistCreates({ ...payload, firstPosition }),
      activity: { projectId, nodeId, summary: `added ${subject} to the checklist` },
    };
  },
};

export const updateChecklistItem = {
  schema: z.strictObject({ ...itemKeyShape, text: checklistTextSchema }),
  describe: ({ text }) => ({ title: 'Edited checklist item', fields: { Item: text } }),
  async getResult(context) {
    const { text } = context.payload;
    await loadManagedProject(context);
    const item = await loadItem(context);
    const change = buildUpdate('checklistItems', item, { text });
    return buildItemResult(item, change, `changed “${item.text}” to “${text}”`);
  },
};

export const setChecklistItemDone = {
  schema: z.strictObject({ ...itemKeyShape, done: z.boolean() }),
  describe: ({ done }) => ({ title: done ? 'Ticked an item' : 'Unticked an item', fields: {} }),
  async getResult(context) {
    const { payload, member, occurredAt } = context;
    await loadActiveProject(context);
    const item = await loadItem(context);
    const tick = payload.done
      ? { done: true, doneBy: member.uid, doneAt: occurredAt }
      : { done: false, doneBy: null, doneAt: null };
    // When two people tick the same item, it keeps the name of the first.
    const change = buildUpdate('checklistItems', item, item.done === payload.done ? {} : tick);
    return buildItemResult(item, change, `${payload.done ? 'ticked' : 'unticked'} “${item.text}”`);
  },
};

export const deleteChecklistItem = {
  schema: z.strictObject(itemKeyShape),
  describe: () => ({ title: 'Deleted checklist item', fields: {} }),
  async getResult(context) {
    await loadManagedProject(context);
    const item = await loadItem(context);
    const change = buildDelete('checklistItems', item);
    return buildItemResult(item, change, `deleted “${item.text}” from the checklist`);
  },
};
