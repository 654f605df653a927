export const DEV_NEWS_FEEDS = [];
