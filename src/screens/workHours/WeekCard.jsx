import { View } from 'react-native';
import { addDays } from '@postreel/functions/domain/dates';
import { formatDatePattern, formatMinutes } from '@postreel/functions/domain/format';
import { sumMinutes, sumMinutesBy } from '@postreel/functions/domain/workHours/totals';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../utils/dateRanges';

const WORKDAY_MINUTES = 8 * 60;

function buildDayBars(entries, weekStart, today) {
  const minutesByDate = sumMinutesBy(entries, 'date');
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    const minutes = minutesByDate.get(date) ?? 0;
    return {
      id: date,
      label: formatDatePattern(date, 'EEEEE'),
      value: minutes,
      valueText: minutes < 6 ? '<0.1' : String(Number((minutes / 60).toFixed(1))),
      accessibilityLabel: `${formatDatePattern(date, 'EEEE')}: ${formatMinutes(minutes)}`,
      isHighlighted: date === today,
    };
  });
}

/** `entries` are those of `week`, a range. `onChangeWeek` receives the Monday of another week. */
export const WeekCard = ({ week, entries, today, onChangeWeek }) => (
  <Card className="gap-1 px-3.5 pb-3 pt-3">
    <View className="-mx-2.5 flex-row items-center">
      <IconButton
        icon="chevron-left"
        label="Previous week"
        color="muted"
        onPress={() => onChangeWeek(addDays(week.from, -7))}
      />
      <View className="flex-1 items-center">
        <Text variant="heading">{formatMinutes(sumMinutes(entries))}</Text>
        <Text variant="caption" color="muted">
          {formatDateRange(week, today)}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next week"
        color="muted"
        isDisabled={week.to >= today}
        onPress={() => onChangeWeek(addDays(week.from, 7))}
      />
    </View>
    <BarChart bars={buildDayBars(entries, week.from, today)} minScaleValue={WORKDAY_MINUTES} />
  </Card>
);
