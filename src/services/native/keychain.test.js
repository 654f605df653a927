import '../../../tests/app/nativeModules';
import { NativeModules, Platform } from 'react-native';
import { appLock } from './appLock';
import { keychainStorage } from './keychainStorage';

const keychain = NativeModules.RNKeychainManager;

function expectStoredItem(options, password) {
  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining(options),
    'postreel',
    password,
  );
}

beforeEach(() => {
  jest.restoreAllMocks();
  Object.values(keychain).forEach(method => method.mockReset());
});

describe('keychainStorage', () => {
  test('stores a value on this device only, without a prompt', async () => {
    await keychainStorage.setItem('user', 'token');
    const accessible = 'AccessibleAfterFirstUnlockThisDeviceOnly';
    expectStoredItem({ service: 'user', accessible, storage: 'KeystoreAESGCM_NoAuth' }, 'token');
  });

  test.each([
    [{ password: 'token' }, 'token'],
    [false, null],
  ])('reads the result %j as %j', async (result, expectedValue) => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(result);
    expect(await keychainStorage.getItem('user')).toBe(expectedValue);
  });

  test('removes only the item of its key', async () => {
    await keychainStorage.removeItem('user');
    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'user' });
  });
});

describe('appLock', () => {
  test('protects its item with biometrics or the passcode', async () => {
    await appLock.enableLock();
    expectStoredItem(
      { accessControl: 'BiometryAnyOrDevicePasscode', storage: 'KeystoreAESGCM' },
      'unlocked',
    );
  });

  test.each([
    [{ password: 'unlocked' }, true],
    [false, false],
  ])('authenticates the result %j as %j', async (result, expectedResult) => {
    keychain.getGenericPasswordForOptions.mockResolvedValue(result);
    expect(await appLock.authenticateUser()).toBe(expectedResult);
  });

  test('rejects when the user cancels the prompt', async () => {
    keychain.getGenericPasswordForOptions.mockRejectedValue(new Error('User canceled'));
    await expect(appLock.authenticateUser()).rejects.toThrow('User canceled');
  });
});

describe('appLock on Android 10', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  });

  test('asks for biometrics alone', async () => {
    keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
    await appLock.enableLock();
    expectStoredItem({ accessControl: 'BiometryAny' }, 'unlocked');
  });

  test('is refused without enrolled biometrics', async () => {
    keychain.getSupportedBiometryType.mockResolvedValue(null);
    await expect(appLock.enableLock()).rejects.toMatchObject({ code: 'no_biometrics' });
  });
});
