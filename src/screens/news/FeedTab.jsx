import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { filterNewsItems } from '@postreel/functions/domain/news/items';
import { getLanguageLabel, LANGUAGES, STAGE_LABELS } from '@postreel/functions/domain/news/labels';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { getLabelOptions } from '../../components/form/options';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { getErrorMessage } from '../../store/errors';
import { formatInstant } from '../../utils/formatInstant';
import { NewsItemCard } from './NewsItemCard';

export const NO_FILTERS = { language: null, stage: null };

const LANGUAGE_OPTIONS = [
  { value: null, label: 'All languages' },
  ...[...LANGUAGES, 'unknown'].map(value => ({ value, label: getLanguageLabel(value) })),
];
const STAGE_OPTIONS = [{ value: null, label: 'All stages' }, ...getLabelOptions(STAGE_LABELS)];

const renderItem = ({ item }) => <NewsItemCard item={item} />;

export const FeedTab = ({ feed, filters, onFiltersChange }) => {
  const { items, status, refreshedAt, isRefreshing, refreshError, refreshFeed } = feed;
  const today = useSelector(selectToday);
  const matches = useMemo(() => filterNewsItems(items, filters), [items, filters]);
  const filterText = joinParts(getLanguageLabel(filters.language), STAGE_LABELS[filters.stage]);
  const updateText = refreshedAt && `Last updated ${formatInstant(refreshedAt, today)}`;

  const header = (
    <View className="gap-2 pb-2">
      {refreshError && (
        <Notice
          tone="warning"
          message={getErrorMessage(refreshError)}
          action={{ label: 'Retry', onPress: refreshFeed }}
        />
      )}
      <Text variant="caption" color="muted">
        {joinParts(
          items.length > 0 && formatCount(matches.length, 'story', 'stories'),
          isRefreshing ? 'Fetching the latest news…' : updateText,
        )}
      </Text>
    </View>
  );

  const placeholder =
    items.length > 0 ? (
      <EmptyState
        icon="filter-list-off"
        title="No stories match"
        message={`Nothing in the last 30 days for ${filterText}.`}
        action={{ label: 'Clear filters', onPress: () => onFiltersChange(NO_FILTERS) }}
      />
    ) : (
      <Placeholder
        status={isRefreshing ? 'loading' : status}
        icon="newspaper"
        title="No news yet"
        message="Stories from the film press arrive here every morning."
      />
    );

  return (
    <>
      <ChipRow
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={filters.language}
        onChange={language => onFiltersChange({ ...filters, language })}
      />
      <ChipRow
        label="Stage"
        options={STAGE_OPTIONS}
        value={filters.stage}
        onChange={stage => onFiltersChange({ ...filters, stage })}
      />
      <List
        // A new list starts at its top.
        key={filterText}
        items={matches}
        renderItem={renderItem}
        header={header}
        placeholder={placeholder}
      />
    </>
  );
};
