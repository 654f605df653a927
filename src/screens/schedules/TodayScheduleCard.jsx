import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { selectToday } from '../../store/clock/clockSlice';
import { selectHasSection } from '../../store/members/selectors';
import { getDaysInterval } from '../../store/schedules/localTime';
import { useTodayBookings } from '../../store/schedules/useTodayBookings';
import { BookingRow } from './BookingRow';
import { useOpenBooking } from './useOpenBooking';

const MAX_ROW_COUNT = 3;
const EMPTY_TITLES = {
  ready: 'Nothing booked today',
  offline: 'Not on this phone yet',
  failed: 'Couldn’t load the schedule',
};

export const TodayScheduleCard = () => {
  const navigation = useNavigation();
  const openBooking = useOpenBooking();
  const hasSchedules = useSelector(state => selectHasSection(state, 'schedules'));
  const day = getDaysInterval(useSelector(selectToday));
  const { bookings, status } = useTodayBookings();
  if (!hasSchedules) {
    return null;
  }

  const openSchedules = () => navigation.navigate('Schedules');
  const remainingCount = bookings.length - MAX_ROW_COUNT;
  return (
    <View>
      <SectionHeader
        title="Today’s schedule"
        action={{ label: 'Schedules', onPress: openSchedules }}
      />
      {bookings.length === 0 && status === 'loading' ? (
        <Skeleton rowCount={1} />
      ) : (
        <RowGroup>
          {bookings.slice(0, MAX_ROW_COUNT).map(booking => (
            <BookingRow key={booking.id} booking={booking} day={day} onOpen={openBooking} />
          ))}
          {remainingCount > 0 && (
            <Row
              title={formatCount(remainingCount, 'more booking')}
              titleColor="primary"
              onPress={openSchedules}
            />
          )}
          {bookings.length === 0 && (
            <Row
              title={EMPTY_TITLES[status]}
              leading={<IconTile icon="event" tone="review" isRound />}
              onPress={openSchedules}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
};
