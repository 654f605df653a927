import { useSelector } from 'react-redux';
import { HOUR_MS } from '@postreel/functions/domain/dates';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { useOnlyProjectId } from '../../components/form/options';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { getLocalDate, selectNow } from '../../store/clock/clockSlice';
import { getBookingValues } from '../../store/schedules/bookingValues';
import { getLocalInstant } from '../../store/schedules/localTime';
import { useBooking } from '../../store/schedules/useBooking';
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

function getInitialBooking({ booking, refusedEntry, params, now, onlyProjectId }) {
  if (booking) {
    const { interval = booking, ...fields } = refusedEntry?.payload.fields ?? {};
    return { ...booking, ...fields, intervals: [interval] };
  }
  return (
    refusedEntry?.payload ?? {
      kind: 'session',
      projectId: params.projectId ?? onlyProjectId ?? NO_PROJECT,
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
  const onlyProjectId = useOnlyProjectId();
  const { refusedEntry, discardRefusedEntry } = useRefusedEntry(params.refusedEntryId);
  const { projectId, bookingId } =
    refusedEntry?.name === 'updateBooking' ? refusedEntry.payload : params;
  const { booking, status } = useBooking(projectId, bookingId);

  if (bookingId && !booking) {
    return <UnavailableScreen status={status} />;
  }
  return (
    <BookingForm
      booking={booking}
      refusal={refusedEntry?.refusal}
      defaultValues={getBookingValues(
        getInitialBooking({ booking, refusedEntry, params, now, onlyProjectId }),
      )}
      onSaved={discardRefusedEntry}
    />
  );
};
