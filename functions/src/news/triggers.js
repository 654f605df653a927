import { onSchedule } from 'firebase-functions/scheduler';
import { purgeExpiredNews, storeLatestNews } from './storeNews.js';

const SCHEDULE_OPTIONS = {
  schedule: 'every day 06:00',
  timeZone: 'Asia/Kolkata',
  memory: '1GiB',
  timeoutSeconds: 300,
  retryCount: 2,
};

export function createNewsTriggers(gateways) {
  return {
    refreshDailyNews: onSchedule(SCHEDULE_OPTIONS, async () => {
      await purgeExpiredNews();
      if (!(await storeLatestNews(gateways.newsFeeds))) {
        throw new Error(`none of ${gateways.newsFeeds.length} newsFeeds returned an item`);
      }
    }),
  };
}
