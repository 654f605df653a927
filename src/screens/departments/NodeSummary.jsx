import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getNodeRisk, RISK_TONES } from '@postreel/functions/domain/attention/risks';
import { formatDate, formatDueDate } from '@postreel/functions/domain/format';
import { getNodePercent } from '@postreel/functions/domain/projects/progress';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectSortedNodes } from '../../store/projects/nodeSelectors';
import { getNodeTypeLabel, hasOwnTitle } from './nodeLabels';

const MAX_SHORT_TITLE_LENGTH = 30;

export const NodeSummary = ({ node }) => {
  const today = useSelector(selectToday);
  const percent = useSelector(state =>
    getNodePercent(node, selectSortedNodes(state, node.projectId)),
  );
  const risk = getNodeRisk(node, percent, today);
  return (
    <Card className="mt-1 flex-row items-center gap-3 p-3.5">
      <View className="flex-1 gap-1">
        <Text variant={node.title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}>
          {node.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          {hasOwnTitle(node) && <Pill label={getNodeTypeLabel(node)} />}
          {percent === 100 && <Pill label="Done" tone="success" />}
          {risk && <Pill label={formatDueDate(node.dueDate, today)} tone={RISK_TONES[risk]} />}
          <Text variant="caption" color="muted">
            {node.dueDate ? `Due ${formatDate(node.dueDate, today)}` : 'No due date'}
          </Text>
          <SyncMark documentId={node.id} />
        </View>
      </View>
      <ProgressRing percent={percent} label={`${node.title} progress`} />
    </Card>
  );
};
