import 'react-native-get-random-values';
import './global.css';
import appConfig from './app.json';
import { registerApp } from './src/registerApp';
import { createAuthPersistence } from './src/services/firebase/createAuthPersistence';
import { createBackend, initializeFirebase } from './src/services/firebase/createBackend';
import { createNativeServices } from './src/services/native/createNativeServices';
import { keychainStorage } from './src/services/native/keychainStorage';

const { region, ...options } = appConfig.firebase;
const firebase = initializeFirebase({
  options,
  region,
  authPersistence: createAuthPersistence(keychainStorage),
});

registerApp(createNativeServices(createBackend(firebase)));
