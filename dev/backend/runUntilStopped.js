import { once } from 'node:events';
import { SetupError } from './prerequisites.js';

/**
 * Runs `task(onStarted)` until it resolves with an exit code, fails or is interrupted. Then it calls
 * every stop function that was passed to `onStarted`, and exits the process.
 */
export async function runUntilStopped(task) {
  const stopFunctions = [];
  const signals = ['SIGINT', 'SIGTERM', 'SIGHUP'];
  // npm forwards Ctrl-C, so the signal arrives twice. A listener keeps the second from ending the process.
  signals.forEach(signal => process.on(signal, () => {}));
  const interrupted = Promise.race(signals.map(signal => once(process, signal))).then(() => 130);
  let exitCode = 1;
  try {
    exitCode = await Promise.race([task(stop => stopFunctions.push(stop)), interrupted]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  await Promise.allSettled(stopFunctions.map(async stop => stop()));
  process.exit(exitCode);
}
