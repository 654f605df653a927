import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { getMessagePreview } from '@postreel/functions/domain/chat/conversations';
import { getMemberTone } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { selectMemberName } from '../../../store/members/selectors';
import { Quote } from '../Quote';
import { MessagePhotos } from './MessagePhotos';
import { MessageStatus } from './MessageStatus';
import { MessageText } from './MessageText';

const LONG_PRESS_DURATION_MS = 350;

export const MessageBubble = ({ message, isOwn, hasSenderName, onLongPress, onQuotePress }) => {
  const { projectId, senderUid, replyToId, text = '', photoKeys = [], deletedAt } = message;
  const senderName = useSelector(state => selectMemberName(state, senderUid));
  // Copy is the only action of a message that is not sent.
  const hasActions = !deletedAt && (!message.entry || text !== '');
  const openActions = () => onLongPress(message);
  const longPress = useLongPressGesture({
    enabled: hasActions,
    minDuration: LONG_PRESS_DURATION_MS,
    runOnJS: true,
    onActivate: openActions,
  });
  const colorClass = isOwn ? 'border-info bg-info' : 'border-border bg-surface';
  const widthClass = photoKeys.length > 0 ? 'w-[264px]' : '';

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View
        collapsable={false}
        className={`max-w-[84%] gap-1 rounded-card border px-3 pb-1.5 pt-2 ${colorClass} ${widthClass}`}
      >
        {hasSenderName && (
          <Text variant="label" color={`on-${getMemberTone(senderUid)}`} numberOfLines={1}>
            {senderName}
          </Text>
        )}
        {replyToId && <Quote projectId={projectId} messageId={replyToId} onPress={onQuotePress} />}
        {photoKeys.length > 0 && <MessagePhotos message={message} />}
        {text !== '' && <MessageText message={message} />}
        {Boolean(deletedAt) && (
          <Text color="on-neutral" className="italic">
            {getMessagePreview(message)}
          </Text>
        )}
        <MessageStatus
          message={message}
          isOwn={isOwn}
          onOpenActions={hasActions ? openActions : undefined}
        />
      </View>
    </GestureDetector>
  );
};
