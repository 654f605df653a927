import { useSelector } from 'react-redux';
import { selectDocument } from '../sync/selectors';
import { useSubscription } from '../sync/useSubscription';
import { getBookingRequest, RESOURCES_REQUEST } from './requests';

/** Keeps one booking and the rooms current. `booking` is null without a `bookingId`. */
export function useBooking(projectId, bookingId) {
  const status = useSubscription(
    RESOURCES_REQUEST,
    bookingId && getBookingRequest(projectId, bookingId),
  );
  const booking = useSelector(state =>
    bookingId ? selectDocument(state, 'bookings', bookingId, projectId) : null,
  );
  return { booking, status };
}
