import { DELIVERY_STATUSES } from './schemas.js';

/** `nextDueDate` is the earliest due date of the pending deliveries, or null. */
export function summarizeDeliveries(deliveries) {
  const counts = Object.fromEntries(DELIVERY_STATUSES.map(status => [status, 0]));
  let nextDueDate = null;
  deliveries.forEach(({ status, dueDate }) => {
    counts[status] += 1;
    if (status === 'pending' && (nextDueDate === null || dueDate < nextDueDate)) {
      nextDueDate = dueDate;
    }
  });
  return { counts, nextDueDate };
}
