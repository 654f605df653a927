import { DAY_MS, HOUR_MS } from '../dates.js';

export const RETENTION_MS = 30 * DAY_MS;

/** The reserved document of `newsItems`: `{ isDigest, refreshedAt, headlines }`. */
export const DIGEST_ID = 'digest';

// Longer than the daily interval, so that a phone asks only after the scheduled refresh was missed.
const STALE_AFTER_MS = 25 * HOUR_MS;

export function needsRefresh(digest, now) {
  return !digest || now - digest.refreshedAt > STALE_AFTER_MS;
}

/** The fields that a shortlist entry copies, so that it outlives the item's purge. */
export function getBrief(item) {
  const { title, description, url, source, language, stage, filmTitle, publishedAt } = item;
  return { title, description, url, source, language, stage, filmTitle, publishedAt };
}

export function getBriefName(brief) {
  return brief.filmTitle ?? brief.title;
}

/** A null `language` or `stage` matches every item. */
export function filterNewsItems(items, { language, stage }) {
  return items.filter(
    item => (!language || item.language === language) && (!stage || item.stage === stage),
  );
}

/** True for the stages at which a film still has post work to award. */
export function isOpportunity({ stage }) {
  return stage !== 'release' && stage !== 'unknown';
}
