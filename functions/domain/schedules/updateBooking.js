import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { buildNotifications } from '../notifications/buildNotifications.js';
import { loadOptionalProject } from '../projects/access.js';
import { idSchema } from '../schemas.js';
import { assertBookablePerson, assertScheduler, loadResource, loadSubjectName } from './access.js';
import { assertAvailable } from './availability.js';
import { assertBookingIntervals, assertBookingSubjects } from './bookingRules.js';
import { describeBookingFields, formatOccurrenceDates } from './describeBooking.js';
import { bookingFieldsSchema, intervalSchema } from './schemas.js';

function isMoved(previous, booking) {
  return ['resourceId', 'start', 'end'].some(field => previous[field] !== booking[field]);
}

function buildUpdateNotifications(context, previous, booking) {
  const buildNotification = (type, uid) =>
    buildNotifications(context, {
      type,
      projectId: booking.projectId,
      targetId: booking.id,
      recipientUids: [uid],
    });
  if (previous.uid !== booking.uid) {
    return [
      ...buildNotification('booking_cancelled', previous.uid),
      ...buildNotification('booking_created', booking.uid),
    ];
  }
  return isMoved(previous, booking) ? buildNotification('booking_moved', booking.uid) : [];
}

/** Changes one occurrence. `fields.interval` keeps start and end together under concurrent edits. */
export const updateBooking = {
  schema: z.strictObject({
    projectId: idSchema,
    bookingId: idSchema,
    fields: bookingFieldsSchema.extend({ interval: intervalSchema }).partial(),
  }),
  describe: ({ fields: { title, interval } }, entry) => ({
    title: 'Changed booking',
    fields: describeBookingFields({ title, intervals: interval ? [interval] : [] }, entry),
    editRouteName: 'BookingForm',
  }),
  async getResult(context) {
    const { payload, member, reader, utcOffsetMinutes } = context;
    const { projectId, bookingId } = payload;
    assertScheduler(member);
    const project = await loadOptionalProject(context);
    const previous = await reader.getDocument('bookings', bookingId, projectId);
    const { interval, ...fields } = payload.fields;
    const booking = { ...previous, ...fields, ...interval };
    const { resourceId, uid, start, end } = booking;
    assertBookingSubjects(booking);
    assertBookingIntervals([booking]);
    await assertAvailable(context, booking, [booking]);
    if (resourceId && isMoved(previous, booking)) {
      await loadResource(reader, resourceId);
    }
    if (fields.uid) {
      await assertBookablePerson(reader, project, uid);
    }
    const subjectName = await loadSubjectName(reader, booking);
    const dateText = formatOccurrenceDates([booking], utcOffsetMinutes);
    return {
      changes: [
        buildUpdate('bookings', previous, { ...fields, ...interval }),
        buildUpdate('busyIntervals', { id: bookingId }, { resourceId, uid, start, end }),
        ...buildUpdateNotifications(context, previous, booking),
      ],
      activity: {
        projectId,
        section: 'schedules',
        summary: isMoved(previous, booking)
          ? `moved a booking to ${subjectName} on ${dateText}`
          : `edited the booking of ${subjectName} on ${dateText}`,
        details: { bookingId },
      },
    };
  },
};
