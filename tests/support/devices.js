import { randomUUID } from 'node:crypto';
import { WEB_ORIGIN } from '../../dev/environment.js';

const PHONE_OPTIONS = {
  baseURL: WEB_ORIGIN,
  viewport: { width: 390, height: 844 },
  timezoneId: 'Asia/Kolkata',
  locale: 'en-IN',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

/** A page with its own storage and network connection. `options` are Playwright context options. */
export async function createDevice(browser, options = {}) {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...options });
  await context.addCookies([{ name: 'deviceId', value: randomUUID(), url: WEB_ORIGIN }]);
  return context.newPage();
}

/** Opens `path`, a `postreel://` route, signed in as `user`. */
export async function openAs(page, user, path = '/') {
  const url = new URL(path, WEB_ORIGIN);
  url.searchParams.set('login', user.email);
  await page.goto(url.href);
}

export function setAirplaneMode(page, isOn) {
  return page.evaluate(
    async value => (await import('/dev/page/airplaneMode.js')).setAirplaneMode(value),
    isOn,
  );
}

/** `conditions` is `{ mode: 'online' | 'offline' | 'hung', latencyMs? }`. The app is not told of it. */
export async function setNetworkConditions(page, conditions) {
  await page.request.put('/dev/network', { data: conditions });
}

/** Ends the page's listeners first: the emulator would keep serving them. */
export async function closeDevice(page) {
  await setNetworkConditions(page, { mode: 'online' });
  await page.evaluate(() => window.endPreviewListeners?.());
  await page.context().close();
}
