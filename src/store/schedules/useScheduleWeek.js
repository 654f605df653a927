import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { addDays, getWeekStart } from '@postreel/functions/domain/dates';
import { selectPermittedProjectIds } from '../projects/selectors';
import { useSubscription } from '../sync/useSubscription';
import { getDaysInterval } from './localTime';
import { getWeekBookingsRequest, getWeekBusyIntervalsRequest, RESOURCES_REQUEST } from './requests';
import { listOverlapping, selectWeekBookings } from './selectors';

/**
 * The seven `days`, each `{ date, interval, bookings }`, of the week of `date`. With `uid`, only the
 * bookings that name that member. An overnight booking is in both of its days.
 */
export function useScheduleWeek(date, uid) {
  const weekStart = getWeekStart(date);
  const projectIds = useSelector(selectPermittedProjectIds);
  const busyIntervalsRequest = getWeekBusyIntervalsRequest(weekStart);
  // A member who has every project needs busy intervals only to check a booking made offline.
  useSubscription(busyIntervalsRequest);
  const status = useSubscription(
    RESOURCES_REQUEST,
    getWeekBookingsRequest(weekStart, projectIds),
    projectIds && busyIntervalsRequest,
  );
  const weekBookings = useSelector(state => selectWeekBookings(state, weekStart));
  const days = useMemo(() => {
    const bookings = weekBookings.filter(booking => !uid || booking.uid === uid);
    return Array.from({ length: 7 }, (_, index) => {
      const dayDate = addDays(weekStart, index);
      const interval = getDaysInterval(dayDate);
      return { date: dayDate, interval, bookings: listOverlapping(bookings, interval) };
    });
  }, [weekBookings, weekStart, uid]);
  return { days, status };
}
