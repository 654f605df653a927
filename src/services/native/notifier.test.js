import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { notifier } from './notifier';

jest.mock('@notifee/react-native', () => {
  const library = require('@notifee/react-native/jest-mock');
  const notification = { data: { id: 'launch' } };
  (library.default ?? library).getInitialNotification.mockResolvedValue({ notification });
  return library;
});

const [[handleForegroundEvent]] = notifee.onForegroundEvent.mock.calls;
const [[handleBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

function collectTaps() {
  const taps = [];
  notifier.subscribeToTaps(payload => taps.push(payload))();
  return taps;
}

test('holds the tap that launched the app for the first subscriber only', () => {
  expect([collectTaps(), collectTaps()]).toEqual([[{ id: 'launch' }], []]);
});

test.each([
  ['foreground', handleForegroundEvent],
  ['background', handleBackgroundEvent],
])('reports a press in the %s, and not a dismissal', async (id, handleEvent) => {
  await handleEvent({ type: EventType.PRESS, detail: { notification: { data: { id } } } });
  await handleEvent({ type: EventType.DISMISSED, detail: { notification: { data: {} } } });
  expect(collectTaps()).toEqual([{ id }]);
});

test('shows a push under its id, with the user’s text as text', async () => {
  notifee.createChannel.mockImplementation(async channel => channel.id);
  await notifier.showNotification({ id: 'n1', type: 'mention', title: 'Ravi', body: '<b>M&E' });
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      id: 'n1',
      body: Platform.select({ android: '&lt;b>M&amp;E', ios: '<b>M&E' }),
      data: { id: 'n1', type: 'mention' },
      android: expect.objectContaining({ channelId: 'default', smallIcon: 'ic_notification' }),
    }),
  );
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('authorization status %s gives permission %s', async (status, expectedResult) => {
  const authorizationStatus = AuthorizationStatus[status];
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await notifier.hasPermission()).toBe(expectedResult);
});
