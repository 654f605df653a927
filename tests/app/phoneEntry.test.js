import './nativeModules';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { createElement } from 'react';
import { AppRegistry, Linking, NativeModules } from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports -- The class has no public export.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import appConfig from '../../app.json';

// Metro compiles the style sheet.
jest.mock('../../global.css', () => ({}));

const SETTINGS = { projectId: 'demo-postreel', apiKey: 'demo-key', region: 'asia-south1' };

test('names the missing Firebase settings at start-up', () => {
  jest.isolateModules(() => {
    require('./nativeModules');
    require('../../app.json').firebase = { ...SETTINGS, projectId: '', apiKey: undefined };
    expect(() => require('../../index')).toThrow(
      'Missing configuration in app.json: firebase.projectId, firebase.apiKey.',
    );
  });
});

describe('with Firebase settings', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  beforeAll(() => {
    // A phone has this class in place of the standard one.
    global.URL = ReactNativeUrl;
    global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
    global.XMLHttpRequest = jest.fn();
    Linking.getInitialURL.mockResolvedValue(null);
    appConfig.firebase = SETTINGS;
    require('../../index');
  });
  afterAll(() => deleteApp(getApp()));

  function renderRegisteredApp() {
    const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'Postreel');
    render(createElement(getComponent()));
  }

  test('boots to the sign-in screen without a request', async () => {
    renderRegisteredApp();

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    expect(global.fetch).not.toHaveBeenCalled();
    expect(global.XMLHttpRequest).not.toHaveBeenCalled();
  });

  test('calls the functions of the configured project and region', async () => {
    renderRegisteredApp();

    fireEvent.changeText(await screen.findByLabelText('Email'), 'asha@studio.example');
    fireEvent.press(screen.getByRole('button', { name: 'Continue with email' }));

    await waitFor(() => expect(global.fetch).toHaveBeenCalled());
    expect(global.fetch.mock.lastCall[0]).toBe(
      'https://asia-south1-demo-postreel.cloudfunctions.net/api-runCommand',
    );
  });

  test('Firebase Auth looks for its user in the keychain', async () => {
    await require('firebase/auth').getAuth().authStateReady();

    expect(NativeModules.RNKeychainManager.getGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({ service: 'firebase:authUser:demo-key:[DEFAULT]' }),
    );
  });
});
