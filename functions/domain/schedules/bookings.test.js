import {
  addResource,
  buildBookingPayload,
  buildInterval,
} from '../../../dev/studio/scheduleBuilders.js';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { addDays } from '../dates.js';

const DATE = '2027-03-01';
const projectId = 'film';
let server;
let coordinator;
let editor;
let resourceId;

const buildHours = (startHour, endHour, dayOffset = 0) =>
  buildInterval(addDays(DATE, dayOffset), startHour, endHour);
const listLive = collection => server.queryDocuments(collection).filter(item => !item.deletedAt);
const listNotifications = () => listLive('notifications').map(({ type, uid }) => [type, uid]);

async function createBooking(intervals, overrides, user = coordinator) {
  const payload = buildBookingPayload({ projectId, resourceId, intervals, ...overrides });
  await user.applyMutation('createBooking', payload);
  return payload.bookingId;
}

const updateBooking = (bookingId, fields) =>
  coordinator.applyMutation('updateBooking', { projectId, bookingId, fields });
const cancelBooking = (bookingId, includesLaterRepeats = false) =>
  coordinator.applyMutation('cancelBooking', { projectId, bookingId, includesLaterRepeats });
const getRefusal = promise =>
  promise.then(
    () => null,
    refusal => refusal.toJSON(),
  );

beforeEach(async () => {
  server = createMemoryServer();
  coordinator = await server.addMember({ role: 'coordinator' });
  editor = await server.addMember({ displayName: 'Arun Rao' });
  const memberIds = [coordinator.uid, editor.uid];
  await server.writeDocument('projects', {
    id: projectId,
    projectId,
    name: 'Kaveri Road',
    memberIds,
  });
  resourceId = await addResource(coordinator, 'Suite 2');
});

describe('overlaps', () => {
  test('refuses an overlap with the busy interval and the next free one', async () => {
    await createBooking([buildHours(10, 12)]);

    expect(await getRefusal(createBooking([buildHours(11, 13)]))).toMatchObject({
      message: 'Resource already booked',
      details: {
        resourceId,
        busyInterval: buildHours(10, 12),
        nextFreeInterval: buildHours(12, 14),
      },
    });
  });

  test('skips a gap that is too short for the next free interval', async () => {
    await createBooking([buildHours(10, 12)]);
    await createBooking([buildHours(13, 15)]);

    const { details } = await getRefusal(createBooking([buildHours(11, 13)]));

    expect(details.nextFreeInterval).toEqual(buildHours(15, 17));
  });

  test('accepts the adjacent intervals', async () => {
    await createBooking([buildHours(10, 12)]);
    await createBooking([buildHours(8, 10)]);
    await createBooking([buildHours(12, 14)]);

    expect(listLive('bookings')).toHaveLength(3);
  });

  test.each([
    ['03:00 to 05:00 after 22:00 to 04:00', buildHours(22, 28), buildHours(3, 5, 1)],
    ['the last hour of a booking of the maximum length', buildHours(0, 168), buildHours(167, 169)],
  ])('refuses %s', async (description, existingInterval, interval) => {
    await createBooking([existingInterval]);

    await expect(createBooking([interval])).rejects.toMatchObject({ code: 'booking_conflict' });
  });

  test('makes a named person busy in every room', async () => {
    await createBooking([buildHours(10, 12)], { uid: editor.uid });
    const overrides = { uid: editor.uid, resourceId: await addResource(coordinator) };

    const { details } = await getRefusal(createBooking([buildHours(11, 13)], overrides));

    expect(details).toMatchObject({ uid: editor.uid, resourceId: null });
  });

  test('reveals only the interval of a hidden project’s booking', async () => {
    await createBooking([buildHours(10, 12)], { title: 'Secret cut' });
    const outsider = await server.addMember({ role: 'coordinator', projectIds: [] });
    const maintenance = { kind: 'maintenance', projectId: 'none' };

    const refusal = await getRefusal(createBooking([buildHours(11, 13)], maintenance, outsider));

    expect(refusal.details.busyInterval).toEqual(buildHours(10, 12));
    expect(JSON.stringify([refusal, listLive('busyIntervals')])).not.toMatch(
      /Kaveri|Secret|"film"/,
    );
  });
});

