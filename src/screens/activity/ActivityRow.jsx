import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { selectNode } from '../../store/projects/nodeSelectors';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { formatInstant } from '../../utils/formatInstant';

const SECTION_TONES = { schedules: 'review', data_centre: 'warning', work_hours: 'success' };

export const ActivityRow = ({ record, date }) => {
  const { projectId, nodeId, actorUid, summary, occurredAt, section } = record;
  const isNarrow = useIsNarrowScreen();
  const today = useSelector(selectToday);
  const actorName = useSelector(state => selectMemberName(state, actorUid));
  const nodeTitle = useSelector(state => selectNode(state, projectId, nodeId)?.title ?? '');
  return (
    <TimelineRow date={date} tone={SECTION_TONES[section]}>
      <Card className="flex-row gap-2.5 p-3">
        {!isNarrow && <Avatar uid={actorUid} size={28} />}
        <View className="flex-1 gap-0.5">
          <Text>
            <Text variant="strong">{actorName}</Text>
            {` ${summary}`}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(!summary.includes(nodeTitle) && nodeTitle, formatInstant(occurredAt, today))}
          </Text>
        </View>
      </Card>
    </TimelineRow>
  );
};
