import { getStartOfDate, HOUR_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';

/** An interval on `date` in India. An hour above 24 falls on a later day. */
export function buildInterval(date, startHour, endHour) {
  const dayStart = getStartOfDate(date, 330);
  return { start: dayStart + startHour * HOUR_MS, end: dayStart + endHour * HOUR_MS };
}

export function buildBookingPayload(overrides) {
  return {
    bookingId: createId(),
    projectId: 'none',
    kind: 'session',
    title: '',
    resourceId: null,
    uid: null,
    intervals: [buildInterval('2027-03-01', 10, 12)],
    ...overrides,
  };
}

/** Creates a room as `user`, and returns its id. */
export async function addResource(user, name = `Suite ${createId()}`) {
  const resourceId = createId();
  await user.applyMutation('createResource', { resourceId, name, description: '' });
  return resourceId;
}