describe('repeats', () => {
  const buildSeries = () => [0, 2, 4].map(dayOffset => buildHours(10, 12, dayOffset));

  test('creates no occurrence if one conflicts', async () => {
    await createBooking([buildHours(11, 12, 4)]);

    await expect(createBooking(buildSeries())).rejects.toMatchObject({ code: 'booking_conflict' });

    expect(listLive('bookings')).toHaveLength(1);
  });

  test('suggests a time that is free for every occurrence', async () => {
    await createBooking([buildHours(10, 12)]);
    await createBooking([buildHours(13, 15, 4)]);

    const { details } = await getRefusal(createBooking(buildSeries()));

    expect(details.nextFreeInterval).toEqual(buildHours(15, 17));
  });

  test('suggests nothing that would change the weekdays', async () => {
    await createBooking([buildHours(0, 24)]);

    expect((await getRefusal(createBooking(buildSeries()))).details.nextFreeInterval).toBeNull();
  });

  test.each([
    [false, 2],
    [true, 1],
  ])(
    'cancelling the second with includesLaterRepeats %s leaves %i',
    async (includesLater, count) => {
      const bookingId = await createBooking(buildSeries());

      await cancelBooking(`${bookingId}-1`, includesLater);

      expect([listLive('bookings').length, listLive('busyIntervals').length]).toEqual([
        count,
        count,
      ]);
    },
  );
});

describe('validation', () => {
  test.each([
    ['an end at the start', [buildHours(10, 10)], {}, 'endTime'],
    ['a length above 7 days', [buildHours(0, 169)], {}, 'endDate'],
    ['no occurrence', [], {}, 'weekdays'],
    ['overlapping occurrences', [buildHours(0, 30), buildHours(0, 30, 1)], {}, 'weekdays'],
    [
      '101 occurrences',
      Array.from({ length: 101 }, (_, day) => buildHours(9, 10, day)),
      {},
      'untilDate',
    ],
    ['a session without a project', [buildHours(9, 10)], { projectId: 'none' }, 'projectId'],
    ['neither room nor person', [buildHours(9, 10)], { resourceId: null }, 'resourceId'],
    ['leave without a person', [buildHours(9, 10)], { kind: 'leave', projectId: 'none' }, 'uid'],
    ['a person outside the team', [buildHours(9, 10)], { uid: 'outsider' }, 'uid'],
  ])('refuses %s', async (description, intervals, overrides, field) => {
    await expect(createBooking(intervals, overrides)).rejects.toMatchObject({ details: { field } });
  });

  test('accepts leave without a project or a room', async () => {
    const leave = { kind: 'leave', projectId: 'none', resourceId: null, uid: editor.uid };

    await createBooking([buildHours(0, 48)], leave);

    expect(listLive('bookings')).toMatchObject([leave]);
  });
});

describe('moving', () => {
  test('moves the busy interval, even to a time that overlaps its previous one', async () => {
    await updateBooking(await createBooking([buildHours(10, 12)]), {
      interval: buildHours(11, 13),
    });

    expect(listLive('busyIntervals')).toMatchObject([buildHours(11, 13)]);
  });

  test('refuses a move onto another booking', async () => {
    await createBooking([buildHours(14, 16)]);
    const bookingId = await createBooking([buildHours(10, 12)]);

    await expect(updateBooking(bookingId, { interval: buildHours(13, 15) })).rejects.toMatchObject({
      code: 'booking_conflict',
    });
  });
});

describe('notifications', () => {
  test('notifies the named person of a creation, a move and a cancellation', async () => {
    const bookingId = await createBooking([buildHours(10, 12)], { uid: editor.uid });
    await updateBooking(bookingId, { interval: buildHours(14, 16) });
    await cancelBooking(bookingId);

    expect(listNotifications()).toEqual([
      ['booking_created', editor.uid],
      ['booking_moved', editor.uid],
      ['booking_cancelled', editor.uid],
    ]);
  });

  test('notifies a replaced person of a cancellation', async () => {
    await updateBooking(await createBooking([buildHours(10, 12)], { uid: editor.uid }), {
      uid: null,
    });

    expect(listNotifications().at(-1)).toEqual(['booking_cancelled', editor.uid]);
  });

  test('sends no notification for a new title', async () => {
    const bookingId = await createBooking([buildHours(10, 12)], { uid: editor.uid });

    await updateBooking(bookingId, { title: 'Review' });

    expect(listNotifications()).toHaveLength(1);
  });
});
