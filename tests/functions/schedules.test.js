import { createStudio } from '../../dev/studio/createStudio.js';
import {
  addResource,
  buildBookingPayload,
  buildInterval,
} from '../../dev/studio/scheduleBuilders.js';
import { createId } from '../../functions/domain/ids.js';
import { describeMutationAccess } from './describeMutationAccess.js';

const BOOKING_ACCESS = { minimumRole: 'coordinator', needsSection: true };
const RESOURCE_ACCESS = { ...BOOKING_ACCESS, needsProject: false };

async function buildSessionPayload({ studio, project }) {
  return buildBookingPayload({
    projectId: project.id,
    resourceId: await addResource(studio.admin),
  });
}

async function addBooking(context) {
  const payload = await buildSessionPayload(context);
  await context.studio.admin.applyMutation('createBooking', payload);
  return { projectId: payload.projectId, bookingId: payload.bookingId };
}

describeMutationAccess('createBooking', { ...BOOKING_ACCESS, buildPayload: buildSessionPayload });

describeMutationAccess('updateBooking', {
  ...BOOKING_ACCESS,
  buildPayload: async context => ({ ...(await addBooking(context)), fields: { title: 'Review' } }),
});

describeMutationAccess('cancelBooking', {
  ...BOOKING_ACCESS,
  buildPayload: async context => ({ ...(await addBooking(context)), includesLaterRepeats: false }),
});

describeMutationAccess('createResource', {
  ...RESOURCE_ACCESS,
  buildPayload: () => ({ resourceId: createId(), name: createId(), description: '' }),
});

describeMutationAccess('updateResource', {
  ...RESOURCE_ACCESS,
  buildPayload: async ({ studio }) => ({
    resourceId: await addResource(studio.admin),
    fields: { description: 'Atmos' },
  }),
});

describeMutationAccess('deleteResource', {
  ...RESOURCE_ACCESS,
  buildPayload: async ({ studio }) => ({ resourceId: await addResource(studio.admin) }),
});

describe('ten concurrent requests for one slot', () => {
  let studio;
  let resourceId;
  let outcomes;

  function requestBooking(startHour, endHour) {
    const intervals = [buildInterval('2027-03-01', startHour, endHour)];
    const payload = buildBookingPayload({ kind: 'maintenance', resourceId, intervals });
    return studio.admin.applyMutation('createBooking', payload).then(
      () => 'applied',
      error => error.code,
    );
  }

  beforeAll(async () => {
    studio = await createStudio();
    resourceId = await addResource(studio.admin);
    outcomes = await Promise.all(Array.from({ length: 10 }, () => requestBooking(10, 12)));
  });

  test('exactly one succeeds', () => {
    expect([...outcomes].sort()).toEqual(['applied', ...Array(9).fill('booking_conflict')]);
  });

  test('the adjacent slot is free', async () => {
    expect(await requestBooking(12, 14)).toBe('applied');
  });
});
