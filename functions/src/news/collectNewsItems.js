import { groupBy, sortBy } from '../../domain/arrays.js';
import { classifyNewsItem } from '../../domain/news/classifyNewsItem.js';
import { findFilmTitle } from '../../domain/news/findFilmTitle.js';
import { isOpportunity, RETENTION_MS } from '../../domain/news/items.js';
import { normalizeText } from '../../domain/news/normalizeText.js';
import { downloadFeed } from './downloadFeed.js';
import { getItemId } from './links.js';
import { parseFeedEntries } from './parseFeedEntries.js';

// Limits for one stage of one feed. Phones store the whole month, and most stories bring no work.
const MAX_OPPORTUNITY_COUNT = 15;
const MAX_OTHER_COUNT = 3;

function buildItem(entry, feed, now) {
  const { stage, language } = classifyNewsItem({ ...entry, feedLanguage: feed.language });
  return {
    ...entry,
    id: getItemId(entry.url),
    source: feed.source,
    stage,
    language,
    filmTitle: stage === 'unknown' ? null : findFilmTitle(entry),
    publishedAt: Math.min(entry.publishedAt ?? now, now),
  };
}

async function readFeedItems(feed, now, limits) {
  const items = parseFeedEntries(await downloadFeed(feed.url, limits))
    .map(entry => buildItem(entry, feed, now))
    .filter(item => item.publishedAt > now - RETENTION_MS);
  const latestItems = sortBy(items, item => item.publishedAt, 'desc');
  return [...groupBy(latestItems, item => item.stage).values()].flatMap(group =>
    group.slice(0, isOpportunity(group[0]) ? MAX_OPPORTUNITY_COUNT : MAX_OTHER_COUNT),
  );
}

function removeDuplicates(items, getKey) {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** Returns the distinct `items` of the feeds that answered, and `failures`, each `{ source, message }`. */
export async function collectNewsItems(feeds, now, limits) {
  const results = await Promise.allSettled(feeds.map(feed => readFeedItems(feed, now, limits)));
  const items = removeDuplicates(
    results.flatMap(result => result.value ?? []),
    item => item.id,
  );
  return {
    items: removeDuplicates(items, item => normalizeText(item.title).toLowerCase()),
    failures: results.flatMap(({ reason }, index) =>
      reason ? [{ source: feeds[index].source, message: reason.message }] : [],
    ),
  };
}
