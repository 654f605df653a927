import '../useEmulators.js';
import { storeLatestNews } from '../../functions/src/news/storeNews.js';
import { DEV_NEWS_FEEDS } from '../news/devNewsFeeds.js';

/** The emulator runs no scheduled function, so this does the first daily refresh. */
export function seedNews() {
  return storeLatestNews(DEV_NEWS_FEEDS);
}
