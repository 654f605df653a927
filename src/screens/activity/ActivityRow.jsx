import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayHeading } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { formatTime } from '../../utils/formatInstant';

const SECTION_TONES = { schedules: 'review', data_centre: 'warning', work_hours: 'success' };

export const ActivityRow = ({ record: { actorUid, summary, occurredAt, section }, date }) => {
  const today = useSelector(selectToday);
  const actorName = useSelector(state => selectMemberName(state, actorUid));
  return (
    <TimelineRow date={date} tone={SECTION_TONES[section]}>
      <Card className="flex-row gap-2.5 p-3">
        <Avatar uid={actorUid} size={28} />
        <View className="flex-1 gap-0.5">
          <Text>
            <Text variant="strong">{actorName}</Text>
            {` ${summary}`}
          </Text>
          <Text variant="caption" color="muted">
            {`${formatDayHeading(getLocalDate(occurredAt), today)} · ${formatTime(occurredAt)}`}
          </Text>
        </View>
      </Card>
    </TimelineRow>
  );
};
