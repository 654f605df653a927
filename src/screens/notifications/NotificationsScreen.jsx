import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import {
  selectNotifications,
  selectUnreadNotifications,
} from '../../store/notifications/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useNotificationActions } from './useNotificationActions';

export const NotificationsScreen = () => {
  const status = useCoreStatus('notifications');
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const { markRead, openNotification } = useNotificationActions();

  const markAllButton = unreadNotifications.length > 0 && (
    <Button
      variant="link"
      label="Mark all read"
      className="px-2.5"
      onPress={() => markRead(unreadNotifications)}
    />
  );

  return (
    <Screen title="Notifications" actions={markAllButton}>
      <List
        items={notifications}
        header={<PermissionNotice />}
        renderItem={({ item }) => <NotificationRow notification={item} onOpen={openNotification} />}
        placeholder={
          <Placeholder
            status={status}
            icon="notifications-none"
            title="No notifications yet"
            message="Mentions, new tasks, rejected deliveries and your bookings appear here."
          />
        }
      />
    </Screen>
  );
};
