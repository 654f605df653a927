import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { countDaysBetween } from '@postreel/functions/domain/dates';
import {
  formatCount,
  formatDate,
  formatDueDate,
  joinParts,
} from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { SharedCover } from '../../components/SharedCover';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectProjectPercent } from '../../store/projects/selectors';
import { PROJECT_STATUS_TONES } from '../../theme/tones';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

function formatTimeLeft({ status, deliveryDate }, today) {
  if (status === 'delivered' || status === 'archived') {
    return null;
  }
  const dayCount = countDaysBetween(today, deliveryDate);
  return dayCount > 1 ? `${formatCount(dayCount, 'day')} left` : formatDueDate(deliveryDate, today);
}

/** A recent start date needs no year to be understood. */
function formatDateRange({ startDate, deliveryDate }, today) {
  const isRecentStart = Math.abs(countDaysBetween(startDate, today)) < 180;
  const startText = formatDate(startDate, isRecentStart ? startDate : today);
  return `${startText} – ${formatDate(deliveryDate, today)}`;
}

export const ProjectHeader = ({ project }) => {
  const isNarrow = useIsNarrowScreen();
  const today = useSelector(selectToday);
  const percent = useSelector(state => selectProjectPercent(state, project.id));
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2">
      {!isNarrow && <SharedCover project={project} size="medium" />}
      <View className="flex-1 gap-1">
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {project.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Pill label={project.kind} />
          <Pill
            label={PROJECT_STATUS_LABELS[project.status]}
            tone={PROJECT_STATUS_TONES[project.status]}
          />
          <SyncMark documentId={project.id} />
        </View>
        <Text variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {joinParts(formatDateRange(project, today), formatTimeLeft(project, today))}
        </Text>
      </View>
      <ProgressRing percent={percent} label="Project progress" />
    </View>
  );
};
