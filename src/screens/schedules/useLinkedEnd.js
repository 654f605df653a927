import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { addDays, countDaysBetween } from '@postreel/functions/domain/dates';
import { getLocalDate } from '../../store/clock/clockSlice';
import { getLocalInstant } from '../../store/schedules/localTime';
import { formatTime } from '../../utils/formatInstant';

/** `endTime` moved as far as the start time was, unless that would cross midnight. */
function shiftEndTime({ startTime, endDate, endTime }, previousStartTime) {
  const offset = getLocalInstant(endDate, startTime) - getLocalInstant(endDate, previousStartTime);
  const end = getLocalInstant(endDate, endTime) + offset;
  return getLocalDate(end) === endDate ? formatTime(end) : endTime;
}

/** Moves the booking form's end with its start, so that the booking keeps its length. */
export function useLinkedEnd() {
  const { getValues, setValue, watch } = useFormContext();
  useEffect(() => {
    let [previousStartDate, previousStartTime] = getValues(['startDate', 'startTime']);
    const subscription = watch(values => {
      const dayCount = countDaysBetween(previousStartDate, values.startDate);
      const endTime = shiftEndTime(values, previousStartTime);
      previousStartDate = values.startDate;
      previousStartTime = values.startTime;
      if (dayCount !== 0) {
        setValue('endDate', addDays(values.endDate, dayCount), { shouldDirty: true });
      } else if (endTime !== values.endTime) {
        setValue('endTime', endTime, { shouldDirty: true });
      }
    });
    return subscription.unsubscribe;
  }, [getValues, setValue, watch]);
}
