import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createTapQueue } from '../createTapQueue';

const CHANNEL = { id: 'default', name: 'Notifications', importance: AndroidImportance.HIGH };

const { addTap, subscribeToTaps } = createTapQueue();

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    addTap(detail.notification.data);
  }
}

// Notifee reports the tap that launched the app before React has rendered, so these are set on load.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
notifee.getInitialNotification().then(initial => initial && addTap(initial.notification.data));

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android, Notifee reads a title or body as HTML. */
function formatText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const notifier = {
  subscribeToTaps,
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  openSettings: () => Linking.openSettings(),
  clearNotifications: () => notifee.cancelAllNotifications(),

  /** Every value of `payload` is a string. A second call with the same `id` replaces the first. */
  async showNotification({ title, body, ...data }) {
    const channelId = await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id: data.id,
      title: formatText(title),
      body: formatText(body),
      data,
      android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  },
};
