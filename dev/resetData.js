import fs from 'node:fs';
import { assertPortFree } from './backend/prerequisites.js';
import { runUntilStopped } from './backend/runUntilStopped.js';
import { DATA_DIRECTORY, PORTS } from './environment.js';

await runUntilStopped(async () => {
  // A running backend would write its data back when it stops.
  await assertPortFree(PORTS.web, 'stop `npm run dev` first');
  fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  console.log('Cleared the development data. The next `npm run dev` seeds the demo studio again.');
  return 0;
});
