import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';
import { APP_LOCK_KEY } from '../../store/session/appLock';

let server;
let user;

beforeEach(async () => {
  server = createMemoryServer();
  user = await server.addMember();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function switchAppLockOn() {
  fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true);
}

async function renderWithAppLock() {
  const app = renderApp(server, user, { path: 'security' });
  await switchAppLockOn();
  await waitFor(() => expect([...app.phone.storage.values.keys()].join()).toContain(APP_LOCK_KEY));
  return app;
}

function changeAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}

async function leaveApp(durationMs) {
  await changeAppState('background');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  await changeAppState('active');
}

test('explains itself on a phone without a passcode', async () => {
  const { services } = renderApp(server, user, { path: 'security' });
  services.appLock.hasPasscode.mockResolvedValue(false);
  await switchAppLockOn();
  expect(await screen.findByText(/Set a passcode in Settings/)).toBeOnTheScreen();
});

test('stays unlocked after less than a minute in the background', async () => {
  const { services } = await renderWithAppLock();
  services.appLock.authenticateUser.mockResolvedValue(false);
  await leaveApp(50000);
  expect(screen.getByText('Signed-in devices')).toBeOnTheScreen();
});

test('locks after a minute in the background, and stays locked on an error', async () => {
  const { services } = await renderWithAppLock();
  services.appLock.authenticateUser.mockRejectedValue(new Error('Keystore unavailable'));
  await leaveApp(61000);
  expect(await screen.findByText('Sign in by email instead')).toBeOnTheScreen();
  expect(screen.queryByText('Signed-in devices')).toBeNull();
});

test('covers the content in the app switcher', async () => {
  await renderWithAppLock();
  await changeAppState('inactive');
  expect(screen.getByLabelText('Opening Postreel')).toBeOnTheScreen();
});

test('opens a link from a cold start only after the unlock', async () => {
  const { phone } = await renderWithAppLock();
  screen.unmount();
  const appLock = {
    authenticateUser: jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true),
  };
  renderApp(server, user, { phone, path: 'security', services: { appLock } });
  await screen.findByText('Sign in by email instead');
  expect(screen.queryByText('Signed-in devices', { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(await screen.findByText('Signed-in devices')).toBeOnTheScreen();
});
