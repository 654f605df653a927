import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { summarizeDeliveries } from '@postreel/functions/domain/deliveries/summary';
import { formatDate } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';

const SEGMENT_CLASSES = {
  accepted: 'bg-on-success',
  sent: 'bg-on-review',
  rejected: 'bg-on-danger',
  pending: 'bg-border',
};

export const DeliverySummary = ({ deliveries }) => {
  const today = useSelector(selectToday);
  const { counts, nextDueDate } = useMemo(() => summarizeDeliveries(deliveries), [deliveries]);
  const statuses = Object.keys(SEGMENT_CLASSES).filter(status => counts[status] > 0);
  const isOverdue = nextDueDate < today;

  return (
    <Card className="gap-2.5 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{`${counts.accepted} of ${deliveries.length} accepted`}</Text>
        {nextDueDate && (
          <Text variant="caption" color={isOverdue ? 'on-danger' : 'muted'}>
            {`${isOverdue ? 'Overdue since' : 'Next due'} ${formatDate(nextDueDate, today)}`}
          </Text>
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={statuses.map(status => `${counts[status]} ${status}`).join(', ')}
        className="flex-row gap-[3px]"
      >
        {statuses.map(status => (
          <View
            key={status}
            className={`h-2 min-w-2 rounded-full ${SEGMENT_CLASSES[status]}`}
            style={{ flex: counts[status] }}
          />
        ))}
      </View>
    </Card>
  );
};
