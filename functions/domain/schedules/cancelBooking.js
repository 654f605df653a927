import { z } from 'zod';
import { buildDelete } from '../changes.js';
import { buildNotifications } from '../notifications/buildNotifications.js';
import { assertProject } from '../permissions.js';
import { idSchema } from '../schemas.js';
import { assertScheduler, loadSubjectName } from './access.js';
import { formatOccurrenceDates } from './describeBooking.js';

async function listLaterOccurrences(reader, { id, projectId, seriesId, start }) {
  const occurrences = await reader.listDocuments('bookings', [
    ['projectId', '==', projectId],
    ['seriesId', '==', seriesId],
  ]);
  return occurrences.filter(occurrence => occurrence.id !== id && occurrence.start >= start);
}

/** An archived project's booking can be cancelled too, because it still occupies a room or person. */
export const cancelBooking = {
  schema: z.strictObject({
    projectId: idSchema,
    bookingId: idSchema,
    includesLaterRepeats: z.boolean(),
  }),
  describe: () => ({ title: 'Cancelled booking', fields: {} }),
  async getResult(context) {
    const { payload, member, reader, utcOffsetMinutes } = context;
    const { projectId, bookingId, includesLaterRepeats } = payload;
    assertScheduler(member);
    assertProject(member, projectId);
    const booking = await reader.getDocument('bookings', bookingId, projectId);
    const laterOccurrences =
      includesLaterRepeats && booking.seriesId ? await listLaterOccurrences(reader, booking) : [];
    const occurrences = [booking, ...laterOccurrences];
    const subjectName = await loadSubjectName(reader, booking);
    const dateText = formatOccurrenceDates(occurrences, utcOffsetMinutes);
    return {
      changes: [
        ...occurrences.flatMap(occurrence => [
          buildDelete('bookings', occurrence),
          buildDelete('busyIntervals', { id: occurrence.id }),
        ]),
        ...buildNotifications(context, {
          type: 'booking_cancelled',
          projectId,
          targetId: bookingId,
          recipientUids: occurrences.map(occurrence => occurrence.uid),
        }),
      ],
      activity: {
        projectId,
        section: 'schedules',
        summary: `cancelled the booking of ${subjectName} for ${dateText}`,
        details: { bookingId },
      },
    };
  },
};
