// Import this before any server module: it points the Admin SDK of this process at the emulators.
import { HOST, PORTS, PROJECT_ID } from './environment.js';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
