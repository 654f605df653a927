import { DAY_MS, getStartOfDate } from '@postreel/functions/domain/dates';
import { RETENTION_MS } from '@postreel/functions/domain/news/items';

export const FEED_REQUEST = { collection: 'newsItems', mode: 'delta' };

export const SHORTLIST_REQUEST = { collection: 'shortlists', mode: 'delta' };

export const DIGEST_REQUEST = {
  collection: 'newsItems',
  mode: 'snapshot',
  filters: [['isDigest', '==', true]],
};

/** The purge leaves no tombstones. This query's empty result removes purged items from the cache. */
export function getPurgedItemsRequest(today) {
  const cutoff = getStartOfDate(today, 0) - RETENTION_MS - 2 * DAY_MS;
  return { collection: 'newsItems', mode: 'snapshot', filters: [['publishedAt', '<', cutoff]] };
}
