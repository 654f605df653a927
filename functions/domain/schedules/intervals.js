import { addDays, countDaysBetween, getWeekdayIndex } from '../dates.js';
import { MAX_BOOKING_DURATION_MS } from './schemas.js';

// An interval is `{ start, end }`. It excludes its end, so adjacent intervals do not overlap.

export function hasOverlap(left, right) {
  return left.start < right.end && right.start < left.end;
}

/** The first `{ interval, busyInterval }` pair that overlaps, or null. */
export function findConflict(intervals, busyIntervals) {
  for (const interval of intervals) {
    const busyInterval = busyIntervals.find(candidate => hasOverlap(candidate, interval));
    if (busyInterval) {
      return { interval, busyInterval };
    }
  }
  return null;
}

/** The filters whose result includes every booking or busy interval that overlaps the interval. */
export function getOverlapFilters({ start, end }) {
  return [
    ['start', '>', start - MAX_BOOKING_DURATION_MS],
    ['start', '<', end],
  ];
}

/** The dates from `date` to `untilDate` whose weekday index (0 is Monday) is in `weekdays`. */
export function listRepeatDates({ date, untilDate, weekdays }) {
  const dayCount = Math.max(countDaysBetween(date, untilDate) + 1, 0);
  return Array.from({ length: dayCount }, (_, index) => addDays(date, index)).filter(repeatDate =>
    weekdays.includes(getWeekdayIndex(repeatDate)),
  );
}

export function shiftInterval({ start, end }, offset) {
  return { start: start + offset, end: end + offset };
}

/** The parts of `bounds` that none of `busyIntervals` covers. They must be sorted by start. */
export function listFreeIntervals(busyIntervals, bounds) {
  const freeIntervals = [];
  let start = bounds.start;
  busyIntervals.forEach(busyInterval => {
    freeIntervals.push({ start, end: Math.min(busyInterval.start, bounds.end) });
    start = Math.max(start, busyInterval.end);
  });
  return [...freeIntervals, { start, end: bounds.end }].filter(free => free.end > free.start);
}
