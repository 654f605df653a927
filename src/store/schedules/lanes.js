import { groupBy } from '@postreel/functions/domain/arrays';
import { HOUR_MS } from '@postreel/functions/domain/dates';
import { getDaysInterval, getLocalInstant } from './localTime';

const RULER_STEP_HOURS = 4;
const WORKING_HOURS = { startTime: '08:00', endTime: '20:00' };

/** A lane for every room, then one for each of `members` who is named in `dayBookings`. */
export function buildLanes({ resources, members, dayBookings }) {
  const bookingsByResourceId = groupBy(dayBookings, booking => booking.resourceId);
  const bookingsByUid = groupBy(dayBookings, booking => booking.uid);
  const roomLanes = resources.map(({ id, name }) => ({
    id,
    name,
    resourceId: id,
    uid: null,
    bookings: bookingsByResourceId.get(id) ?? [],
  }));
  const personLanes = members
    .filter(({ uid }) => bookingsByUid.has(uid))
    .map(({ uid, displayName }) => ({
      id: uid,
      name: displayName,
      resourceId: null,
      uid,
      bookings: bookingsByUid.get(uid),
    }));
  return [...roomLanes, ...personLanes];
}

/** The working hours of `date`, extended to midnight on a side where a booking starts or ends. */
export function getLaneBounds(date, dayBookings) {
  const day = getDaysInterval(date);
  const workStart = getLocalInstant(date, WORKING_HOURS.startTime);
  const workEnd = getLocalInstant(date, WORKING_HOURS.endTime);
  const edges = dayBookings.flatMap(({ start, end }) => [start, end]);
  return {
    start: edges.some(edge => edge > day.start && edge < workStart) ? day.start : workStart,
    end: edges.some(edge => edge > workEnd && edge < day.end) ? day.end : workEnd,
  };
}

/** The instants at which the ruler's steps start. */
export function listRulerInstants({ start, end }) {
  const stepMs = RULER_STEP_HOURS * HOUR_MS;
  const stepCount = Math.round((end - start) / stepMs);
  return Array.from({ length: stepCount }, (_, index) => start + index * stepMs);
}
