import { format } from 'date-fns/format';
import { countDaysBetween } from '@postreel/functions/domain/dates';
import { formatDate } from '@postreel/functions/domain/format';

/** "14:30", in the phone's time zone. */
export function formatTime(instant) {
  return format(instant, 'HH:mm');
}

/** "14:30" today, "Yesterday, 14:30", or "8 Jan, 14:30". */
export function formatInstant(instant, today) {
  const date = format(instant, 'yyyy-MM-dd');
  if (date === today) {
    return formatTime(instant);
  }
  return `${countDaysBetween(date, today) === 1 ? 'Yesterday' : formatDate(date, today)}, ${formatTime(instant)}`;
}
