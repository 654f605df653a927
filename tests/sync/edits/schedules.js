import { buildBookingPayload } from '../../../dev/studio/scheduleBuilders.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/dates.js';
import { hasOverlap, shiftInterval } from '../../../functions/domain/schedules/intervals.js';
import { hasUniqueNames } from '../../../functions/domain/schemas.js';

const ROOM_NAMES = ['Suite 1', 'suite 1 ', 'Suite 2', 'Mix Room'];

function pickInterval({ now, pickInteger }) {
  const start = now - (now % DAY_MS) + DAY_MS + pickInteger(0, 6) * HOUR_MS;
  return { start, end: start + pickInteger(1, 3) * HOUR_MS };
}

function pickBookingKey({ pickDocument }) {
  const { id, projectId } = pickDocument('bookings');
  return { projectId, bookingId: id };
}

function listLiveDocuments(server, collection) {
  return server.queryDocuments(collection).filter(document => !document.deletedAt);
}

export const edits = {
  createResource: ({ createId, pickOne }) => ({
    resourceId: createId(),
    name: pickOne(ROOM_NAMES),
    description: '',
  }),
  updateResource: ({ pickDocument, pickOne }) => ({
    resourceId: pickDocument('resources').id,
    fields: { name: pickOne(ROOM_NAMES) },
  }),
  deleteResource: ({ pickDocument }) => ({ resourceId: pickDocument('resources').id }),
  createBooking: context => {
    const { createId, pickDocument, pickInteger, pickOne } = context;
    const project = pickDocument('projects');
    const interval = pickInterval(context);
    const uid = pickOne(project.memberIds);
    const hasRoom = pickOne([true, false]);
    return buildBookingPayload({
      bookingId: createId(),
      projectId: project.id,
      resourceId: hasRoom ? pickDocument('resources').id : null,
      uid: hasRoom ? pickOne([uid, null]) : uid,
      intervals: Array.from({ length: pickInteger(1, 3) }, (_, index) =>
        shiftInterval(interval, index * DAY_MS),
      ),
    });
  },
  updateBooking: context => ({
    ...pickBookingKey(context),
    fields: context.pickOne([true, false])
      ? { interval: pickInterval(context) }
      : { resourceId: context.pickDocument('resources').id },
  }),
  cancelBooking: context => ({
    ...pickBookingKey(context),
    includesLaterRepeats: context.pickOne([true, false]),
  }),
};

export const invariants = {
  'no two bookings of a room or a person overlap': server => {
    const bookings = listLiveDocuments(server, 'bookings');
    const isConflict = (left, right) =>
      left.id !== right.id &&
      hasOverlap(left, right) &&
      ['resourceId', 'uid'].some(field => left[field] !== null && left[field] === right[field]);
    expect(bookings.filter(left => bookings.some(right => isConflict(left, right)))).toEqual([]);
  },
  'every booking has an equal busy interval': server => {
    const listKeys = collection =>
      listLiveDocuments(server, collection)
        .map(({ id, resourceId, uid, start, end }) => [id, resourceId, uid, start, end].join())
        .sort();
    expect(listKeys('busyIntervals')).toEqual(listKeys('bookings'));
  },
  'room names are unique': server => {
    expect(hasUniqueNames(listLiveDocuments(server, 'resources').map(({ name }) => name))).toBe(
      true,
    );
  },
};
