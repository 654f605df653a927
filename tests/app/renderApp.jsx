import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { createMemoryPhone } from '../support/memory/createMemoryPhone';
import { createMediaServices } from './services/createMediaServices';
import { createNotificationServices } from './services/createNotificationServices';
import { createProfileServices } from './services/createProfileServices';

/** Renders the whole app for `user` of a memory server, at the `postreel://` route `path`. Passing an earlier call's `phone` launches it again. */
export function renderApp(
  server,
  user,
  { path = '', commands, services, phone = createMemoryPhone(server, user, { commands }) } = {},
) {
  Linking.getInitialURL.mockResolvedValue(`postreel://${path}`);
  const allServices = {
    ...phone.createServices(),
    ...createMediaServices(),
    ...createNotificationServices(),
    ...createProfileServices(),
    clipboard: { copyText: jest.fn() },
    datePicker: { Picker: () => null, isDialog: false },
    deviceInfo: { getDeviceName: () => 'Test phone', getAppVersion: () => '1.0 (1)' },
    share: { shareText: jest.fn(), shareFile: jest.fn() },
    TransitionBoundary: ({ children }) => children,
    ...services,
  };
  render(<App services={allServices} />);
  return { phone, services: allServices };
}
