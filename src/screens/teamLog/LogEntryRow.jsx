import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayHeading, joinParts } from '@postreel/functions/domain/format';
import { Avatar, getMemberTone } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectMember, selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { formatTime } from '../../utils/formatInstant';

export const LogEntryRow = ({ entry, isFirstOfDay, onOpenActions }) => {
  const today = useSelector(selectToday);
  const isOwn = useSelector(state => selectMember(state).uid === entry.authorUid);
  const authorName = useSelector(state => selectMemberName(state, entry.authorUid));
  const project = useSelector(state => selectProject(state, entry.projectId));
  // The time of writing would mislead under the heading of an earlier day.
  const timeText = getLocalDate(entry.createdAt) === entry.date && formatTime(entry.createdAt);

  return (
    <View>
      {isFirstOfDay && (
        <Text variant="heading" role="heading" className="py-2">
          {formatDayHeading(entry.date, today)}
        </Text>
      )}
      <TimelineRow date={isFirstOfDay ? entry.date : null} tone={getMemberTone(entry.authorUid)}>
        <Card className="gap-1.5 px-3 pb-3 pt-1.5">
          <View className="min-h-11 flex-row items-center gap-2.5">
            <Avatar uid={entry.authorUid} />
            <View className="flex-1">
              <Text variant="strong" numberOfLines={1}>
                {authorName}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {joinParts(timeText, project?.name ?? 'Whole studio')}
              </Text>
            </View>
            <SyncMark documentId={entry.id} />
            {isOwn && (
              <View className="-ml-2.5 -mr-3">
                <IconButton
                  icon="more-vert"
                  label="Entry actions"
                  color="muted"
                  onPress={() => onOpenActions(entry)}
                />
              </View>
            )}
          </View>
          <Text selectable>{entry.text}</Text>
        </Card>
      </TimelineRow>
    </View>
  );
};
