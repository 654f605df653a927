import { WEB_ORIGIN } from '../environment.js';
import { PUBLISHERS } from './stories.js';

export const DEV_NEWS_FEEDS = Object.entries(PUBLISHERS).map(([name, { source, language }]) => ({
  source,
  language,
  url: `${WEB_ORIGIN}/dev/feeds/${name}`,
}));
