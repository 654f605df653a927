import { onDocumentCreated } from 'firebase-functions/firestore';
import { readSnapshot } from '../../domain/timestamps.js';
import { mailSupportTicket } from './mailSupportTicket.js';

export function createSupportTriggers(gateways) {
  return {
    mailSupportTicket: onDocumentCreated(
      { document: 'organizations/{orgId}/supportTickets/{id}', retry: true },
      event => mailSupportTicket(gateways, readSnapshot(event.data)),
    ),
  };
}
