import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getMessagePreview } from '@postreel/functions/domain/chat/conversations';
import { formatCount, formatDate } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { ProjectCover } from '../../components/ProjectCover';
import { Text } from '../../components/Text';
import { hasDraftContent, selectDraft } from '../../store/chat/drafts';
import { selectFailedMessageCount } from '../../store/chat/messageSelectors';
import { selectSenderName } from '../../store/chat/selectors';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { formatTime } from '../../utils/formatInstant';

function selectPreview(state, { id, lastMessage }) {
  const failedCount = selectFailedMessageCount(state, id);
  const draft = selectDraft(state, id);
  if (failedCount > 0) {
    return { text: `${formatCount(failedCount, 'message')} not sent`, color: 'on-danger' };
  }
  if (hasDraftContent(draft)) {
    return { text: `Draft: ${getMessagePreview(draft)}`, color: 'primary' };
  }
  const text = lastMessage
    ? `${selectSenderName(state, lastMessage.senderUid)}: ${lastMessage.preview}`
    : 'No messages yet';
  return { text, color: 'muted' };
}

function formatLastActivity(instant, today) {
  const date = getLocalDate(instant);
  return date === today ? formatTime(instant) : formatDate(date, today);
}

export const ConversationCard = ({ conversation }) => {
  const { project, lastMessage, unreadCount } = conversation;
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const preview = useSelector(state => selectPreview(state, conversation), shallowEqual);
  const isUnread = unreadCount > 0;
  const title = isUnread
    ? `${project.name}, ${formatCount(unreadCount, 'unread message')}`
    : project.name;
  return (
    <Card
      label={`${title}. ${preview.text}`}
      onPress={() => navigation.navigate('Project', { projectId: project.id, tab: 'Chat' })}
      className="flex-row items-center gap-3 p-3.5"
    >
      <ProjectCover project={project} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="flex-1">
            {project.name}
          </Text>
          {lastMessage && (
            <Text variant={isUnread ? 'tag' : 'small'} color={isUnread ? 'primary' : 'muted'}>
              {formatLastActivity(lastMessage.createdAt, today)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color={preview.color} numberOfLines={1} className="flex-1">
            {preview.text}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Card>
  );
};
