import * as Keychain from 'react-native-keychain';

const UNLOCK_TOKEN = 'unlocked';

// The operating system releases this item only after the user's passcode or biometrics.
const ITEM_OPTIONS = {
  service: 'app.postreel.appLock',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  authenticationPrompt: { title: 'Unlock Postreel' },
};

export const appLock = {
  hasPasscode: () => Keychain.isPasscodeAuthAvailable(),

  async enable() {
    // Android reuses an existing key, which a changed passcode may have invalidated.
    await Keychain.resetGenericPassword({ service: ITEM_OPTIONS.service });
    await Keychain.setGenericPassword('postreel', UNLOCK_TOKEN, {
      ...ITEM_OPTIONS,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM,
    });
  },

  /** Resolves with false if the item is gone, and rejects if the user cancels or fails. */
  async authenticate() {
    const credentials = await Keychain.getGenericPassword(ITEM_OPTIONS);
    return credentials?.password === UNLOCK_TOKEN;
  },
};
