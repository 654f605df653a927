import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import express from 'express';
import { HOST, PORTS, ROOT_DIRECTORY, WEB_ORIGIN } from '../environment.js';
import { createMediaRouter } from '../media/createMediaRouter.js';
import { createFeedRouter } from '../news/createFeedRouter.js';
import { createPushRouter } from '../push/createPushRouter.js';
import { createEmulatorProxy, EMULATOR_PATHS } from './createEmulatorProxy.js';
import { createLoginRouter } from './createLoginRouter.js';
import { createNetworkSimulator } from './createNetworkSimulator.js';
import { BUNDLE_PATH, createPreviewRouter } from './createPreviewRouter.js';
import { assertPortFree, assertProgramsInstalled, SetupError } from './prerequisites.js';
import { startEmulators } from './startEmulators.js';
import { startMailServer } from './startMailServer.js';

function createDevApp({ mailRouter, mediaDirectory }) {
  const network = createNetworkSimulator();
  return express()
    .use([...EMULATOR_PATHS, '/dev/media'], network.applyConditions)
    .use(createEmulatorProxy())
    .use('/dev/network', network.router)
    .use('/dev/mail', mailRouter)
    .use('/dev/logins', createLoginRouter())
    .use('/dev/media', createMediaRouter(mediaDirectory))
    .use('/dev/pushes', createPushRouter())
    .use('/dev/feeds', createFeedRouter());
}

/** Builds the bundle now, so that no page load waits for the first build. */
async function buildPreviewBundle() {
  const [response] = await once(http.get(WEB_ORIGIN + BUNDLE_PATH), 'response');
  const body = Buffer.concat(await response.toArray());
  if (response.statusCode !== 200) {
    throw new SetupError(`The preview did not build: ${JSON.parse(body).message}`);
  }
}

/**
 * Starts the emulators and the dev server with its stand-ins, and passes the function that stops
 * each part to `onStarted`. The emulators start with the data in `importDirectory`, and save
 * theirs to `exportDirectory` when they stop.
 */
export async function startBackend(
  {
    emulatorNames = ['auth', 'firestore', 'functions'],
    hasPreview,
    bundleFile,
    importDirectory,
    exportDirectory,
    mediaDirectory,
  },
  onStarted,
) {
  assertProgramsInstalled();
  await Promise.all(Object.values(PORTS).map(port => assertPortFree(port)));
  const runDirectory = path.join(ROOT_DIRECTORY, 'build', `backend-${PORTS.web}`);
  fs.rmSync(runDirectory, { recursive: true, force: true });
  fs.mkdirSync(runDirectory, { recursive: true });

  const emulators = startEmulators({
    emulatorNames,
    runDirectory,
    importDirectory,
    exportDirectory,
  });
  onStarted(emulators.stop);
  const mail = startMailServer();
  onStarted(mail.stop);
  const app = createDevApp({
    mailRouter: mail.router,
    mediaDirectory: mediaDirectory ?? path.join(runDirectory, 'media'),
  });
  await once(app.listen(PORTS.web, HOST), 'listening');

  async function startPreview() {
    const preview = await createPreviewRouter(bundleFile);
    onStarted(preview.stop);
    app.use(preview.router);
    await buildPreviewBundle();
  }

  await Promise.all([emulators.ready, hasPreview && startPreview()]);
}
