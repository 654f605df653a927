import { DAY_MS, getDateAt, getStartOfDate, HOUR_MS } from '../dates.js';
import { findConflict, shiftInterval } from './intervals.js';

export const FREE_SLOT_SEARCH_MS = 14 * DAY_MS;
const DAYTIME_OFFSETS = { start: 8 * HOUR_MS, end: 22 * HOUR_MS };

/** 08:00 to 22:00 on the date of `instant`. */
function getDaytime(instant, utcOffsetMinutes) {
  const date = getDateAt(instant, utcOffsetMinutes);
  return shiftInterval(DAYTIME_OFFSETS, getStartOfDate(date, utcOffsetMinutes));
}

/**
 * The smallest delay of at least `minDelay` that keeps a daytime `interval` in the daytime. Any
 * other one, such as a night shift or a full day, keeps its clock times.
 */
function roundUpDelay(interval, minDelay, utcOffsetMinutes) {
  const requestedDaytime = getDaytime(interval.start, utcOffsetMinutes);
  if (interval.start < requestedDaytime.start || interval.end > requestedDaytime.end) {
    return Math.ceil(minDelay / DAY_MS) * DAY_MS;
  }
  const { start, end } = shiftInterval(interval, minDelay);
  const daytime = getDaytime(start, utcOffsetMinutes);
  const nextStart = end > daytime.end ? daytime.start + DAY_MS : Math.max(start, daytime.start);
  return nextStart - interval.start;
}

/** The first of `intervals` after the smallest delay that frees them all, or null if none does. */
function findNextFreeInterval(intervals, busyIntervals, utcOffsetMinutes) {
  let delay = 0;
  while (delay <= FREE_SLOT_SEARCH_MS) {
    const offset = delay;
    const shiftedIntervals = intervals.map(interval => shiftInterval(interval, offset));
    const conflict = findConflict(shiftedIntervals, busyIntervals);
    if (!conflict) {
      return shiftedIntervals[0];
    }
    const minDelay = delay + conflict.busyInterval.end - conflict.interval.start;
    delay = roundUpDelay(intervals[0], minDelay, utcOffsetMinutes);
  }
  return null;
}

/** A series keeps its weekdays, so its suggestion must start on the same date. */
export function suggestInterval(intervals, busyIntervals, utcOffsetMinutes) {
  const suggestion = findNextFreeInterval(intervals, busyIntervals, utcOffsetMinutes);
  if (!suggestion || intervals.length === 1) {
    return suggestion;
  }
  const getStartDate = ({ start }) => getDateAt(start, utcOffsetMinutes);
  return getStartDate(suggestion) === getStartDate(intervals[0]) ? suggestion : null;
}
