import { SESSION_KEY } from '../../../src/store/storageKeys.js';
import { createMemoryBackend } from './createMemoryBackend.js';
import { createMemoryStorage } from './createMemoryStorage.js';

/** A phone's storage and network, with `user` signed in. Each `createServices` call is one launch. */
export function createMemoryPhone(
  server,
  user,
  { commands, backendOverrides, storage = createMemoryStorage() } = {},
) {
  const identity = server.createSession(user.uid);
  const network = { isOnline: true, shouldLoseNextResponse: false, serverClockOffset: 0 };
  const connectivityObservers = new Set();
  const loggedErrors = [];
  storage.values.set(SESSION_KEY, JSON.stringify(identity));

  function subscribeToConnectivity(onChange) {
    connectivityObservers.add(onChange);
    onChange(network.isOnline);
    return () => connectivityObservers.delete(onChange);
  }

  function setOnline(isOnline) {
    network.isOnline = isOnline;
    connectivityObservers.forEach(onChange => onChange(isOnline));
  }

  function createServices() {
    return {
      backend: {
        ...createMemoryBackend({ server, identity, network, commands }),
        ...backendOverrides,
      },
      connectivity: { subscribe: subscribeToConnectivity },
      logError: (message, error) => loggedErrors.push({ message, error }),
      storage,
    };
  }

  return { identity, network, storage, loggedErrors, setOnline, createServices };
}
