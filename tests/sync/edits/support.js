export const edits = {
  createSupportTicket: ({ createId }) => ({
    ticketId: createId(),
    subject: 'Export fails',
    body: 'The hours report does not open.',
    screenshotKey: null,
  }),
  closeSupportTicket: ({ pickDocument }) => ({ ticketId: pickDocument('supportTickets').id }),
};
