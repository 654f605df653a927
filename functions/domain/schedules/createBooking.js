import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { buildNotifications } from '../notifications/buildNotifications.js';
import { loadOptionalProject } from '../projects/access.js';
import { idSchema } from '../schemas.js';
import { assertBookablePerson, assertScheduler, loadResource, loadSubjectName } from './access.js';
import { assertAvailable } from './availability.js';
import { assertBookingIntervals, assertBookingSubjects } from './bookingRules.js';
import { describeBookingFields, formatOccurrenceDates } from './describeBooking.js';
import { bookingFieldsSchema, bookingKindSchema, intervalSchema } from './schemas.js';

function buildOccurrenceCreates({ bookingId, intervals, ...fields }, createdBy) {
  const { resourceId, uid } = fields;
  const seriesId = intervals.length > 1 ? bookingId : null;
  return intervals.flatMap((interval, index) => {
    const id = index === 0 ? bookingId : `${bookingId}-${index}`;
    return [
      buildCreate('bookings', { id, ...fields, ...interval, seriesId, createdBy }),
      buildCreate('busyIntervals', { id, resourceId, uid, ...interval }),
    ];
  });
}

/** The phone expands a repeat into `intervals`, since only it knows its zone's future offsets. */
export const createBooking = {
  schema: z.strictObject({
    projectId: idSchema,
    bookingId: idSchema.max(100),
    kind: bookingKindSchema,
    ...bookingFieldsSchema.shape,
    intervals: z.array(intervalSchema),
  }),
  describe: (payload, entry) => ({
    title: 'New booking',
    fields: describeBookingFields(payload, entry),
    editRouteName: 'BookingForm',
  }),
  async getResult(context) {
    const { payload, member, reader, utcOffsetMinutes } = context;
    const { projectId, bookingId, kind, resourceId, uid, intervals } = payload;
    assertScheduler(member);
    const project = await loadOptionalProject(context);
    assertBookingSubjects(payload);
    assertBookingIntervals(intervals);
    // A double tap repeats `bookingId`: that is a repeated create, not a conflict with itself.
    if (!(await reader.findDocument('bookings', bookingId, projectId))) {
      await assertAvailable(context, { id: bookingId, resourceId, uid }, intervals);
    }
    if (resourceId) {
      await loadResource(reader, resourceId);
    }
    if (uid) {
      await assertBookablePerson(reader, project, uid);
    }
    const subjectName = await loadSubjectName(reader, payload);
    const subjectText = kind === 'session' ? subjectName : `${kind} of ${subjectName}`;
    return {
      changes: [
        ...buildOccurrenceCreates(payload, member.uid),
        ...buildNotifications(context, {
          type: 'booking_created',
          projectId,
          targetId: bookingId,
          recipientUids: [uid],
        }),
      ],
      activity: {
        projectId,
        section: 'schedules',
        summary: `booked ${subjectText} for ${formatOccurrenceDates(intervals, utcOffsetMinutes)}`,
        details: { bookingId },
      },
    };
  },
};
