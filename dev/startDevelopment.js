import './useEmulators.js';
import fs from 'node:fs';
import path from 'node:path';
import { MINUTE_MS } from '../functions/domain/dates.js';
import { sendMailDigests } from '../functions/src/notifications/sendMailDigests.js';
import { assertPortFree } from './backend/prerequisites.js';
import { runProgram } from './backend/runProgram.js';
import { runUntilStopped } from './backend/runUntilStopped.js';
import { startBackend } from './backend/startBackend.js';
import { seedDemoStudio } from './demo/seedDemoStudio.js';
import { DATA_DIRECTORY, HOST, PORTS, ROOT_DIRECTORY, WEB_ORIGIN } from './environment.js';
import { createDevGateways } from './functions/createDevGateways.js';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';

/** The emulator watches only the entry's directory, so a change in functions/ touches the entry. */
function reloadFunctionsOnChange() {
  const entryPath = path.join(ROOT_DIRECTORY, 'dev/functions/index.js');
  const touchEntry = () => fs.utimesSync(entryPath, new Date(), new Date());
  fs.watch(path.join(ROOT_DIRECTORY, 'functions'), { recursive: true }, touchEntry);
}

/** The emulator runs no schedules, so this process calls the digest's handler. */
function startMailDigests(onStarted) {
  const gateways = createDevGateways();
  const timer = setInterval(
    () => sendMailDigests(gateways).catch(error => console.error('Mail digests failed:', error)),
    MINUTE_MS,
  );
  onStarted(() => clearInterval(timer));
}

await runUntilStopped(async onStarted => {
  await assertPortFree(Number(metroPort), 'stop the other Metro, or set RCT_METRO_PORT');
  console.log(
    'Starting the emulators and building the preview. The first run takes a few minutes.',
  );
  fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
  const emulatorDirectory = path.join(DATA_DIRECTORY, 'emulators');
  await startBackend(
    {
      hasPreview: true,
      importDirectory: emulatorDirectory,
      exportDirectory: emulatorDirectory,
      mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    },
    onStarted,
  );
  await seedDemoStudio();
  reloadFunctionsOnChange();
  startMailDigests(onStarted);

  console.log(`
Postreel is running: ${WEB_ORIGIN}/dev

On a phone: \`npm run ios\`, or \`adb reverse tcp:${PORTS.web} tcp:${PORTS.web} && npm run android\`.
Ctrl-C stops everything and keeps the data.
`);
  const metroOptions = [
    '--config',
    'dev/phone/metro.config.cjs',
    '--host',
    HOST,
    '--port',
    metroPort,
  ];
  return runProgram(['react-native', 'start', ...metroOptions, '--no-interactive'], onStarted, [
    'ignore',
    'ignore',
    'inherit',
  ]);
});
