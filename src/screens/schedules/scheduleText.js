import { format } from 'date-fns/format';
import { BOOKING_KIND_LABELS } from '@postreel/functions/domain/schedules/schemas';
import { formatTime } from '../../utils/formatInstant';

export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
export const KIND_ICONS = { session: 'movie-filter', leave: 'beach-access', maintenance: 'build' };

/** What the booking is for: its project's name, "Leave" or "Maintenance". */
export function getPurposeLabel(booking, project) {
  return booking.isHidden ? 'Busy' : (project?.name ?? BOOKING_KIND_LABELS[booking.kind]);
}

/** The start and end of `interval` as they read within `day`: `['22:00', '24:00']`. */
export function getTimesWithinDay(interval, day) {
  return [
    formatTime(Math.max(interval.start, day.start)),
    interval.end >= day.end ? '24:00' : formatTime(interval.end),
  ];
}

/** "From Mon 22:00" or "Until Tue 04:00" for an interval that continues outside `day`, or ''. */
export function getContinuationLabel({ start, end }, day) {
  if (end > day.end) {
    const isMidnight = formatTime(end) === '00:00';
    return `Until ${isMidnight ? format(end - 1, 'EEEE') : format(end, 'EEE HH:mm')}`;
  }
  const hasStartedEarlier = start < day.start && formatTime(start) !== '00:00';
  return hasStartedEarlier ? `From ${format(start, 'EEE HH:mm')}` : '';
}

/** "Free 08:00–10:00, 12:00–20:00", "Free all day" or "No free time". */
export function getFreeTimeLabel(lane, freeIntervals, day) {
  if (lane.bookings.length === 0) {
    return 'Free all day';
  }
  const ranges = freeIntervals.map(interval => getTimesWithinDay(interval, day).join('–'));
  return ranges.length > 0 ? `Free ${ranges.join(', ')}` : 'No free time';
}
