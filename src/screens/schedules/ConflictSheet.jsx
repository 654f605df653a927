import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatInterval } from '@postreel/functions/domain/schedules/describeBooking';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { selectSubjectName } from '../../store/schedules/selectors';

/** Explains a `booking_conflict` refusal and offers its next free interval. */
export const ConflictSheet = ({ refusal: { message, details }, onBook, onClose }) => {
  const { busyInterval, nextFreeInterval } = details;
  const subjectName = useSelector(state => selectSubjectName(state, details));
  return (
    <Sheet title={message} onClose={onClose}>
      <Row
        title={formatInterval(busyInterval)}
        subtitle={`${subjectName} is busy`}
        leading={<IconTile icon="event-busy" tone="danger" />}
      />
      {nextFreeInterval && (
        <Row
          title={formatInterval(nextFreeInterval)}
          subtitle="Next free slot"
          leading={<IconTile icon="event-available" tone="success" />}
        />
      )}
      <View className="gap-2 pt-3">
        {nextFreeInterval && (
          <Button label="Book the next free slot" onPress={() => onBook(nextFreeInterval)} />
        )}
        <Button label="Change the booking" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
};
