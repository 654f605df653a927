// Writes every scene, or those whose name matches the first argument, to build/screenshots/.
import { chromium, expect } from '@playwright/test';
import { findChromium } from '../../dev/backend/prerequisites.js';
import { seedDemoStudio } from '../../dev/demo/seedDemoStudio.js';
import { createScenePages } from './createScenePages.js';
import { loadScenes } from './scenes.js';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };
const VARIANTS = [
  { viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  { viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  { viewport: NARROW_VIEWPORT, colorScheme: 'dark' },
  { viewport: NARROW_VIEWPORT, colorScheme: 'light' },
];
const BACKGROUND_COLORS = { light: '#f9fafb', dark: '#111827' };
const MAX_CAPTURE_COUNT = 8;

/** Chromium drops the change event if a render reads the media query first, so this retries. */
function setColorScheme(page, colorScheme) {
  const themeRoot = page.locator('[style*="--color-background"]').first();
  return expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(themeRoot).toHaveCSS('--color-background', BACKGROUND_COLORS[colorScheme], {
      timeout: 2000,
    });
  }).toPass({ timeout: 20000 });
}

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

async function writeScene(scenePages, scene) {
  try {
    const page = await scenePages.openScene(scene);
    for (const { viewport, colorScheme } of VARIANTS) {
      await page.setViewportSize(viewport);
      await setColorScheme(page, colorScheme);
      await writeStableScreenshot(
        page,
        `build/screenshots/${scene.name}.${colorScheme}.${viewport.width}.png`,
      );
    }
    await page.setViewportSize(REGULAR_VIEWPORT);
    console.log(scene.name);
  } catch (error) {
    await scenePages.getPage().screenshot({ path: `build/screenshots/${scene.name}.failed.png` });
    console.error(`${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
    await scenePages.closePage();
  }
}

await seedDemoStudio();
const browser = await chromium.launch({ executablePath: findChromium() });
const scenePages = createScenePages(browser, error => console.error(error.stack));
const namePattern = new RegExp(process.argv[2] ?? '');
for (const scene of (await loadScenes()).filter(({ name }) => namePattern.test(name))) {
  await writeScene(scenePages, scene);
}
await scenePages.closePage();
await browser.close();
