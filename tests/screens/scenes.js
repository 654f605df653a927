import fs from 'node:fs';
import { expect } from '@playwright/test';
import { DEMO_PEOPLE } from '../../dev/demo/people.js';
import { openAs } from '../support/devices.js';

/**
 * Each file in scenes/ exports `scenes`: the screens and states of one feature in the demo studio.
 * A scene is `{ name, path?, user?, prepare?, readyText }`. `user` is a key of `DEMO_PEOPLE` (default
 * `meera`), null for signed out, or an async function that returns a user. `prepare(page)` reaches
 * the state without changing the demo studio, and `readyText` shows once the scene is drawn.
 */
export async function loadScenes() {
  const fileNames = fs.readdirSync(new URL('scenes', import.meta.url));
  const sceneLists = await Promise.all(
    fileNames.map(async fileName => {
      const { scenes } = await import(`./scenes/${fileName}`);
      return scenes.map(scene => ({
        ...scene,
        name: `${fileName.replace('.js', '')}-${scene.name}`,
      }));
    }),
  );
  return sceneLists.flat();
}

export async function openScene(page, { path = '/', user = 'meera', prepare, readyText }) {
  const person = typeof user === 'function' ? await user() : DEMO_PEOPLE[user];
  await (person ? openAs(page, person, path) : page.goto(path));
  await prepare?.(page);
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible({
    timeout: 30000,
  });
  await page.evaluate(() => document.fonts.ready);
}
