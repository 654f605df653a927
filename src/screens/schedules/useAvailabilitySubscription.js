import { useWatch } from 'react-hook-form';
import { addDays, getWeekStart } from '@postreel/functions/domain/dates';
import { listAvailabilityQueries } from '@postreel/functions/domain/schedules/availability';
import { MAX_BOOKING_DAY_COUNT } from '@postreel/functions/domain/schedules/schemas';
import { getLocalInstant } from '../../store/schedules/localTime';
import { getBusyIntervalsRequest } from '../../store/schedules/requests';
import { useSubscription } from '../../store/sync/useSubscription';

/** Caches what the overlap check reads, so that the form reports a conflict without the server. */
export function useAvailabilitySubscription(control) {
  const [resourceId, uid, startDate, untilDate] = useWatch({
    control,
    name: ['resourceId', 'uid', 'startDate', 'untilDate'],
  });
  // Whole weeks keep the listeners open while the user tries other times and nearby days.
  const lastWeekStart = getWeekStart(untilDate > startDate ? untilDate : startDate);
  const span = {
    start: getLocalInstant(getWeekStart(startDate)),
    end: getLocalInstant(addDays(lastWeekStart, 7 + MAX_BOOKING_DAY_COUNT)),
  };
  const queries = listAvailabilityQueries({ resourceId, uid }, [span]);
  useSubscription(...queries.map(({ filters }) => getBusyIntervalsRequest(filters)));
}
