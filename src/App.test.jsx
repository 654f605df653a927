import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import { pressButton } from '../tests/app/actions';
import { renderApp } from '../tests/app/renderApp';
import { createMemoryPhone } from '../tests/support/memory/createMemoryPhone';
import { createProjectFixture, PROJECT_ID } from '../tests/support/memory/createProjectFixture';
import { RootNavigator } from './navigation/RootNavigator';
import { submitMutation } from './store/sync/thunks';

jest.mock('./navigation/RootNavigator', () => ({ RootNavigator: jest.fn() }));

const { RootNavigator: RealNavigator } = jest.requireActual('./navigation/RootNavigator');

let fixture;
let phone;
let store;
let hasRenderError;

const FailingNavigator = () => {
  store = useStore();
  if (hasRenderError) {
    throw new TypeError('project is undefined');
  }
  return <RealNavigator />;
};

function launchApp(options) {
  renderApp(fixture.server, fixture.coordinator, { phone, path: 'projects', ...options });
}

beforeEach(async () => {
  fixture = await createProjectFixture();
  phone = createMemoryPhone(fixture.server, fixture.coordinator);
  hasRenderError = false;
  RootNavigator.mockImplementation(FailingNavigator);
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React reports each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    hasRenderError = true;
    launchApp();
    await screen.findByText('Something went wrong');
  });

  test('the error is logged', () => {
    expect(phone.loggedErrors).toContainEqual({
      message: 'Rendering failed',
      error: new TypeError('project is undefined'),
    });
  });

  test('a retry shows the app on the same store', async () => {
    const previousStore = store;
    hasRenderError = false;
    await pressButton('Try again');
    expect(await screen.findByText('Monsoon Tapes')).toBeOnTheScreen();
    expect(store).toBe(previousStore);
  });

  test('the outbox is still sent', async () => {
    await waitFor(() => expect(store.getState().sync.isReady).toBe(true));
    act(() => phone.setOnline(false));
    const payload = { projectId: PROJECT_ID, fields: { client: 'Banyan Films' } };
    await act(() => store.dispatch(submitMutation('updateProject', payload)));
    act(() => phone.setOnline(true));
    await waitFor(() =>
      expect(fixture.server.queryDocuments('projects')).toMatchObject([{ client: 'Banyan Films' }]),
    );
  });
});

test.each([
  ['the session', 'getMany'],
  ['the cache', 'getAllKeys'],
])('a failure to read %s offers a retry that opens the app', async (description, methodName) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingMethod = jest.spyOn(phone.storage, methodName);
  failingMethod.mockRejectedValue(new Error('disk I/O error'));
  launchApp();
  await screen.findByText('Couldn’t open your data');

  failingMethod.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Monsoon Tapes')).toBeOnTheScreen();
});

test('app lock hides the content in Android’s app switcher', async () => {
  const appSwitcher = { setContentHidden: jest.fn() };
  launchApp({ path: 'security', services: { appSwitcher } });

  fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true);

  await waitFor(() => expect(appSwitcher.setContentHidden.mock.calls).toEqual([[false], [true]]));
});
