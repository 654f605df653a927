import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatDayHeading } from '@postreel/functions/domain/format';
import { Avatar } from '../../../components/Avatar';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { getLocalDate, selectToday } from '../../../store/clock/clockSlice';
import { selectUid } from '../../../store/session/sessionSlice';
import { FailedMessageActions } from '../message/FailedMessageActions';
import { MessageBubble } from '../message/MessageBubble';

const DayHeading = ({ instant }) => (
  <View className="items-center pt-3">
    <Pill label={formatDayHeading(getLocalDate(instant), useSelector(selectToday))} />
  </View>
);

const NewMessagesDivider = ({ count }) => (
  <View className="flex-row items-center gap-2 px-3 pt-3">
    <View className="h-px flex-1 bg-primary" />
    <Text variant="tag" color="primary">
      {count > 99 ? '99+ new messages' : formatCount(count, 'new message')}
    </Text>
    <View className="h-px flex-1 bg-primary" />
  </View>
);

/** Headings belong to a message's row: as rows of their own they would move when a page loads. */
export const MessageRow = memo(
  ({
    message,
    isFirstOfDay,
    isFirstOfGroup,
    isLastOfGroup,
    newMessageCount,
    isHighlighted,
    onLongPress,
    onQuotePress,
  }) => {
    const isOwn = useSelector(selectUid) === message.senderUid;
    return (
      <View>
        {isFirstOfDay && <DayHeading instant={message.createdAt} />}
        {newMessageCount > 0 && <NewMessagesDivider count={newMessageCount} />}
        <View
          role="article"
          aria-label={isHighlighted ? 'Highlighted message' : undefined}
          className={`px-3 py-0.5 ${isFirstOfGroup ? 'mt-1.5' : ''} ${isHighlighted ? 'bg-warning' : ''}`}
        >
          <View className={`flex-row items-end gap-2 ${isOwn ? 'justify-end' : ''}`}>
            {!isOwn && (
              <View className="w-7">
                {isLastOfGroup && <Avatar uid={message.senderUid} size={28} />}
              </View>
            )}
            <MessageBubble
              message={message}
              isOwn={isOwn}
              hasSenderName={!isOwn && isFirstOfGroup}
              onLongPress={onLongPress}
              onQuotePress={onQuotePress}
            />
          </View>
          {message.entry && message.entry.status !== 'pending' && (
            <FailedMessageActions entry={message.entry} />
          )}
        </View>
      </View>
    );
  },
);
