import { useSelector } from 'react-redux';
import { selectToday } from '../clock/clockSlice';
import { selectHasSection } from '../members/selectors';
import { selectPermittedProjectIds } from '../projects/selectors';
import { useSubscription } from '../sync/useSubscription';
import { getWeekBookingsRequest, RESOURCES_REQUEST } from './requests';
import { selectTodayBookings } from './selectors';

/** Today's bookings, the member's own first. The list is empty without the Schedules section. */
export function useTodayBookings() {
  const hasSchedules = useSelector(state => selectHasSection(state, 'schedules'));
  const today = useSelector(selectToday);
  const projectIds = useSelector(selectPermittedProjectIds);
  const status = useSubscription(
    hasSchedules && RESOURCES_REQUEST,
    hasSchedules && getWeekBookingsRequest(today, projectIds),
  );
  return { bookings: useSelector(selectTodayBookings), status };
}
