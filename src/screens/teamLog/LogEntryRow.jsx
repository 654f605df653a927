import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayHeading, joinParts } from '@postreel/functions/domain/format';
import { AuthorHeader } from '../../components/AuthorHeader';
import { getMemberTone } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectMember } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { formatTime } from '../../utils/formatInstant';

export const LogEntryRow = ({ entry, isFirstOfDay, onOpenActions }) => {
  const today = useSelector(selectToday);
  const isOwn = useSelector(state => selectMember(state).uid === entry.authorUid);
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
          <AuthorHeader
            record={entry}
            caption={joinParts(timeText, project?.name ?? 'Whole studio')}
            menuLabel="Entry actions"
            onOpenMenu={isOwn && (() => onOpenActions(entry))}
          />
          <Text selectable>{entry.text}</Text>
        </Card>
      </TimelineRow>
    </View>
  );
};
