import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill } from '../../components/Pill';
import { selectSyncStatus } from '../../store/sync/outboxSlice';

const PILLS = {
  pending: { label: 'Unconfirmed', tone: 'warning', icon: 'schedule' },
  refused: { label: 'Change not saved', tone: 'danger', icon: 'error-outline' },
};

/** Says in words what `SyncMark` shows, because a booking in the outbox can still lose its slot. */
export const BookingStatusPill = ({ bookingId, className }) => {
  const status = useSelector(state => selectSyncStatus(state, bookingId));
  return status ? (
    <View className={className}>
      <Pill {...PILLS[status]} />
    </View>
  ) : null;
};
