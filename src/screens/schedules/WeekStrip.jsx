import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addDays, countDaysBetween } from '@postreel/functions/domain/dates';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/useColors';
import { CalendarDay } from './CalendarDay';
import { MonthSheet } from './MonthSheet';
import { PeriodHeader } from './PeriodHeader';

const STRIP_HEIGHT = 66;
const PROVIDER_STYLE = { flex: 0, minHeight: STRIP_HEIGHT };
const WEEK_STYLE = { marginTop: 0, marginBottom: 0, paddingLeft: 6, paddingRight: 6 };
const EPOCH_MONDAY = '2001-01-01';
const DAYS_PER_MOUNT = 26 * 7;

// The library reads its theme and width once, and can scroll only 50 weeks from its first date.
function getMountKey({ date, background, width }) {
  const periodIndex = Math.floor(countDaysBetween(EPOCH_MONDAY, date) / DAYS_PER_MOUNT);
  return [periodIndex, background, width].join();
}

const StripDay = props => <CalendarDay {...props} hasWeekday />;

/** The week of `date`, Monday first. `days` are its `{ date, bookings }`, which get a dot if booked. */
export const WeekStrip = ({ date, days, onChange }) => {
  const { background } = useColors();
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const monthName = formatDatePattern(date, 'MMMM yyyy');
  const markedDates = useMemo(
    () =>
      Object.fromEntries(
        days.map(day => [
          day.date,
          { marked: day.bookings.length > 0, selected: day.date === date },
        ]),
      ),
    [days, date],
  );

  return (
    <View>
      <PeriodHeader periodName="week" onStep={step => onChange(addDays(date, step * 7))}>
        <Touchable
          label={`${monthName}, go to a date`}
          onPress={() => setIsMonthOpen(true)}
          className="min-h-11 shrink flex-row items-center pl-3"
        >
          <Text variant="strong" numberOfLines={1} className="shrink">
            {monthName}
          </Text>
          <Icon name="arrow-drop-down" color="muted" />
        </Touchable>
      </PeriodHeader>
      <CalendarProvider
        key={getMountKey({ date, background, width })}
        date={date}
        onDateChanged={onChange}
        style={PROVIDER_STYLE}
      >
        <WeekCalendar
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
          calendarHeight={STRIP_HEIGHT}
          theme={{ calendarBackground: background }}
          style={WEEK_STYLE}
          markedDates={markedDates}
          dayComponent={StripDay}
        />
      </CalendarProvider>
      {isMonthOpen && (
        <MonthSheet date={date} onSelect={onChange} onClose={() => setIsMonthOpen(false)} />
      )}
    </View>
  );
};
