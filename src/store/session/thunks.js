import { clockTicked } from '../clock/clockSlice';
import { createUnreachableRefusal } from '../errors';
import { getUserPrefix } from '../storageKeys';
import { removeValues } from '../storedValues';
import { storeRecords } from '../sync/thunks';
import { runCommand } from './callFunction';
import {
  identityReceived,
  selectSessionId,
  selectUid,
  sessionRevoked,
  sessionStarted,
  signedOut,
} from './sessionSlice';

const END_SESSION_TIMEOUT_MS = 3000;

export function signInWithCode({ email, code }) {
  return async (dispatch, getState, { services }) => {
    const deviceName = services.deviceInfo.getDeviceName();
    const { customToken, ...identity } = await dispatch(
      runCommand('verifySignInCode', { email, code, deviceName }),
    );
    await services.backend.signIn(customToken).catch(() => {
      throw createUnreachableRefusal();
    });
    dispatch(sessionStarted(identity));
  };
}

/** Runs a command that returns the user's `{ account, member }`, and shows the result at once. */
export function runIdentityCommand(name, payload) {
  return async dispatch => {
    dispatch(identityReceived(await dispatch(runCommand(name, payload))));
  };
}

/** Runs a command that returns the records that it wrote, and shows them at once. */
export function runRecordCommand(name, payload) {
  return async dispatch => dispatch(storeRecords(await dispatch(runCommand(name, payload))));
}

function clearUserData(uid) {
  return async (dispatch, getState, { services, waitUntilSettled }) => {
    dispatch(signedOut());
    await waitUntilSettled();
    await removeValues(services.storage, getUserPrefix(uid));
  };
}

/** Runs `signOutEverywhere` or `deleteAccount`, and then removes the user's data from the phone. */
export function runSignOutCommand(name) {
  return async (dispatch, getState) => {
    const uid = selectUid(getState());
    await dispatch(runCommand(name));
    await dispatch(clearUserData(uid));
  };
}

/** Signing out must work offline. The session then stays listed until another device ends it. */
function endSession() {
  return dispatch =>
    dispatch(runCommand('endSession', {}, { timeoutMs: END_SESSION_TIMEOUT_MS })).catch(() => {});
}

/** Signs out and removes the user's data from the phone, unsent changes included. */
export function signOut() {
  return async (dispatch, getState) => {
    const uid = selectUid(getState());
    await dispatch(endSession());
    await dispatch(clearUserData(uid));
  };
}

/** Signs out as a revocation does: the outbox stays for the user's next sign-in. */
export function revokeOwnSession() {
  return async (dispatch, getState) => {
    const sessionId = selectSessionId(getState());
    await dispatch(endSession());
    dispatch(sessionRevoked({ sessionId }));
  };
}

/** Asks the server for the user's account and access, and marks the session as used. */
export function refreshIdentity() {
  return async (dispatch, getState, { refreshState }) => {
    // Every open listener is denied at once, and one request serves them all. A failure needs no
    // handling: a revocation signs the user out, and the next resume retries.
    refreshState.request ??= dispatch(runIdentityCommand('touchSession'))
      .catch(() => {})
      .finally(() => {
        refreshState.request = null;
      });
    await refreshState.request;
  };
}

/** Brings the clock, the session and the outbox up to date, at launch and on return to the app. */
export function resumeSession() {
  return async (dispatch, getState, { getEngine }) => {
    dispatch(clockTicked({ phoneTime: Date.now() }));
    getEngine()?.sender.skipBackoff();
    if (selectSessionId(getState())) {
      await dispatch(refreshIdentity());
      dispatch(clockTicked({ phoneTime: Date.now() }));
    }
  };
}

export function suspendSession() {
  return (dispatch, getState, { getEngine }) => getEngine()?.cache.flush();
}
