import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HOUR_MS } from '@postreel/functions/domain/dates';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { getLocalDate, selectNow } from '../../store/clock/clockSlice';
import { getBookingValues } from '../../store/schedules/bookingValues';
import { getLocalInstant } from '../../store/schedules/localTime';
import { useBooking } from '../../store/schedules/useBooking';
import { selectRefusedEntries } from '../../store/sync/outboxSlice';
import { formatTime } from '../../utils/formatInstant';
import { BookingForm } from './BookingForm';

/** Two hours from 10:00 on `date`, or from the next full hour if today's 10:00 has passed. */
function getDefaultInterval(now, date = getLocalDate(now)) {
  const hourStart = getLocalInstant(getLocalDate(now), `${formatTime(now).slice(0, 2)}:00`);
  const morningStart = getLocalInstant(date, '10:00');
  const start =
    date === getLocalDate(now) ? Math.max(morningStart, hourStart + HOUR_MS) : morningStart;
  return { start, end: start + 2 * HOUR_MS };
}

function getInitialBooking({ booking, refusedEntry, params, now }) {
  if (booking) {
    const { interval = booking, ...fields } = refusedEntry?.payload.fields ?? {};
    return { ...booking, ...fields, intervals: [interval] };
  }
  return (
    refusedEntry?.payload ?? {
      kind: 'session',
      projectId: params.projectId ?? NO_PROJECT,
      title: '',
      resourceId: null,
      uid: null,
      intervals: [getDefaultInterval(now, params.date)],
      ...params.initialValues,
    }
  );
}

/** Takes `{ projectId, bookingId }`, `{ refusedEntryId }`, or `{ projectId?, date?, initialValues? }`. */
export const BookingFormScreen = ({ route: { params = {} } }) => {
  const now = useSelector(selectNow);
  const refusedEntries = useSelector(selectRefusedEntries);
  // Saving discards the entry while this screen is still mounted.
  const [refusedEntry] = useState(() =>
    refusedEntries.find(entry => entry.id === params.refusedEntryId),
  );
  const { projectId, bookingId } =
    refusedEntry?.name === 'updateBooking' ? refusedEntry.payload : params;
  const { booking, status } = useBooking(projectId, bookingId);

  if (bookingId && !booking) {
    return <UnavailableScreen status={status} />;
  }
  return (
    <BookingForm
      booking={booking}
      refusedEntry={refusedEntry}
      defaultValues={getBookingValues(getInitialBooking({ booking, refusedEntry, params, now }))}
    />
  );
};
