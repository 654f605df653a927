import net from 'node:net';
import which from 'which';
import { HOST } from '../environment.js';

/** A problem that one line explains, so that it is printed without a stack trace. */
export class SetupError extends Error {}

export function assertProgramsInstalled() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('The Firebase CLI is not on PATH: run `npm install -g firebase-tools`.');
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError('Java is not on PATH: the Firestore emulator needs a JDK.');
  }
}

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

/** `advice` completes the message. */
export function assertPortFree(port, advice = 'stop that program, or set POSTREEL_PORT_BASE') {
  return new Promise((resolve, reject) => {
    const server = net.createServer();
    server.once('error', () => reject(new SetupError(`Port ${port} is in use: ${advice}.`)));
    server.listen(port, HOST, () => server.close(resolve));
  });
}
