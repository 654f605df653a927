import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createMediaStore } from '../createMediaStore';
import { createPushGateway } from '../createPushGateway';
import { appLock } from './appLock';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { datePicker } from './datePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { notifier } from './notifier';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { TransitionBoundary } from './TransitionBoundary';

export function createNativeServices(backend) {
  return {
    appLock,
    backend,
    clipboard,
    connectivity,
    datePicker,
    deviceInfo,
    documentPicker,
    files,
    logError: console.error,
    mediaStore: createMediaStore({ backend, files }),
    notifier,
    photoPicker,
    pushGateway: createPushGateway({ backend }),
    share,
    storage: createAsyncStorage('postreel'),
    TransitionBoundary,
  };
}
