import '../../dev/useEmulators.js';
import { HOST, PORTS, PROJECT_ID, REGION } from '../../dev/environment.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import { createSession } from '../../functions/src/signIn/sessions.js';

async function postJson(url, body, idToken) {
  const authorization = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...authorization },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Calls the Functions emulator over HTTP, as the app does. Without `idToken` it is signed out. */
export function createClient(idToken) {
  async function callFunction(name, data) {
    const url = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}/api-${name}`;
    const { result, error } = await postJson(url, { data }, idToken);
    if (error) {
      throw error.details?.refusal
        ? Refusal.fromJSON(error.details.refusal)
        : new Error(`${name} failed with ${error.status}`);
    }
    return result.result;
  }
  return {
    idToken,
    callFunction,
    runCommand: (name, payload = {}) => callFunction('runCommand', { name, payload }),
  };
}

export async function exchangeCustomToken(token) {
  const url = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo-key`;
  return (await postJson(url, { token, returnSecureToken: true })).idToken;
}

/** A client on a new session of `user`. */
export async function signInClient(user, deviceName = 'Test phone') {
  const { customToken, sessionId } = await createSession(user.uid, deviceName);
  return { ...createClient(await exchangeCustomToken(customToken)), sessionId };
}
