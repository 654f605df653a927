import DeviceInfo from 'react-native-device-info';

export const deviceInfo = {
  getDeviceName: () =>
    `${DeviceInfo.getModel()} · ${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  getAppVersion: () => `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
};
