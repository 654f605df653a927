import { HOUR_MS } from '../../domain/dates.js';
import { inspectPhoto, PHOTO_HEADER_SIZE } from '../../domain/media/inspectPhoto.js';
import { formatTicketReference } from '../../domain/support/schemas.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { readDocument } from '../documents.js';
import { runOnce } from '../runOnce.js';

export const MAX_HOURLY_TICKET_COUNT = 10;

/** A file that is not a photo, whatever type it was uploaded with, is not passed on. */
async function loadAttachments(mediaStore, screenshotKey) {
  const content = screenshotKey && (await mediaStore.readObject(screenshotKey));
  const contentType =
    content && inspectPhoto(content.toString('latin1', 0, PHOTO_HEADER_SIZE)).contentType;
  return contentType
    ? [{ filename: `screenshot.${contentType.split('/')[1]}`, content, contentType }]
    : [];
}

/** Throws past the author's hourly limit. The trigger is retried, so the mail is only delayed. */
export function mailSupportTicket({ mailer, mediaStore, supportAddress }, ticket) {
  return runOnce(`support/${ticket.orgId}/${ticket.id}`, async () => {
    await consumeRateLimit({
      key: `support/${ticket.uid}`,
      limit: MAX_HOURLY_TICKET_COUNT,
      windowMs: HOUR_MS,
      message: `uid ${ticket.uid} has more than ${MAX_HOURLY_TICKET_COUNT} support tickets in an hour`,
    });
    const [account, organization, attachments] = await Promise.all([
      readDocument({}, 'accounts', ticket.uid),
      readDocument({}, 'organizations', ticket.orgId),
      loadAttachments(mediaStore, ticket.screenshotKey),
    ]);
    const details = [
      `From: ${account ? `${account.displayName} <${account.email}>` : 'a deleted account'}`,
      `Studio: ${organization?.name} (${ticket.orgId})`,
      `Ticket: ${ticket.id}`,
    ];
    await mailer.sendMail({
      to: supportAddress,
      replyTo: account?.email,
      subject: `[${formatTicketReference(ticket)}] ${ticket.subject}`,
      text: `${details.join('\n')}\n\n${ticket.body}`,
      attachments,
    });
  });
}
