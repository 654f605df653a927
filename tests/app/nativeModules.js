// Replaces the native side of each library that src/services/native imports.
import { NativeModules } from 'react-native';

jest.mock('@notifee/react-native', () => {
  const library = require('@notifee/react-native/jest-mock');
  (library.default ?? library).getInitialNotification.mockResolvedValue(null);
  return library;
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

// These publish no mock that fits.
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, exists: async () => false } }));
jest.mock('react-native-share', () => ({}));

NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: jest.fn(async () => false),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
};
