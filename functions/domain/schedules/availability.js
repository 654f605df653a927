import { Refusal } from '../Refusal.js';
import { findConflict, getOverlapFilters } from './intervals.js';
import { FREE_SLOT_SEARCH_MS, suggestInterval } from './suggestInterval.js';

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
