import { getDateAt } from './dates.js';
import { Refusal } from './Refusal.js';

/** Refuses a `date` after the day on which the user made the edit. */
export function assertNotFutureDate(date, { occurredAt, utcOffsetMinutes }) {
  if (date > getDateAt(occurredAt, utcOffsetMinutes)) {
    throw new Refusal('invalid', 'Choose today or an earlier day', { field: 'date' });
  }
}
