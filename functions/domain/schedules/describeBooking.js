import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { getDateAt } from '../dates.js';
import { formatCount, formatDatePattern } from '../format.js';

const DAY_AND_TIME_PATTERN = 'EEE d MMM, HH:mm';

/** "Mon 11 Jan, 10:00 – 12:00". It uses the runtime's time zone, so only the phone may call it. */
export function formatInterval({ start, end }) {
  const endText = format(end, isSameDay(start, end) ? 'HH:mm' : DAY_AND_TIME_PATTERN);
  return `${format(start, DAY_AND_TIME_PATTERN)} – ${endText}`;
}

/** "11 Jan" or "5 days from 11 Jan", for an activity summary. */
export function formatOccurrenceDates(intervals, utcOffsetMinutes) {
  const dateText = formatDatePattern(getDateAt(intervals[0].start, utcOffsetMinutes), 'd MMM');
  return intervals.length > 1
    ? `${formatCount(intervals.length, 'day')} from ${dateText}`
    : dateText;
}

/** The fields of a booking's entry in the "Not saved" list. */
export function describeBookingFields({ title, intervals }, entry) {
  const busyInterval = entry?.refusal?.details?.busyInterval;
  return {
    Title: title,
    When: intervals[0] && formatInterval(intervals[0]),
    'Last repeat': intervals.length > 1 && formatInterval(intervals.at(-1)),
    'Already booked': busyInterval && formatInterval(busyInterval),
  };
}
