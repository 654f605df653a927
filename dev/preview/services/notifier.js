import { createTapQueue } from '../../../src/services/createTapQueue';

const BANNER_ID = 'push-banner';
const BANNER_DURATION_MS = 10000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; width: calc(100% - 16px); z-index: 1000;
  padding: 12px 16px; border: 0; border-radius: 18px; background: #30343c; color: #fff;
  font: 14px/1.4 system-ui; text-align: left; box-shadow: 0 6px 24px #0006; cursor: pointer`;

const { addTap, subscribeToTaps } = createTapQueue();

async function clearNotifications() {
  document.getElementById(BANNER_ID)?.remove();
}

async function hasPermission() {
  return localStorage.getItem('notificationAccess') !== 'denied';
}

async function showNotification({ title, body, ...data }) {
  await clearNotifications();
  const banner = Object.assign(document.createElement('button'), { id: BANNER_ID });
  const heading = Object.assign(document.createElement('b'), { textContent: title });
  banner.style.cssText = BANNER_STYLE;
  banner.append(heading, document.createElement('br'), body);
  banner.addEventListener('click', () => {
    banner.remove();
    addTap(data);
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws the system's banner. `localStorage.notificationAccess = 'denied'` simulates a denial. */
export const notifier = {
  subscribeToTaps,
  hasPermission,
  requestPermission: hasPermission,
  clearNotifications,
  showNotification,

  /** Stands for the user allowing notifications in Settings. */
  openSettings: async () => localStorage.removeItem('notificationAccess'),
};
