import { createMediaStore } from '../createMediaStore';
import { createPushGateway } from '../createPushGateway';
import { appLock } from './appLock';
import { appSwitcher } from './appSwitcher';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { datePicker } from './datePicker';
import { deviceInfo } from './deviceInfo';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { notifier } from './notifier';
import { photoPicker } from './photoPicker';
import { share } from './share';
import { storage } from './storage';
import { TransitionBoundary } from './TransitionBoundary';

export function createNativeServices(backend) {
  return {
    appLock,
    appSwitcher,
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
    storage,
    TransitionBoundary,
  };
}
