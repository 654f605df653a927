import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectNotificationText } from '../../store/notifications/selectors';
import { formatInstant } from '../../utils/formatInstant';

const TYPE_TILES = {
  mention: { icon: 'alternate-email', tone: 'info' },
  task_assigned: { icon: 'task-alt', tone: 'success' },
  delivery_rejected: { icon: 'replay', tone: 'danger' },
  booking_created: { icon: 'event-available', tone: 'review' },
  booking_moved: { icon: 'update', tone: 'warning' },
  booking_cancelled: { icon: 'event-busy', tone: 'neutral' },
};

export const NotificationRow = memo(({ notification, onOpen }) => {
  const { type, isRead, createdAt } = notification;
  const today = useSelector(selectToday);
  const { title, body } = useSelector(
    state => selectNotificationText(state, notification),
    shallowEqual,
  );
  const time = formatInstant(createdAt, today);
  return (
    <Card
      label={[!isRead && 'Unread', title, body, time].filter(Boolean).join('. ')}
      className="flex-row gap-3 p-3.5"
      onPress={() => onOpen(notification)}
    >
      <IconTile isRound {...TYPE_TILES[type]} />
      <View className="flex-1 gap-0.5">
        <Text variant={isRead ? 'body' : 'strong'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(body) && (
          <Text variant="caption" color={isRead ? 'muted' : 'text'} numberOfLines={2}>
            {body}
          </Text>
        )}
        <Text variant="small" color="muted">
          {time}
        </Text>
      </View>
      {!isRead && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary" />}
    </Card>
  );
});
