import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useMutation } from '../../components/useMutation';

function getTargetRoute({ type, projectId, targetId }) {
  switch (type) {
    case 'mention':
      return ['Project', { projectId, tab: 'Chat', messageId: targetId }];
    case 'task_assigned':
      return ['Task', { projectId, taskId: targetId }];
    case 'delivery_rejected':
      return ['Delivery', { projectId, deliveryId: targetId }];
    case 'booking_cancelled':
      return ['Schedules'];
    default:
      return ['Booking', { projectId, bookingId: targetId }];
  }
}

/** Both actions take a notification document or the payload of its push. */
export function useNotificationActions() {
  const navigation = useNavigation();
  const applyMutation = useMutation();

  return useMemo(() => {
    const markRead = notifications =>
      applyMutation('markNotificationsRead', {
        notifications: notifications.map(({ id, projectId }) => ({ id, projectId })),
      });

    const openNotification = notification => {
      markRead([notification]);
      // `navigate` would replace an open screen of the same name that shows another record.
      navigation.dispatch(StackActions.push(...getTargetRoute(notification)));
    };

    return { markRead, openNotification };
  }, [navigation, applyMutation]);
}
