import { createTapQueue } from '../../../src/services/createTapQueue';

/** `notifier.addTap(payload)` stands for a tap on a system notification. */
export function createNotificationServices() {
  return {
    notifier: {
      ...createTapQueue(),
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      showNotification: jest.fn(async () => {}),
    },
    pushGateway: { register: jest.fn(() => () => {}) },
  };
}
