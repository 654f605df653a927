import { z } from 'zod';
import { createTextSchema } from '../schemas.js';

export const ticketFieldsSchema = z.strictObject({
  subject: createTextSchema(120, 'Enter a subject'),
  body: createTextSchema(4000, 'Tell us what happened'),
  screenshotKey: z.string().max(300).nullable(),
});

/** The short code by which a user and the support team name a ticket. */
export function formatTicketReference(ticket) {
  return `#${ticket.id.slice(0, 6).toUpperCase()}`;
}
