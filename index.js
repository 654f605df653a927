import 'react-native-get-random-values';
import './global.css';
import appConfig from './app.json';
import { registerApp } from './src/registerApp';
import { createAuthPersistence } from './src/services/firebase/createAuthPersistence';
import { createBackend, initializeFirebase } from './src/services/firebase/createBackend';
import { createNativeServices } from './src/services/native/createNativeServices';
import { keychainStorage } from './src/services/native/keychainStorage';

const REQUIRED_SETTINGS = ['projectId', 'apiKey', 'region'];

const missingNames = REQUIRED_SETTINGS.filter(name => !appConfig.firebase?.[name]);
if (missingNames.length > 0) {
  throw new Error(
    `Missing configuration in app.json: ${missingNames.map(name => `firebase.${name}`).join(', ')}. ` +
      'See docs/deployment.md, or use `npm run dev`, which needs none.',
  );
}

const { region, ...options } = appConfig.firebase;
const firebase = initializeFirebase({
  options,
  // React Native's URL class accepts any string, so the SDK would take a bare region for a domain.
  functionsUrl: `https://${region}-${options.projectId}.cloudfunctions.net`,
  authPersistence: createAuthPersistence(keychainStorage),
});

registerApp(createNativeServices(createBackend(firebase)));
