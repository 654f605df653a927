import { expect } from '@playwright/test';
import { DEMO_PEOPLE } from '../../dev/demo/people.js';
import { closeDevice, createDevice, openAs } from '../support/devices.js';

async function waitUntilDrawn(page, { prepare, readyText }) {
  await prepare?.(page);
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible({
    timeout: 30000,
  });
  await page.evaluate(() => document.fonts.ready);
}

/**
 * Opens scenes one after another. Consecutive scenes of one demo user share a device, which saves
 * a sign-in and a first sync each. Any other scene gets a new device.
 */
export function createScenePages(browser, onPageError) {
  let page = null;
  let sharedUserKey = null;

  async function closePage() {
    const previousPage = page;
    page = null;
    sharedUserKey = null;
    await (previousPage && closeDevice(previousPage));
  }

  async function openOnNewDevice(user, path) {
    await closePage();
    page = await createDevice(browser);
    page.on('pageerror', onPageError);
    const person = typeof user === 'function' ? await user() : DEMO_PEOPLE[user];
    await (person ? openAs(page, person, path) : page.goto(path));
  }

  async function openScene({ path = '/', user = 'meera', changesDevice, ...scene }) {
    if (sharedUserKey && user === sharedUserKey && !changesDevice) {
      await page.evaluate(() => window.endPreviewListeners());
      await page.goto(path);
    } else {
      await openOnNewDevice(user, path);
    }
    sharedUserKey = typeof user === 'string' && !changesDevice ? user : null;
    await waitUntilDrawn(page, scene);
    return page;
  }

  return { openScene, closePage, getPage: () => page };
}
