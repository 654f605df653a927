import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createBackend, initializeFirebase } from '../src/services/firebase/createBackend';

/** The app's real backend, connected to the emulators through the dev server at `host` and `port`. */
export function createEmulatorBackend({ host, port, authPersistence }) {
  const options = { projectId: 'demo-postreel', apiKey: 'demo-key' };
  const functionsUrl = `http://${host}:${port}/${options.projectId}/asia-south1`;
  const firebase = initializeFirebase({ options, functionsUrl, authPersistence });
  connectAuthEmulator(firebase.auth, `http://${host}:${port}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, port);
  return createBackend(firebase);
}
