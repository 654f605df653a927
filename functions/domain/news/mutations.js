import { z } from 'zod';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { isAdmin, NO_PROJECT } from '../permissions.js';
import { createForbiddenRefusal, createNotFoundRefusal, Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { getBrief, getBriefName } from './items.js';
import { SHORTLIST_STATUS_LABELS } from './labels.js';
import { shortlistFieldsSchema } from './schemas.js';

// A shortlist entry has the id of its news item, so a studio shortlists an item at most once.
function loadDocument({ member, reader, payload }, collection) {
  if (!isAdmin(member)) {
    throw createForbiddenRefusal('Only an admin can change the shortlist.');
  }
  return reader.getDocument(collection, payload.newsId, NO_PROJECT);
}

function buildResult(change, summary) {
  return { changes: [change], activity: { projectId: NO_PROJECT, section: 'admin', summary } };
}

function describeFields({ note, status }) {
  return {
    ...(status ? { Status: SHORTLIST_STATUS_LABELS[status] } : {}),
    ...(note ? { Note: note } : {}),
  };
}

export const createShortlistEntry = {
  schema: z.strictObject({ newsId: idSchema, note: shortlistFieldsSchema.shape.note }),
  describe: payload => ({ title: 'Shortlisted news', fields: describeFields(payload) }),
  async getResult(context) {
    const { newsId, note } = context.payload;
    const item = await loadDocument(context, 'newsItems');
    if (item.isDigest) {
      throw createNotFoundRefusal();
    }
    if (await context.reader.findDocument('shortlists', newsId, NO_PROJECT)) {
      throw new Refusal('already_shortlisted', 'This is already on the shortlist.');
    }
    const brief = getBrief(item);
    const entry = { id: newsId, newsId, note, status: 'new', createdBy: context.member.uid, brief };
    return buildResult(buildCreate('shortlists', entry), `shortlisted ${getBriefName(brief)}`);
  },
};

export const updateShortlistEntry = {
  schema: z.strictObject({ newsId: idSchema, fields: shortlistFieldsSchema.partial() }),
  describe: ({ fields }) => ({ title: 'Edited shortlist entry', fields: describeFields(fields) }),
  async getResult(context) {
    const { fields } = context.payload;
    const entry = await loadDocument(context, 'shortlists');
    const name = getBriefName(entry.brief);
    const summary = fields.status
      ? `marked ${name} as ${fields.status} on the shortlist`
      : `edited the shortlist note on ${name}`;
    return buildResult(buildUpdate('shortlists', entry, fields), summary);
  },
};

export const deleteShortlistEntry = {
  schema: z.strictObject({ newsId: idSchema }),
  describe: () => ({ title: 'Removed shortlist entry', fields: {} }),
  async getResult(context) {
    const entry = await loadDocument(context, 'shortlists');
    const summary = `removed ${getBriefName(entry.brief)} from the shortlist`;
    return buildResult(buildDelete('shortlists', entry), summary);
  },
};
