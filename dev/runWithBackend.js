// Usage: node dev/runWithBackend.js [--preview [--bundle=FILE]] [--emulators=NAME,…]
//   [--import=DIRECTORY] [--export=DIRECTORY] -- COMMAND [ARGUMENTS]
// Runs a command against a temporary backend, on other ports than `npm run dev` uses.
import path from 'node:path';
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
    emulators: { type: 'string' },
    import: { type: 'string' },
    export: { type: 'string' },
  },
});

await runUntilStopped(async onStarted => {
  await startBackend(
    {
      emulatorNames: options.emulators?.split(','),
      hasPreview: options.preview,
      bundleFile: options.bundle,
      importDirectory: options.import && path.resolve(options.import),
      exportDirectory: options.export && path.resolve(options.export),
    },
    onStarted,
  );
  console.log(`Backend ready on port base ${process.env.POSTREEL_PORT_BASE}.`);
  return runProgram(command, onStarted);
});
