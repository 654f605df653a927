import { DAY_MS } from '../dates.js';
import { NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import {
  MAX_BOOKING_DAY_COUNT,
  MAX_BOOKING_DURATION_MS,
  MAX_OCCURRENCE_COUNT,
  MAX_REPEAT_DAY_COUNT,
} from './schemas.js';

// `field` names the input of the booking form under which the message shows.
function assertField(isValid, field, message) {
  if (!isValid) {
    throw new Refusal('invalid', message, { field });
  }
}

/** A session needs a project and a room or person, leave a person, and maintenance a room. */
export function assertBookingSubjects({ kind, projectId, resourceId, uid }) {
  if (kind === 'session') {
    assertField(projectId !== NO_PROJECT, 'projectId', 'Choose a project');
    assertField(resourceId || uid, 'resourceId', 'Choose a room, a person or both');
    return;
  }
  assertField(projectId === NO_PROJECT, 'kind', 'Only a session belongs to a project');
  if (kind === 'leave') {
    assertField(uid, 'uid', 'Choose who is on leave');
    assertField(!resourceId, 'kind', 'Leave doesn’t take a room');
  } else {
    assertField(resourceId, 'resourceId', 'Choose a room');
  }
}

/** `intervals` are the occurrences of one booking, in order. */
export function assertBookingIntervals(intervals) {
  assertField(intervals.length > 0, 'weekdays', 'Choose a day that falls before the last date');
  assertField(
    intervals.length <= MAX_OCCURRENCE_COUNT,
    'untilDate',
    `Repeat a booking at most ${MAX_OCCURRENCE_COUNT} times`,
  );
  assertField(
    intervals.at(-1).start - intervals[0].start <= MAX_REPEAT_DAY_COUNT * DAY_MS,
    'untilDate',
    'Repeat a booking for at most a year',
  );
  intervals.forEach(({ start, end }, index) => {
    assertField(end > start, 'endTime', 'The end must be after the start');
    assertField(
      end - start <= MAX_BOOKING_DURATION_MS,
      'endDate',
      `Book at most ${MAX_BOOKING_DAY_COUNT} days at a time, or use Repeat`,
    );
    assertField(
      index === 0 || start >= intervals[index - 1].end,
      'weekdays',
      'Each repeat must end before the next one starts',
    );
  });
}
