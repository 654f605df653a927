import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDatePattern } from '@postreel/functions/domain/format';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectToday } from '../../store/clock/clockSlice';

function getNumberColor({ isSelected, isToday }) {
  if (isSelected) {
    return 'on-primary';
  }
  return isToday ? 'primary' : 'text';
}

/** The `dayComponent` of react-native-calendars, whose own is smaller than a 44 dp target. */
export const CalendarDay = ({ date, marking, hasWeekday = false, onPress }) => {
  const isToday = useSelector(selectToday) === date.dateString;
  const isSelected = Boolean(marking?.selected);
  const labelParts = [
    formatDatePattern(date.dateString, 'EEEE d MMMM'),
    isToday && 'today',
    marking?.marked && 'has bookings',
  ];
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      className="min-h-11 w-11 items-center gap-0.5"
    >
      {hasWeekday && (
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
          {formatDatePattern(date.dateString, 'EEE')}
        </Text>
      )}
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isSelected ? 'bg-primary' : ''} ${isSelected || isToday ? 'border-primary' : 'border-transparent'}`}
      >
        <Text
          variant="strong"
          color={getNumberColor({ isSelected, isToday })}
          maxFontSizeMultiplier={1.2}
        >
          {date.day}
        </Text>
      </View>
      <View className={`h-1 w-1 rounded-full ${marking?.marked ? 'bg-primary' : ''}`} />
    </Touchable>
  );
};
