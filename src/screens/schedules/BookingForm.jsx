import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { formatInterval } from '@postreel/functions/domain/schedules/describeBooking';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toasts';
import {
  bookingValuesSchema,
  getBookingFields,
  getChangedBookingFields,
  getIntervalValues,
} from '../../store/schedules/bookingValues';
import { submitMutation } from '../../store/sync/thunks';
import { ConflictSheet } from './ConflictSheet';
import { RepeatFields } from './RepeatFields';
import { SubjectFields } from './SubjectFields';
import { TimeFields } from './TimeFields';
import { useAvailabilitySubscription } from './useAvailabilitySubscription';

function getRefusalMessage({ message, details }) {
  return details?.busyInterval ? `${message}: ${formatInterval(details.busyInterval)}` : message;
}

/** Edits `booking`, or creates one if it is null. `refusal` is that of an earlier attempt. */
export const BookingForm = ({ booking, refusal, defaultValues, onSaved }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [newBookingId] = useState(createId);
  // Comparing with the booking as it was opened leaves other people's later edits intact.
  const [initialBooking] = useState(booking);
  const [conflict, setConflict] = useState(null);

  const submitBooking = async values => {
    if (!booking) {
      const payload = { bookingId: newBookingId, ...getBookingFields(values) };
      await dispatch(submitMutation('createBooking', payload));
      return;
    }
    const fields = getChangedBookingFields(initialBooking, values);
    if (Object.keys(fields).length > 0) {
      const payload = { projectId: booking.projectId, bookingId: booking.id, fields };
      await dispatch(submitMutation('updateBooking', payload));
    }
  };

  const form = useValidatedForm({
    schema: bookingValuesSchema,
    defaultValues,
    onSubmit: async values => {
      try {
        await submitBooking(values);
      } catch (error) {
        if (error.code !== 'booking_conflict') {
          throw error;
        }
        setConflict(error);
        return;
      }
      await onSaved();
      navigation.goBack();
      // The list may be showing another day.
      showToast(`Booked for ${formatInterval(getBookingFields(values).intervals[0])}`);
    },
  });
  useAvailabilitySubscription(form.control);

  const bookInterval = interval => {
    setConflict(null);
    Object.entries(getIntervalValues(interval)).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
    form.submit();
  };

  return (
    <FormScreen
      form={form}
      title={booking ? 'Edit booking' : 'New booking'}
      submitLabel={booking ? 'Save booking' : 'Book'}
    >
      {refusal && <Notice tone="warning" icon="event-busy" message={getRefusalMessage(refusal)} />}
      {booking?.seriesId && (
        <Notice icon="repeat" message="This booking repeats. Changes apply to this one only." />
      )}
      <SubjectFields isNew={!booking} />
      <TimeFields />
      {!booking && <RepeatFields />}
      {conflict && (
        <ConflictSheet refusal={conflict} onBook={bookInterval} onClose={() => setConflict(null)} />
      )}
    </FormScreen>
  );
};
