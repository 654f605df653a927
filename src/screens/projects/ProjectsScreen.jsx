import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { PROJECT_KINDS } from '@postreel/functions/domain/projects/schemas';
import { AddButton } from '../../components/AddButton';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { getLabelOptions } from '../../components/form/options';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { TabScreen } from '../../components/Screen';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectProjectsByDelivery } from '../../store/projects/listSelectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ProjectCard } from './ProjectCard';

const NO_FILTERS = { kind: null, status: null };
const KIND_OPTIONS = [
  { value: null, label: 'All' },
  ...PROJECT_KINDS.map(kind => ({ value: kind, label: kind })),
];
const STATUS_OPTIONS = [
  { value: null, label: 'All except archived' },
  ...getLabelOptions(PROJECT_STATUS_LABELS),
];

function matchesFilters(project, { kind, status }) {
  const hasStatus = status ? project.status === status : project.status !== 'archived';
  return hasStatus && (!kind || project.kind === kind);
}

const NoMatch = ({ filters, onChange }) => {
  const filterText = joinParts(filters.kind, PROJECT_STATUS_LABELS[filters.status]);
  return filterText ? (
    <EmptyState
      icon="filter-list-off"
      title="No matching projects"
      message={`Nothing matches ${filterText}.`}
      action={{ label: 'Clear filters', onPress: () => onChange(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="inventory-2"
      title="No active projects"
      message="All your projects are archived."
      action={{
        label: 'Show archived',
        onPress: () => onChange({ ...filters, status: 'archived' }),
      }}
    />
  );
};

export const ProjectsScreen = ({ navigation }) => {
  const loadStatus = useCoreStatus('projects');
  const projects = useSelector(selectProjectsByDelivery);
  const canCoordinate = useSelector(selectCanCoordinate);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const matches = useMemo(
    () => projects.filter(project => matchesFilters(project, filters)),
    [projects, filters],
  );
  const hasProjects = projects.length > 0;
  const setStatus = status => setFilters({ ...filters, status });
  const createAction = { label: 'New project', onPress: () => navigation.navigate('ProjectForm') };

  return (
    <TabScreen
      title="Projects"
      actions={
        hasProjects && (
          <IconButton icon="tune" label="Filter by status" onPress={() => setIsFiltering(true)} />
        )
      }
    >
      {hasProjects && (
        <ChipRow
          label="Kind"
          options={KIND_OPTIONS}
          value={filters.kind}
          onChange={kind => setFilters({ ...filters, kind })}
        />
      )}
      {filters.status && (
        <View className="px-4 pt-1">
          <Notice
            icon="tune"
            message={`Status: ${PROJECT_STATUS_LABELS[filters.status]}`}
            action={{ label: 'Clear', onPress: () => setStatus(null) }}
          />
        </View>
      )}
      <List
        key={`${filters.kind}-${filters.status}`}
        items={matches}
        renderItem={({ item }) => <ProjectCard project={item} />}
        placeholder={
          hasProjects ? (
            <NoMatch filters={filters} onChange={setFilters} />
          ) : (
            <Placeholder
              status={loadStatus}
              icon="movie"
              title="No projects yet"
              message="Films, series, TVCs and animation that you work on appear here."
              action={canCoordinate && createAction}
            />
          )
        }
      />
      {canCoordinate && (hasProjects || loadStatus !== 'ready') && <AddButton {...createAction} />}
      {isFiltering && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onSelect={setStatus}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </TabScreen>
  );
};
