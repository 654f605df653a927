import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createMediaStore } from '../../src/services/createMediaStore';
import { createPushGateway } from '../../src/services/createPushGateway';
import { createEmulatorBackend } from '../createEmulatorBackend';
import { appLock } from './services/appLock';
import { clipboard } from './services/clipboard';
import { createConnectivity } from './services/createConnectivity';
import { datePicker } from './services/datePicker';
import { documentPicker } from './services/documentPicker';
import { files } from './services/files';
import { notifier } from './services/notifier';
import { photoPicker } from './services/photoPicker';
import { share } from './services/share';

export function createPreviewServices() {
  const { hostname, port } = window.location;
  const backend = createEmulatorBackend({
    host: hostname,
    port: Number(port),
    authPersistence: browserLocalPersistence,
  });
  return {
    appLock,
    backend,
    clipboard,
    connectivity: createConnectivity(),
    datePicker,
    deviceInfo: { getDeviceName: () => 'Browser preview', getAppVersion: () => 'Preview' },
    documentPicker,
    files,
    logError: console.error,
    mediaStore: createMediaStore({ backend, files }),
    notifier,
    photoPicker,
    pushGateway: createPushGateway({ backend }),
    share,
    storage: createAsyncStorage('postreel'),
    TransitionBoundary: ({ children }) => children,
  };
}
