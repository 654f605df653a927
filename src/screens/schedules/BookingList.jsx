import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatDayHeading } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { BookingRow } from './BookingRow';
import { useOpenBooking } from './useOpenBooking';

function buildRows(days) {
  return days
    .filter(day => day.bookings.length > 0)
    .flatMap(day => [
      { id: day.date, day },
      ...day.bookings.map(booking => ({ id: `${day.date} ${booking.id}`, day, booking })),
    ]);
}

const DayHeading = ({ day }) => (
  <View className="flex-row items-baseline justify-between gap-3 py-2">
    <Text variant="heading" role="heading" className="shrink">
      {formatDayHeading(day.date, useSelector(selectToday))}
    </Text>
    <Text variant="caption" color="muted">
      {formatCount(day.bookings.length, 'booking')}
    </Text>
  </View>
);

/** The bookings of `days`, each `{ date, interval, bookings }`, under a heading per day. */
export const BookingList = ({ days, placeholder }) => {
  const openBooking = useOpenBooking();
  const rows = useMemo(() => buildRows(days), [days]);

  const renderRow = ({ item: { day, booking } }) =>
    booking ? (
      <Card className="mb-2 px-3.5">
        <BookingRow booking={booking} day={day.interval} onOpen={openBooking} />
      </Card>
    ) : (
      <DayHeading day={day} />
    );

  return (
    <List
      items={rows}
      hasGaps={false}
      getItemType={row => (row.booking ? 'booking' : 'heading')}
      renderItem={renderRow}
      placeholder={placeholder}
    />
  );
};
