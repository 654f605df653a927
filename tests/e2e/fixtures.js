import { test as baseTest, expect } from '@playwright/test';
import { createStudio } from '../../dev/studio/createStudio.js';
import { closeDevice, createDevice, openAs } from '../support/devices.js';

export { expect };

export const test = baseTest.extend({
  /** A new studio with only its admin. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  studio: async ({}, provide) => provide(await createStudio()),

  /** `openDevice(user, path, contextOptions)` returns a phone's page. A null `user` is signed out. */
  openDevice: async ({ browser }, provide, testInfo) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (user, path = '/', options) => {
      const page = await createDevice(browser, options);
      pages.push(page);
      page.on('pageerror', error => pageErrors.push(error.stack));
      await (user ? openAs(page, user, path) : page.goto(path));
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== 'passed') {
        await page.screenshot({ path: testInfo.outputPath(`device-${index}.png`) });
      }
      await closeDevice(page);
    }
    expect(pageErrors).toEqual([]);
  },
});
