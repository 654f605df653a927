import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';
import { cleanLink } from './links.js';

const MAX_ENTRY_COUNT = 200;
const MAX_HTML_LENGTH = 20000;
const MAX_TITLE_LENGTH = 220;
const MAX_DESCRIPTION_LENGTH = 360;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'figure', 'script', 'style', 'iframe', 'hr'].map(selector => ({
      selector,
      format: 'skip',
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li'].map(selector => ({
      selector,
      format: 'block',
    })),
  ],
});

function getPlainText(html = '', maxLength) {
  const text = convertHtml(html.slice(0, MAX_HTML_LENGTH))
    .replace(/\s+/g, ' ')
    .replace(/The post .* (?:appeared first|first appeared) on .*$/, '')
    .trim();
  return text.length > maxLength
    ? `${text
        .slice(0, maxLength - 1)
        .replace(/ \S*$/, '')
        .toWellFormed()}…`
    : text;
}

/** Returns epoch milliseconds, or null. A time without a zone is taken as Indian time. */
export function parseFeedDate(text = '') {
  const dateText = text.trim().replace(/\s*\bIST$/, '');
  const isIso = /^\d{4}-\d\d-\d\dT/.test(dateText);
  const hasZone = /(?:Z|GMT|UTC?|[ECMP][SD]T|:\d\d(?:\.\d+)? ?(?:GMT)?[+-]\d\d:?\d\d)$/.test(
    dateText,
  );
  const indianOffset = isIso ? '+05:30' : ' GMT+0530';
  const instant = /\d{4}/.test(dateText)
    ? Date.parse(hasZone ? dateText : dateText + indianOffset)
    : NaN;
  return Number.isNaN(instant) ? null : instant;
}

function readAtomEntry(entry) {
  return {
    title: entry.title?.value,
    description: entry.summary?.value ?? entry.content?.value,
    links: [entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href, entry.id],
    date: entry.published ?? entry.updated,
  };
}

function readRssItem(item) {
  return {
    title: item.title,
    description: item.description ?? item.content?.encoded,
    links: [item.link, item.guid?.value],
    date: item.pubDate ?? item.dc?.dates?.[0],
  };
}

/** Returns `{ title, description, url, publishedAt }` for each entry with a title and an http(s) link. */
export function parseFeedEntries(xml) {
  const { format, feed } = parseFeed(xml, { maxItems: MAX_ENTRY_COUNT });
  const entries =
    format === 'atom' ? feed.entries?.map(readAtomEntry) : feed.items?.map(readRssItem);
  return (entries ?? [])
    .map(({ title, description, links, date }) => ({
      title: getPlainText(title, MAX_TITLE_LENGTH),
      description: getPlainText(description, MAX_DESCRIPTION_LENGTH),
      url: links.map(link => cleanLink(link)).find(Boolean),
      publishedAt: parseFeedDate(date),
    }))
    .filter(entry => entry.title && entry.url);
}
