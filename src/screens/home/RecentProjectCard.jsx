import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isProjectInProgress } from '@postreel/functions/domain/attention/risks';
import { formatDueDate, joinParts } from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SharedCover } from '../../components/SharedCover';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectProjectPercent } from '../../store/projects/selectors';
import { buildProjectRequest } from '../../store/sync/subscriptions/coreRequests';
import { useSubscription } from '../../store/sync/useSubscription';

export const RecentProjectCard = ({ project }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const percent = useSelector(state => selectProjectPercent(state, project.id));
  const hasPercent = useSubscription(buildProjectRequest('nodes', project.id)) === 'ready';
  const deadline = isProjectInProgress(project)
    ? formatDueDate(project.deliveryDate, today)
    : PROJECT_STATUS_LABELS[project.status];
  return (
    <Card
      className="w-[156px] gap-2 p-2 pb-2.5"
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <SharedCover project={project} size="wide" />
      <View className="gap-0.5 px-0.5">
        <Text variant="strong" numberOfLines={1}>
          {project.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1} className="pb-1">
          {joinParts(hasPercent && `${percent}%`, deadline)}
        </Text>
        <ProgressBar percent={percent} label="Progress" />
      </View>
    </Card>
  );
};
