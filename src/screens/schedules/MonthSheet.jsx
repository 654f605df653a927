import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/useColors';
import { CalendarDay } from './CalendarDay';
import { PeriodHeader } from './PeriodHeader';
import { WEEKDAY_NAMES } from './scheduleText';

const MonthHeader = ({ month, addMonth }) => (
  <>
    <PeriodHeader periodName="month" onStep={addMonth}>
      <Text variant="strong">{month.toString('MMMM yyyy')}</Text>
    </PeriodHeader>
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_NAMES.map(name => (
        <Text
          key={name}
          variant="small"
          color="muted"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
        >
          {name}
        </Text>
      ))}
    </View>
  </>
);

export const MonthSheet = ({ date, onSelect, onClose }) => {
  const { surface } = useColors();

  const selectDay = ({ dateString }) => {
    onClose();
    onSelect(dateString);
  };

  // The library reads `theme` once, so the key remounts it when the colour scheme changes.
  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <Calendar
        key={surface}
        current={date}
        firstDay={1}
        hideExtraDays
        theme={{ calendarBackground: surface, weekVerticalMargin: 1 }}
        markedDates={{ [date]: { selected: true } }}
        customHeader={MonthHeader}
        dayComponent={CalendarDay}
        onDayPress={selectDay}
      />
    </Sheet>
  );
};
