import { addDays, getWeekStart } from '@postreel/functions/domain/dates';
import { formatDate, formatDatePattern } from '@postreel/functions/domain/format';

// A range is `{ from, to }`: two `YYYY-MM-DD` dates, both included.

export function getWeekRange(date) {
  const from = getWeekStart(date);
  return { from, to: addDays(from, 6) };
}

function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date) {
  const from = getMonthStart(date);
  return { from, to: addDays(getMonthStart(addDays(from, 31)), -1) };
}

/** A list of `{ label, value }`, where `value` is a range. */
export function getRangePresets(today) {
  return [
    { label: 'This week', value: getWeekRange(today) },
    { label: 'Last week', value: getWeekRange(addDays(today, -7)) },
    { label: 'This month', value: getMonthRange(today) },
    { label: 'Last month', value: getMonthRange(addDays(getMonthStart(today), -1)) },
    { label: 'Last 90 days', value: { from: addDays(today, -89), to: today } },
  ];
}

/** Sets `bound` (`from` or `to`) to `date`. The other bound follows if the range would be reversed. */
export function setRangeBound(range, bound, date) {
  const nextRange = { ...range, [bound]: date };
  return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date };
}

/** "4 – 10 January", or "28 Dec 2026 – 3 Jan" across months. */
export function formatDateRange({ from, to }, today) {
  if (from === to) {
    return formatDate(from, today);
  }
  if (getMonthStart(from) !== getMonthStart(to)) {
    return `${formatDate(from, today)} – ${formatDate(to, today)}`;
  }
  const pattern = to.slice(0, 4) === today.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy';
  return `${formatDatePattern(from, 'd')} – ${formatDatePattern(to, pattern)}`;
}
