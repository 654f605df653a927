import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { groupBy, sortBy } from '@postreel/functions/domain/arrays';
import { formatDayHeading, formatMinutes } from '@postreel/functions/domain/format';
import { sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { getEntrySortKey } from '../../store/workHours/selectors';
import { EntryCard } from './EntryCard';

function buildItems(entries) {
  const sortedEntries = sortBy(entries, getEntrySortKey, 'desc');
  return [...groupBy(sortedEntries, entry => entry.date)].flatMap(([date, dayEntries]) => [
    { id: date, type: 'day', minutes: sumMinutes(dayEntries) },
    ...dayEntries.map(entry => ({ id: entry.id, type: 'entry', entry })),
  ]);
}

const DayHeading = ({ date, minutes }) => (
  <View className="flex-row items-center justify-between gap-3 pt-1">
    <Text variant="heading" role="heading" className="shrink">
      {formatDayHeading(date, useSelector(selectToday))}
    </Text>
    <Text variant="label" color="primary">
      {formatMinutes(minutes)}
    </Text>
  </View>
);

/** `entries` under a heading for each day, latest first. Other props go to the `List`. */
export const EntryList = ({ entries, onRestart, ...listProps }) => (
  <List
    items={useMemo(() => buildItems(entries), [entries])}
    getItemType={item => item.type}
    renderItem={({ item }) =>
      item.type === 'day' ? (
        <DayHeading date={item.id} minutes={item.minutes} />
      ) : (
        <EntryCard entry={item.entry} onRestart={onRestart} />
      )
    }
    {...listProps}
  />
);
