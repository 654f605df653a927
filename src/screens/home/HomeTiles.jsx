import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnreadConversationCount } from '../../store/chat/selectors';
import { selectHasSection } from '../../store/members/selectors';
import { useTodayBookings } from '../../store/schedules/useTodayBookings';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { selectMyDueTaskCount } from '../../store/tasks/selectors';
import { CountTile } from './CountTile';

const TasksTile = () => (
  <CountTile
    label="My tasks due"
    icon="task-alt"
    color="tile-blue"
    routeName="MyTasks"
    liveCount={useSelector(selectMyDueTaskCount)}
    status={useCoreStatus('tasks')}
  />
);

const ChatsTile = () => (
  <CountTile
    label="Unread chats"
    icon="forum"
    color="tile-green"
    routeName="Conversations"
    liveCount={useSelector(selectUnreadConversationCount)}
    status={useCoreStatus('conversations', 'receipts')}
  />
);

const BookingsTile = () => {
  const { bookings, status } = useTodayBookings();
  return (
    <CountTile
      label="Booked today"
      icon="event"
      color="tile-violet"
      routeName="Schedules"
      liveCount={bookings.length}
      status={status}
    />
  );
};

export const HomeTiles = () => {
  const hasSchedules = useSelector(state => selectHasSection(state, 'schedules'));
  return (
    <View className="flex-row gap-2.5">
      <TasksTile />
      <ChatsTile />
      {hasSchedules && <BookingsTile />}
    </View>
  );
};
