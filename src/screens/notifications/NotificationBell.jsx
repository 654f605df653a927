import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { selectUnreadNotifications } from '../../store/notifications/selectors';

export const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useSelector(state => selectUnreadNotifications(state).length);
  return (
    <IconButton
      icon="notifications-none"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};
