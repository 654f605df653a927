import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween } from './dates.js';

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. The day is the same in every time zone. */
export function formatDatePattern(date, pattern) {
  return format(parseISO(date), pattern);
}

/** "19 Feb", with the year unless it is the year of `today`. */
export function formatDate(date, today) {
  return formatDatePattern(date, date.slice(0, 4) === today?.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or "Monday, 11 January". */
export function formatDayHeading(date, today) {
  const relativeName = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[
    countDaysBetween(today, date)
  ];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return relativeName ?? formatDatePattern(date, isThisYear ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy');
}

/** "1 episode" or "3 episodes". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Due tomorrow", "Due in 5 days", "Due 19 Feb" or "2 days overdue". */
export function formatDueDate(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} overdue`;
  }
  if (dayCount > 14) {
    return `Due ${formatDate(date, today)}`;
  }
  return ['Due today', 'Due tomorrow'][dayCount] ?? `Due in ${dayCount} days`;
}

/** "2 h 15 min". */
export function formatMinutes(minutes) {
  const hours = Math.floor(minutes / 60);
  const parts = [
    hours > 0 && `${hours} h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** "640 GB" or "1.2 TB". */
export function formatSize(sizeGb) {
  return sizeGb < 1000
    ? `${Number(sizeGb.toFixed(1))} GB`
    : `${Number((sizeGb / 1000).toFixed(1))} TB`;
}

/** Joins the parts that are not empty: "Series · 8 episodes". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** `text` on one line, cut with an ellipsis after `maxLength` code points. */
export function truncateLine(text, maxLength) {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}
