import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { selectDocuments } from '../sync/selectors';

export function buildTicketsRequest(uid) {
  return { collection: 'supportTickets', mode: 'snapshot', filters: [['uid', '==', uid]] };
}

/** Open tickets before closed ones, each newest first. */
export const selectTickets = createSelector(
  [state => selectDocuments(state, 'supportTickets')],
  tickets =>
    sortBy(
      sortBy(tickets, ticket => ticket.createdAt, 'desc'),
      ticket => (ticket.status === 'open' ? 0 : 1),
    ),
);
