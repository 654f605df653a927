import fs from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { seedDemoStudio } from '../../dev/demo/seedDemoStudio.js';
import { createScenePages } from '../screens/createScenePages.js';
import { loadScenes } from '../screens/scenes.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const FAILING_IMPACTS = ['serious', 'critical'];
const SEED_TIMEOUT_MS = 180000;

/** The first worker to create the lock directory seeds. Playwright empties `outputDirectory` before a run. */
async function seedDemoStudioOnce(outputDirectory) {
  const lockDirectory = path.join(outputDirectory, 'demo-seed');
  const doneFile = path.join(lockDirectory, 'done');
  fs.mkdirSync(outputDirectory, { recursive: true });
  try {
    fs.mkdirSync(lockDirectory);
  } catch {
    await expect.poll(() => fs.existsSync(doneFile), { timeout: SEED_TIMEOUT_MS }).toBe(true);
    return;
  }
  await seedDemoStudio();
  fs.writeFileSync(doneFile, '');
}

const pageErrors = [];

const test = baseTest.extend({
  scenePages: [
    async ({ browser }, provide, workerInfo) => {
      await seedDemoStudioOnce(workerInfo.project.outputDir);
      const scenePages = createScenePages(browser, error => pageErrors.push(error.stack));
      await provide(scenePages);
      await scenePages.closePage();
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],
});

async function findViolations(page) {
  // Legacy mode analyses in the page itself. The default opens a second page, which only frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const scene of await loadScenes()) {
  test(`${scene.name} opens with no serious accessibility violation`, async ({ scenePages }) => {
    const page = await scenePages.openScene(scene);

    expect([...(await findViolations(page)), ...pageErrors.splice(0)]).toEqual([]);
  });
}
