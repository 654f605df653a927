import { useState } from 'react';
import { joinParts } from '@postreel/functions/domain/format';
import { AddButton } from '../../components/AddButton';
import { Screen } from '../../components/Screen';
import { LogFeed } from './LogFeed';
import { EMPTY_FILTER, LogFilters, useFilterLabels } from './LogFilters';

export const TeamLogScreen = ({ navigation, route: { params } }) => {
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, projectId: params?.projectId ?? null });
  const filterText = joinParts(...Object.values(useFilterLabels(filter)));
  const openForm = () => navigation.navigate('LogEntryForm', { projectId: filter.projectId });

  const emptyState = filterText
    ? {
        icon: 'filter-list',
        title: 'No entries match',
        message: `Nothing is logged for ${filterText}.`,
        action: { label: 'Clear filters', onPress: () => setFilter(EMPTY_FILTER) },
      }
    : {
        icon: 'history-edu',
        title: 'Nothing logged yet',
        message: 'Note what was done today, so that the next shift can pick it up.',
        action: { label: 'Write an entry', onPress: openForm },
      };

  return (
    <Screen title="Team Log">
      <LogFilters filter={filter} onChange={setFilter} />
      <LogFeed key={JSON.stringify(filter)} filter={filter} emptyState={emptyState} />
      <AddButton label="New log entry" icon="edit" onPress={openForm} />
    </Screen>
  );
};
