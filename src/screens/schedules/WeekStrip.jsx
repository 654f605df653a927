import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addDays } from '@postreel/functions/domain/dates';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/useColors';
import { CalendarDay } from './CalendarDay';
import { MonthSheet } from './MonthSheet';
import { PeriodHeader } from './PeriodHeader';

const PROVIDER_STYLE = { flex: 0, flexBasis: 'auto' };
const WEEK_STYLE = { marginTop: 0, marginBottom: 0, paddingLeft: 6, paddingRight: 6 };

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
      <CalendarProvider date={date} onDateChanged={onChange} style={PROVIDER_STYLE}>
        {/* The library reads `theme` and `calendarWidth` once, so a change remounts it. */}
        <WeekCalendar
          key={`${background} ${width}`}
          firstDay={1}
          hideDayNames
          allowShadow={false}
          calendarWidth={width}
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
