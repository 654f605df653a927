import { z } from 'zod';
import { buildCreate, buildUpdate } from '../changes.js';
import { isOwnMediaKey } from '../media/keys.js';
import { NO_PROJECT } from '../permissions.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { ticketFieldsSchema } from './schemas.js';

export const createSupportTicket = {
  schema: ticketFieldsSchema.extend({ ticketId: idSchema }),
  describe: ({ subject, body }) => ({
    title: 'Support request',
    fields: { Subject: subject, Message: body },
    editRouteName: 'TicketForm',
  }),
  getMediaKeys: ({ screenshotKey }) => (screenshotKey ? [screenshotKey] : []),
  async getResult({ payload: { ticketId, ...fields }, member }) {
    if (fields.screenshotKey !== null && !isOwnMediaKey(member, fields.screenshotKey, 'support')) {
      throw createForbiddenRefusal('Attach the screenshot again.');
    }
    const ticket = { id: ticketId, uid: member.uid, ...fields, status: 'open' };
    return { changes: [buildCreate('supportTickets', ticket)] };
  },
};

export const closeSupportTicket = {
  schema: z.strictObject({ ticketId: idSchema }),
  describe: () => ({ title: 'Closed support request', fields: {} }),
  async getResult({ payload, member, reader }) {
    const ticket = await reader.getDocument('supportTickets', payload.ticketId, NO_PROJECT);
    if (ticket.uid !== member.uid) {
      throw createForbiddenRefusal('Only its author can close a request.');
    }
    return { changes: [buildUpdate('supportTickets', ticket, { status: 'closed' })] };
  },
};
