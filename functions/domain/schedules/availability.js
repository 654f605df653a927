import { DAY_MS, getDateAt } from '../dates.js';
import { Refusal } from '../Refusal.js';
import { getOverlapFilters, hasOverlap, shiftInterval } from './intervals.js';

const FREE_SLOT_SEARCH_MS = 14 * DAY_MS;

/** The `busyIntervals` queries, one for the room and one for the person, that decide a booking. */
export function listAvailabilityQueries({ resourceId, uid }, intervals) {
  const rangeFilters = getOverlapFilters({
    start: intervals[0].start,
    end: intervals.at(-1).end + FREE_SLOT_SEARCH_MS,
  });
  return Object.entries({ resourceId, uid })
    .filter(([, value]) => value !== null)
    .map(([field, value]) => ({
      lockKey: getScheduleLockKey(value),
      filters: [[field, '==', value], ...rangeFilters],
    }));
}

/** `subjectId` is a room's id or a member's uid. */
export function getScheduleLockKey(subjectId) {
  return `schedule-${subjectId}`;
}

function findConflict(intervals, busyIntervals) {
  for (const interval of intervals) {
    const busyInterval = busyIntervals.find(candidate => hasOverlap(candidate, interval));
    if (busyInterval) {
      return { interval, busyInterval };
    }
  }
  return null;
}

/** The first of `intervals` after the smallest delay that frees them all, or null if none does. */
function findNextFreeInterval(intervals, busyIntervals) {
  let delay = 0;
  while (delay <= FREE_SLOT_SEARCH_MS) {
    const offset = delay;
    const shiftedIntervals = intervals.map(interval => shiftInterval(interval, offset));
    const conflict = findConflict(shiftedIntervals, busyIntervals);
    if (!conflict) {
      return shiftedIntervals[0];
    }
    delay += conflict.busyInterval.end - conflict.interval.start;
  }
  return null;
}

/** A series keeps its weekdays, so its suggestion must start on the same date. */
function suggestInterval(intervals, busyIntervals, utcOffsetMinutes) {
  const suggestion = findNextFreeInterval(intervals, busyIntervals);
  if (!suggestion || intervals.length === 1) {
    return suggestion;
  }
  const getStartDate = ({ start }) => getDateAt(start, utcOffsetMinutes);
  return getStartDate(suggestion) === getStartDate(intervals[0]) ? suggestion : null;
}

/**
 * Refuses `intervals` if the room or the person of `booking` is busy in any of them. It reads only
 * `busyIntervals`, so the refusal cannot reveal a project that is hidden from the caller.
 */
export async function assertAvailable({ reader, utcOffsetMinutes }, booking, intervals) {
  const busyIntervals = [];
  for (const { lockKey, filters } of listAvailabilityQueries(booking, intervals)) {
    await reader.acquireLock(lockKey);
    const documents = await reader.listDocuments('busyIntervals', filters);
    busyIntervals.push(...documents.filter(document => document.id !== booking.id));
  }
  const conflict = findConflict(intervals, busyIntervals);
  if (!conflict) {
    return;
  }
  const { resourceId, start, end } = conflict.busyInterval;
  const isRoomBusy = resourceId !== null && resourceId === booking.resourceId;
  throw new Refusal('booking_conflict', 'Resource already booked', {
    resourceId: isRoomBusy ? resourceId : null,
    uid: isRoomBusy ? null : booking.uid,
    busyInterval: { start, end },
    nextFreeInterval: suggestInterval(intervals, busyIntervals, utcOffsetMinutes),
  });
}
