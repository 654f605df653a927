import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { getStartOfDate } from '@postreel/functions/domain/dates';
import { DIGEST_ID, RETENTION_MS } from '@postreel/functions/domain/news/items';
import { selectToday } from '../clock/clockSlice';
import { selectDocument, selectDocuments } from '../sync/selectors';

export const selectNewsDigest = state => selectDocument(state, 'newsItems', DIGEST_ID);

export const selectNewsItem = (state, newsId) =>
  newsId === DIGEST_ID ? null : selectDocument(state, 'newsItems', newsId);

/** The items of the retention period, latest first. */
export const selectNewsItems = createSelector(
  [state => selectDocuments(state, 'newsItems'), selectToday],
  (documents, today) => {
    const cutoff = getStartOfDate(today, 0) - RETENTION_MS;
    const items = documents.filter(item => !item.isDigest && item.publishedAt >= cutoff);
    return sortBy(items, item => item.publishedAt, 'desc');
  },
);

export const selectShortlistEntry = (state, newsId) => selectDocument(state, 'shortlists', newsId);

export const selectShortlistEntries = createSelector(
  [state => selectDocuments(state, 'shortlists')],
  entries => sortBy(entries, entry => entry.createdAt, 'desc'),
);
