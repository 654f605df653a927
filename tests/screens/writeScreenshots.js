// Writes every scene, or those whose name matches the first argument, to build/screenshots/.
import { chromium } from '@playwright/test';
import { findChromium } from '../../dev/backend/prerequisites.js';
import { seedDemoStudio } from '../../dev/demo/seedDemoStudio.js';
import { closeDevice, createDevice } from '../support/devices.js';
import { loadScenes, openScene } from './scenes.js';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const MAX_CAPTURE_COUNT = 8;

/** Captures until two images in a row are equal, so that layout and transitions have settled. */
async function writeStableScreenshot(page, path) {
  let previousImage = Buffer.alloc(0);
  for (let captureIndex = 0; captureIndex < MAX_CAPTURE_COUNT; captureIndex += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function writeScene(browser, scene) {
  const page = await createDevice(browser);
  page.on('pageerror', error => console.error(`${scene.name}: ${error.stack}`));
  try {
    await openScene(page, scene);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await writeStableScreenshot(
          page,
          `build/screenshots/${scene.name}.${colorScheme}.${viewport.width}.png`,
        );
      }
    }
    console.log(scene.name);
  } catch (error) {
    await page.screenshot({ path: `build/screenshots/${scene.name}.failed.png` });
    console.error(`${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
  }
  await closeDevice(page);
}

await seedDemoStudio();
const browser = await chromium.launch({ executablePath: findChromium() });
const namePattern = new RegExp(process.argv[2] ?? '');
for (const scene of (await loadScenes()).filter(({ name }) => namePattern.test(name))) {
  await writeScene(browser, scene);
}
await browser.close();
