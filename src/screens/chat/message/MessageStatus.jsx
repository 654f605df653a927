import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { selectMessageStatus } from '../../../store/chat/messageSelectors';
import { formatTime } from '../../../utils/formatInstant';

const STATUSES = {
  sending: { label: 'Sending', icon: 'schedule', color: 'on-neutral' },
  sent: { label: 'Sent', icon: 'done', color: 'on-neutral' },
  delivered: { label: 'Delivered', icon: 'done-all', color: 'on-neutral' },
  read: { label: 'Read', icon: 'done-all', color: 'on-info' },
  failed: { label: 'Not sent', icon: 'error-outline', color: 'on-danger' },
};

const SCREEN_READER_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Message options' },
];

/** The time and the delivery status. A screen reader opens the message's actions from here. */
export const MessageStatus = ({ message, isOwn, onOpenActions }) => {
  const hasStatus = isOwn && !message.deletedAt;
  const status = useSelector(state =>
    hasStatus ? STATUSES[selectMessageStatus(state, message)] : null,
  );
  return (
    <View className="flex-row items-center justify-end gap-1">
      <Text
        variant="small"
        color={status?.color ?? (isOwn ? 'on-neutral' : 'muted')}
        accessibilityHint={onOpenActions && 'Opens message options'}
        accessibilityActions={onOpenActions && SCREEN_READER_ACTIONS}
        onAccessibilityAction={onOpenActions}
        className="shrink"
      >
        {joinParts(formatTime(message.createdAt), status?.label)}
      </Text>
      {status && <Icon name={status.icon} size={14} color={status.color} />}
    </View>
  );
};
