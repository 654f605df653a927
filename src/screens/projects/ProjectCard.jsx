import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isProjectInProgress } from '@postreel/functions/domain/attention/risks';
import {
  formatCount,
  formatDate,
  formatDueDate,
  joinParts,
} from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { ProjectCover } from '../../components/ProjectCover';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectProjectSummary } from '../../store/projects/listSelectors';
import { useIsLargeText } from '../../theme/fontScale';
import { PROJECT_STATUS_TONES } from '../../theme/tones';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

/** The delivery date, or the accepted deliveries when the pill already shows that date. */
function formatDeliveryLine(project, { highlight, acceptedCount, deliveryCount }, today) {
  if (deliveryCount > 0 && highlight?.label === formatDueDate(project.deliveryDate, today)) {
    return `${acceptedCount} of ${deliveryCount} accepted`;
  }
  const dateText = formatDate(project.deliveryDate, today);
  return isProjectInProgress(project) ? `Delivers ${dateText}` : `Delivery date ${dateText}`;
}

export const ProjectCard = ({ project }) => {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const today = useSelector(selectToday);
  const summary = useSelector(state => selectProjectSummary(state, project.id));
  const { percent, highlight, episodeCount } = summary;
  const statusPill = {
    label: PROJECT_STATUS_LABELS[project.status],
    tone: PROJECT_STATUS_TONES[project.status],
  };
  return (
    <Card
      className="flex-row gap-3 p-3"
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <ProjectCover project={project} size={isNarrow || isLargeText ? 'small' : 'large'} />
      <View className="flex-1 justify-between gap-1">
        <View>
          <View className={isLargeText ? 'items-start gap-1 pb-1' : 'flex-row items-center gap-2'}>
            <Text variant="heading" numberOfLines={1} className={isLargeText ? '' : 'flex-1'}>
              {project.name}
            </Text>
            <SyncMark documentId={project.id} />
            <Pill {...(highlight ?? statusPill)} />
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {joinParts(
              project.kind,
              episodeCount > 0 && formatCount(episodeCount, 'episode'),
              project.client,
            )}
          </Text>
        </View>
        <View className="flex-row items-center gap-2.5">
          <View className="flex-1">
            <ProgressBar percent={percent} label="Progress" />
          </View>
          <Text variant="label">{`${percent}%`}</Text>
        </View>
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {formatDeliveryLine(project, summary, today)}
          </Text>
          {project.memberIds.slice(0, 3).map(uid => (
            <Avatar key={uid} uid={uid} size={24} />
          ))}
        </View>
      </View>
    </Card>
  );
};
