import 'react-native-get-random-values';
import '../../global.css';
import { registerApp } from '../../src/registerApp';
import { createAuthPersistence } from '../../src/services/firebase/createAuthPersistence';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { keychainStorage } from '../../src/services/native/keychainStorage';
import { createEmulatorBackend } from '../createEmulatorBackend';

// The iOS simulator shares this address with the dev server, and Android does after `adb reverse`.
const DEV_SERVER = { host: '127.0.0.1', port: 9300 };

const backend = createEmulatorBackend({
  ...DEV_SERVER,
  authPersistence: createAuthPersistence(keychainStorage),
});

registerApp(createNativeServices(backend));
