// Usage: node dev/runWithBackend.js [--preview [--bundle=FILE]] [--firestore-only] -- COMMAND [ARGUMENTS]
// Runs a command against an empty, temporary backend, on other ports than `npm run dev` uses.
import { parseArgs } from 'node:util';

process.env.POSTREEL_PORT_BASE ??= '9400';

// These modules read the ports when they load.
const { runProgram } = await import('./backend/runProgram.js');
const { runUntilStopped } = await import('./backend/runUntilStopped.js');
const { startBackend } = await import('./backend/startBackend.js');

const { values: options, positionals: command } = parseArgs({
  allowPositionals: true,
  options: {
    preview: { type: 'boolean' },
    bundle: { type: 'string' },
    'firestore-only': { type: 'boolean' },
  },
});

await runUntilStopped(async onStarted => {
  const emulatorNames = options['firestore-only'] ? ['firestore'] : undefined;
  await startBackend(
    { emulatorNames, hasPreview: options.preview, bundleFile: options.bundle },
    onStarted,
  );
  console.log(`Backend ready on port base ${process.env.POSTREEL_PORT_BASE}.`);
  return runProgram(command, onStarted);
});
