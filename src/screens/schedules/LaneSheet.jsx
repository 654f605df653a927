import { useSelector } from 'react-redux';
import { sortBy } from '@postreel/functions/domain/arrays';
import { HOUR_MS, MINUTE_MS } from '@postreel/functions/domain/dates';
import { formatMinutes } from '@postreel/functions/domain/format';
import { listFreeIntervals } from '@postreel/functions/domain/schedules/intervals';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { selectCanCoordinate } from '../../store/members/selectors';
import { BookingRow } from './BookingRow';
import { getTimesWithinDay } from './scheduleText';

const SUGGESTED_DURATION_MS = 2 * HOUR_MS;

const FreeRow = ({ interval, day, onBook }) => {
  const canCoordinate = useSelector(selectCanCoordinate);
  return (
    <Row
      title={`Free ${getTimesWithinDay(interval, day).join(' – ')}`}
      subtitle={formatMinutes(Math.round((interval.end - interval.start) / MINUTE_MS))}
      leading={<IconTile icon="event-available" tone="success" />}
      trailing={
        canCoordinate && (
          <Text variant="label" color="primary">
            Book
          </Text>
        )
      }
      onPress={canCoordinate ? onBook : undefined}
    />
  );
};

/** The bookings and the free time of one lane, in order. */
export const LaneSheet = ({ lane, day, bounds, onOpenBooking, onCreateBooking, onClose }) => {
  const intervals = [...lane.bookings, ...listFreeIntervals(lane.bookings, bounds)];

  const openBooking = booking => {
    onClose();
    onOpenBooking(booking);
  };

  const bookInterval = ({ start, end }) => {
    const interval = { start, end: Math.min(end, start + SUGGESTED_DURATION_MS) };
    onClose();
    onCreateBooking({ resourceId: lane.resourceId, uid: lane.uid, intervals: [interval] });
  };

  return (
    <Sheet title={lane.name} onClose={onClose}>
      {sortBy(intervals, interval => interval.start).map(interval =>
        interval.id ? (
          <BookingRow key={interval.id} booking={interval} day={day} onOpen={openBooking} />
        ) : (
          <FreeRow
            key={interval.start}
            interval={interval}
            day={day}
            onBook={() => bookInterval(interval)}
          />
        ),
      )}
    </Sheet>
  );
};
