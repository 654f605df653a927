import { parseISO } from 'date-fns/parseISO';
import { addDays } from '@postreel/functions/domain/dates';

/** The instant at which the phone's clock shows `time` (`HH:mm`) on `date`. */
export function getLocalInstant(date, time = '00:00') {
  return parseISO(`${date}T${time}`).getTime();
}

/** The interval of `dayCount` whole days from `date`, in the phone's time zone. */
export function getDaysInterval(date, dayCount = 1) {
  return { start: getLocalInstant(date), end: getLocalInstant(addDays(date, dayCount)) };
}
