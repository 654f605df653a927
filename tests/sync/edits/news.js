export const edits = {
  createShortlistEntry: ({ pickDocument, pickOne }) => ({
    newsId: pickDocument('newsItems').id,
    note: pickOne(['', 'Call the line producer']),
  }),
  updateShortlistEntry: ({ pickDocument, pickOne }) => ({
    newsId: pickDocument('shortlists').id,
    fields: pickOne([{ status: 'contacted' }, { status: 'dropped' }, { note: 'Sent the reel' }]),
  }),
  deleteShortlistEntry: ({ pickDocument }) => ({ newsId: pickDocument('shortlists').id }),
};
