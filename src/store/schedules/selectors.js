import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { getWeekStart, MINUTE_MS } from '@postreel/functions/domain/dates';
import { hasAllProjects } from '@postreel/functions/domain/permissions';
import { hasOverlap } from '@postreel/functions/domain/schedules/intervals';
import { normalizeName } from '@postreel/functions/domain/schemas';
import { selectNow, selectToday } from '../clock/clockSlice';
import { selectMember, selectMemberName } from '../members/selectors';
import { selectAllDocuments, selectDocument, selectDocuments } from '../sync/selectors';
import { getDaysInterval } from './localTime';

const selectBookings = state => selectAllDocuments(state, 'bookings');
const selectBusyIntervals = state => selectDocuments(state, 'busyIntervals');

/** Numbers are padded, so that "Suite 2" sorts before "Suite 10". */
function getNameSortKey({ name }) {
  return normalizeName(name).replace(/\d+/g, digits => digits.padStart(8, '0'));
}

/** The items that overlap `interval`, earliest first. */
export function listOverlapping(items, interval) {
  return sortBy(
    items.filter(item => hasOverlap(item, interval)),
    item => item.start,
  );
}

export const selectResources = createSelector(
  [state => selectDocuments(state, 'resources')],
  resources => sortBy(resources, getNameSortKey),
);

/** The name of the room, or of the person if there is no room. */
export function selectSubjectName(state, { resourceId, uid }) {
  if (!resourceId) {
    return selectMemberName(state, uid);
  }
  const hasRooms = selectResources(state).length > 0;
  return (
    selectDocument(state, 'resources', resourceId)?.name ?? (hasRooms ? 'Removed room' : 'Room')
  );
}

/** The bookings of the week of `date`. One of a hidden project is its busy interval, with `isHidden`. */
export const selectWeekBookings = createSelector(
  [
    selectBookings,
    selectBusyIntervals,
    state => hasAllProjects(selectMember(state)),
    (state, date) => getWeekStart(date),
  ],
  (bookings, busyIntervals, canReadAll, weekStart) => {
    const week = getDaysInterval(weekStart, 7);
    const bookingIds = new Set(bookings.map(booking => booking.id));
    const hiddenBookings = (canReadAll ? [] : busyIntervals)
      .filter(interval => !bookingIds.has(interval.id))
      .map(interval => ({ ...interval, isHidden: true }));
    return listOverlapping([...bookings, ...hiddenBookings], week);
  },
);

/** Today's bookings: those that name the member, then the others, each group by start. */
export const selectTodayBookings = createSelector(
  [selectBookings, selectToday, state => selectMember(state).uid],
  (bookings, today, uid) => {
    const todayBookings = listOverlapping(bookings, getDaysInterval(today));
    return [
      ...todayBookings.filter(booking => booking.uid === uid),
      ...todayBookings.filter(booking => booking.uid !== uid),
    ];
  },
);

/** A Map from the id of each room that is in use at this minute to the end of its booking. */
export const selectBusyUntilByResourceId = createSelector(
  [selectBusyIntervals, selectNow],
  (busyIntervals, now) =>
    new Map(
      listOverlapping(busyIntervals, { start: now, end: now + MINUTE_MS })
        .filter(interval => interval.resourceId)
        .map(interval => [interval.resourceId, interval.end]),
    ),
);
