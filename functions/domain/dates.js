// Calendar dates are `YYYY-MM-DD` strings. The arithmetic runs in UTC, so no time zone affects it.
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The calendar date at `instant` for a clock `utcOffsetMinutes` ahead of UTC (330 in India). */
export function getDateAt(instant, utcOffsetMinutes) {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function getStartOfDate(date, utcOffsetMinutes) {
  return Date.parse(date) - utcOffsetMinutes * MINUTE_MS;
}

export function addDays(date, dayCount) {
  return getDateAt(Date.parse(date) + dayCount * DAY_MS, 0);
}

/** Positive when `toDate` is later than `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}
