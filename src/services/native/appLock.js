import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { Refusal } from '@postreel/functions/domain/Refusal';

const UNLOCK_TOKEN = 'unlocked';
const SERVICE = 'app.postreel.appLock';

/** On Android 9 and 10, BiometricPrompt throws if it is asked to offer the passcode for a key. */
function isBiometryRequired() {
  return Platform.OS === 'android' && [28, 29].includes(Platform.Version);
}

/** The operating system releases this item only after the user's passcode or biometrics. */
function getItemOptions() {
  const { BIOMETRY_ANY, BIOMETRY_ANY_OR_DEVICE_PASSCODE } = Keychain.ACCESS_CONTROL;
  return {
    service: SERVICE,
    accessControl: isBiometryRequired() ? BIOMETRY_ANY : BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: 'Unlock Postreel' },
  };
}

export const appLock = {
  hasPasscode: () => Keychain.isPasscodeAuthAvailable(),

  async enableLock() {
    if (isBiometryRequired() && !(await Keychain.getSupportedBiometryType())) {
      throw new Refusal(
        'no_biometrics',
        'On this version of Android, app lock needs a fingerprint. Add one in Settings first.',
      );
    }
    // Android reuses an existing key, which a changed passcode may have invalidated.
    await Keychain.resetGenericPassword({ service: SERVICE });
    await Keychain.setGenericPassword('postreel', UNLOCK_TOKEN, {
      ...getItemOptions(),
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM,
    });
  },

  /** Resolves with false if the item is missing, and rejects if the user cancels or fails. */
  async authenticateUser() {
    const credentials = await Keychain.getGenericPassword(getItemOptions());
    return credentials?.password === UNLOCK_TOKEN;
  },
};
