import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';
import { HOST, PORTS, PROJECT_ID, ROOT_DIRECTORY } from '../environment.js';
import { SetupError } from './prerequisites.js';

const READY_LINE = 'All emulators ready';
const LOAD_FAILURE_LINE = 'Failed to load function definition';

function buildConfig() {
  const names = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];
  const emulators = Object.fromEntries(
    names.map(name => [name, { host: HOST, port: PORTS[name] }]),
  );
  emulators.firestore.websocketPort = PORTS.firestoreWebsocket;
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'dev/functions', runtime: 'nodejs22' },
    emulators: { ...emulators, ui: { enabled: false } },
  };
}

function getPersistenceArguments({ importDirectory, exportDirectory }) {
  return [
    ...(importDirectory && fs.existsSync(importDirectory) ? [`--import=${importDirectory}`] : []),
    ...(exportDirectory ? [`--export-on-exit=${exportDirectory}`] : []),
  ];
}

/** Returns a `ready` promise and a `stop` function. */
export function startEmulators({ emulatorNames, runDirectory, ...directories }) {
  // The CLI resolves paths from the configuration file, which must be in the project's root.
  const configPath = path.join(ROOT_DIRECTORY, `.firebase.${PORTS.web}.json`);
  const logPath = path.join(runDirectory, 'emulators.log');
  fs.writeFileSync(configPath, JSON.stringify(buildConfig()));
  const cliArguments = [
    'emulators:start',
    `--only=${emulatorNames}`,
    `--project=${PROJECT_ID}`,
    `--config=${configPath}`,
  ];
  const child = spawn('firebase', [...cliArguments, ...getPersistenceArguments(directories)], {
    cwd: runDirectory,
    // In its own process group it gets one SIGINT, from `stop`. A second one would skip the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      // The CLI finds its hub by project id in this directory, so each backend needs its own.
      TMPDIR: fs.mkdtempSync(path.join(os.tmpdir(), 'postreel-')),
    },
  });
  const logStream = fs.createWriteStream(logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });
  const exited = once(child, 'exit').finally(() => fs.rmSync(configPath, { force: true }));

  const ready = new Promise((resolve, reject) => {
    readline.createInterface(child.stdout).on('line', line => {
      if (line.includes(LOAD_FAILURE_LINE)) {
        reject(new SetupError(`The functions did not load: see ${logPath}.`));
      } else if (line.includes(READY_LINE)) {
        resolve();
      }
    });
    exited.then(() => reject(new SetupError(`The Firebase emulators stopped: see ${logPath}.`)));
  });

  async function stopEmulators() {
    child.kill('SIGINT');
    await exited;
  }

  return { ready, stop: stopEmulators };
}
