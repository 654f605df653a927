import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { selectConversations } from '../../store/chat/selectors';
import { selectFailedEntries } from '../../store/sync/outboxSlice';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ConversationCard } from './ConversationCard';
import { FailedMessagesNotice } from './FailedMessagesNotice';

export const ConversationsScreen = () => {
  const status = useCoreStatus('conversations');
  const conversations = useSelector(selectConversations);
  const hasFailedMessages = useSelector(state => selectFailedEntries(state).length > 0);
  return (
    <Screen title="Chats">
      {hasFailedMessages && (
        <View className="px-4 pb-1">
          <FailedMessagesNotice />
        </View>
      )}
      <List
        items={conversations}
        renderItem={({ item }) => <ConversationCard conversation={item} />}
        placeholder={
          <Placeholder
            status={status}
            icon="forum"
            title="No chats yet"
            message="Every project has its own chat. The ones you’re part of appear here."
          />
        }
      />
    </Screen>
  );
};
