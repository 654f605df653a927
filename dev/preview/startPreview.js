import { disableNetwork, getFirestore } from 'firebase/firestore';
import { AppRegistry } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { SESSION_KEY } from '../../src/store/storageKeys';

/** `?login=<email>` stores a session before the app starts, as an earlier sign-in would have. */
async function applyTestLogin({ backend, storage }) {
  const url = new URL(window.location.href);
  const email = url.searchParams.get('login');
  if (email) {
    const response = await fetch(`/dev/logins?email=${encodeURIComponent(email)}`, {
      method: 'POST',
    });
    const { customToken, ...identity } = await response.json();
    await backend.signIn(customToken);
    await storage.setItem(SESSION_KEY, JSON.stringify(identity));
    url.searchParams.delete('login');
    window.history.replaceState(null, '', url);
  }
}

/** `onBeforeRender` runs once the sign-in is done and only rendering is left. */
export async function startPreview(services, onBeforeRender) {
  window.endPreviewListeners = () => disableNetwork(getFirestore());
  await applyTestLogin(services);
  onBeforeRender?.();
  registerApp(services);
  AppRegistry.runApplication('Postreel', { rootTag: document.getElementById('root') });
}
