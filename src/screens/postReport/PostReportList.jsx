import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { summarizeDeliveries } from '@postreel/functions/domain/deliveries/summary';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { isTaskOpen } from '@postreel/functions/domain/tasks/rules';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { ProgressRing } from '../../components/ProgressRing';
import { ProjectCover } from '../../components/ProjectCover';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { Text } from '../../components/Text';
import { selectActiveProjects, selectProjectPercent } from '../../store/projects/selectors';
import { selectDocuments } from '../../store/sync/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { includesText } from '../../utils/text';

const MIN_SEARCHABLE_COUNT = 9;

const ProjectRow = ({ project }) => {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const percent = useSelector(state => selectProjectPercent(state, project.id));
  const tasks = useSelector(state => selectDocuments(state, 'tasks', project.id));
  const deliveries = useSelector(state => selectDocuments(state, 'deliveries', project.id));
  const acceptedCount = summarizeDeliveries(deliveries).counts.accepted;
  const countTexts = [
    deliveries.length > 0 && `${acceptedCount} of ${deliveries.length} accepted`,
    formatCount(tasks.filter(isTaskOpen).length, 'open task'),
  ].filter(Boolean);
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.push('PostReport', { projectId: project.id })}
    >
      <ProjectCover project={project} size={isNarrow ? 'small' : 'medium'} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {project.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinParts(project.kind, project.client)}
        </Text>
        <Text variant="small" className="pt-0.5">
          {isNarrow ? countTexts.join('\n') : joinParts(...countTexts)}
        </Text>
      </View>
      <ProgressRing percent={percent} label="Progress" />
    </Card>
  );
};

export const PostReportList = () => {
  const status = useCoreStatus('projects');
  const projects = useSelector(selectActiveProjects);
  const [query, setQuery] = useState('');

  const placeholder =
    projects.length > 0 ? (
      <EmptyState
        icon="search-off"
        title="No match"
        message={`No project’s name has “${query.trim()}”.`}
        action={{ label: 'Show all projects', onPress: () => setQuery('') }}
      />
    ) : (
      <Placeholder
        status={status}
        icon="summarize"
        title="No projects yet"
        message="Each project that you can open gets its summary here."
      />
    );

  return (
    <Screen title="Post Report">
      {projects.length >= MIN_SEARCHABLE_COUNT && (
        <View className="px-4 pb-1">
          <SearchInput label="Find a project" value={query} onChangeText={setQuery} />
        </View>
      )}
      <List
        items={projects.filter(project => includesText(project.name, query))}
        renderItem={({ item }) => <ProjectRow project={item} />}
        placeholder={placeholder}
      />
    </Screen>
  );
};
