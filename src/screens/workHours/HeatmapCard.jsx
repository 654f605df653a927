import { memo } from 'react';
import { View } from 'react-native';
import { addDays, getWeekStart } from '@postreel/functions/domain/dates';
import { formatCount, formatMinutes } from '@postreel/functions/domain/format';
import {
  filterEntriesByRange,
  getWeeklyAverageMinutes,
  sumMinutesBy,
} from '@postreel/functions/domain/workHours/totals';
import { Card } from '../../components/Card';
import { Heatmap } from '../../components/charts/Heatmap';
import { Text } from '../../components/Text';

const WEEK_COUNT = 20;
const FULL_INTENSITY_MINUTES = 10 * 60;

export const HeatmapCard = memo(({ entries, today }) => {
  const from = addDays(getWeekStart(today), -7 * (WEEK_COUNT - 1));
  const recentEntries = filterEntriesByRange(entries, { from, to: today });
  const minutesByDate = sumMinutesBy(recentEntries, 'date');
  const averageHours = Math.round(getWeeklyAverageMinutes(recentEntries, today) / 60);
  const getIntensity = date =>
    date > today ? null : (minutesByDate.get(date) ?? 0) / FULL_INTENSITY_MINUTES;
  const columns = Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: 7 }, (__, dayIndex) =>
      getIntensity(addDays(from, weekIndex * 7 + dayIndex)),
    ),
  );
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" role="heading">{`Last ${WEEK_COUNT} weeks`}</Text>
        {averageHours > 0 && (
          <Text
            variant="caption"
            color="muted"
          >{`Average ${formatMinutes(averageHours * 60)} a week`}</Text>
        )}
      </View>
      <Heatmap
        columns={columns}
        label={`Hours logged on ${formatCount(minutesByDate.size, 'day')}`}
      />
    </Card>
  );
});
