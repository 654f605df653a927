import './nativeModules';
import { render, screen } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { createElement } from 'react';
import { AppRegistry, Linking, NativeModules } from 'react-native';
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
    global.fetch = jest.fn();
    global.XMLHttpRequest = jest.fn();
    Linking.getInitialURL.mockResolvedValue(null);
    appConfig.firebase = SETTINGS;
    require('../../index');
  });
  afterAll(() => deleteApp(getApp()));

  test('boots to the sign-in screen without a request', async () => {
    const [[name, getComponent]] = registerComponent.mock.calls;
    render(createElement(getComponent()));

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
    expect(name).toBe('Postreel');
    expect(global.fetch).not.toHaveBeenCalled();
    expect(global.XMLHttpRequest).not.toHaveBeenCalled();
  });

  test('Firebase Auth looks for its user in the keychain', async () => {
    await require('firebase/auth').getAuth().authStateReady();

    expect(NativeModules.RNKeychainManager.getGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({ service: 'firebase:authUser:demo-key:[DEFAULT]' }),
    );
  });
});
