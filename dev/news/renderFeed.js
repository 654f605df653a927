import { generateAtomFeed, generateRssFeed } from 'feedsmith';
import { HOUR_MS } from '../../functions/domain/dates.js';

/** Renders a publisher's stories, dated relative to now. Story links start with `baseUrl`. */
export function renderFeed({ source, format, stories }, baseUrl) {
  const entries = stories.map(([ageInHours, title, description], index) => ({
    title,
    description,
    link: `${baseUrl}/${index}?utm_source=rss`,
    date: new Date(Date.now() - ageInHours * HOUR_MS),
  }));
  if (format === 'rss') {
    const items = entries.map(({ date, ...entry }) => ({ ...entry, pubDate: date }));
    return generateRssFeed({ title: source, description: source, link: baseUrl, items });
  }
  return generateAtomFeed({
    id: baseUrl,
    title: { value: source },
    updated: new Date(),
    entries: entries.map(({ title, description, link, date }) => ({
      id: link,
      title: { value: title },
      summary: { value: description },
      links: [{ href: link }],
      updated: date,
    })),
  });
}
