import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getWeekdayIndex } from '@postreel/functions/domain/dates';
import { dateSchema } from '@postreel/functions/domain/schemas';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { getLabelOptions } from '../../components/form/options';
import { IconButton } from '../../components/IconButton';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { selectToday } from '../../store/clock/clockSlice';
import { selectCanCoordinate, selectMember } from '../../store/members/selectors';
import { useScheduleWeek } from '../../store/schedules/useScheduleWeek';
import { BookingList } from './BookingList';
import { LaneList } from './LaneList';
import { WeekStrip } from './WeekStrip';

const VIEW_OPTIONS = getLabelOptions({ day: 'Day', week: 'Week', lanes: 'Lanes' });

const EMPTY_MESSAGES = {
  day: 'No room or person is booked on this day.',
  week: 'No room or person is booked in this week.',
  lanes: 'Each room gets a lane here that shows when it is free.',
};

export const SchedulesScreen = ({ navigation, route }) => {
  const today = useSelector(selectToday);
  const { uid } = useSelector(selectMember);
  const canCoordinate = useSelector(selectCanCoordinate);
  const [date, setDate] = useState(dateSchema.safeParse(route.params?.date).data ?? today);
  const [view, setView] = useState('day');
  const [isMineChecked, setIsMineChecked] = useState(false);
  const isOwnOnly = isMineChecked && view !== 'lanes';
  const { days, status } = useScheduleWeek(date, isOwnOnly ? uid : null);
  const day = days[getWeekdayIndex(date)];
  const listedDays = useMemo(() => (view === 'week' ? days : [day]), [view, days, day]);

  const openForm = initialValues => navigation.navigate('BookingForm', { date, initialValues });
  const openRooms = () => navigation.navigate('Resources');
  const emptyAction =
    view === 'lanes'
      ? { label: 'Add rooms', onPress: openRooms }
      : { label: 'Make a booking', onPress: () => openForm() };

  const placeholder = isOwnOnly ? (
    <Placeholder
      status={status}
      icon="event-available"
      title="You’re free"
      message={`None of this ${view}’s bookings names you.`}
      action={{ label: 'Show everyone', onPress: () => setIsMineChecked(false) }}
    />
  ) : (
    <Placeholder
      status={status}
      icon="event-available"
      title={view === 'lanes' ? 'No rooms yet' : 'Nothing booked'}
      message={EMPTY_MESSAGES[view]}
      action={canCoordinate && emptyAction}
    />
  );

  const actions = (
    <>
      {date !== today && (
        <Button variant="link" label="Today" className="px-2" onPress={() => setDate(today)} />
      )}
      <IconButton icon="meeting-room" label="Rooms" onPress={openRooms} />
    </>
  );

  return (
    <Screen title="Schedules" actions={actions}>
      <WeekStrip date={date} days={days} onChange={setDate} />
      <View className="flex-row items-center gap-2 pr-4">
        <View className="flex-1">
          <ChipRow label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
        {view !== 'lanes' && (
          <Chip
            role="checkbox"
            label="Mine"
            isSelected={isMineChecked}
            onPress={() => setIsMineChecked(!isMineChecked)}
          />
        )}
      </View>
      {view === 'lanes' ? (
        <LaneList day={day} status={status} placeholder={placeholder} onCreateBooking={openForm} />
      ) : (
        <BookingList key={listedDays[0].date + view} days={listedDays} placeholder={placeholder} />
      )}
      {canCoordinate && <AddButton label="New booking" onPress={() => openForm()} />}
    </Screen>
  );
};
