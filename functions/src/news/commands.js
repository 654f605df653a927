import { z } from 'zod';
import { MINUTE_MS } from '../../domain/dates.js';
import { DIGEST_ID, needsRefresh } from '../../domain/news/items.js';
import { Refusal } from '../../domain/Refusal.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { readDocument } from '../documents.js';
import { storeLatestNews } from './storeNews.js';

// All studios share the news, so they share one limit on requests to the publishers.
const REFRESH_LIMIT = {
  key: 'refreshNews',
  limit: 4,
  windowMs: 15 * MINUTE_MS,
  message: 'News was fetched a moment ago. Try again in 15 minutes.',
};

export const refreshNews = {
  access: 'admin',
  schema: z.strictObject({}),
  async run({ gateways }) {
    if (!needsRefresh(await readDocument({}, 'newsItems', DIGEST_ID), Date.now())) {
      return { isRefreshed: false };
    }
    await consumeRateLimit(REFRESH_LIMIT);
    if (!(await storeLatestNews(gateways.newsFeeds))) {
      throw new Refusal('news_unavailable', 'The news sites aren’t answering right now.');
    }
    return { isRefreshed: true };
  },
};
