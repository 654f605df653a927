import { Refusal } from '@postreel/functions/domain/Refusal';
import { selectLocalValue } from '../sync/syncSlice';
import { storeLocalValue } from '../sync/thunks';
import { selectSessionId } from './sessionSlice';

export const APP_LOCK_KEY = 'appLockSessionId';

/** The lock belongs to one session, so signing in again by mail gets past a lock that cannot open. */
export function selectIsAppLockEnabled(state) {
  const sessionId = selectSessionId(state);
  return sessionId !== null && selectLocalValue(state, APP_LOCK_KEY) === sessionId;
}

/** Resolves with true only if the phone confirmed its owner. Every error counts as a failure. */
export function authenticateOwner() {
  return (dispatch, getState, { services }) =>
    services.appLock.authenticateUser().catch(() => false);
}

export function setAppLockEnabled(isEnabled) {
  return async (dispatch, getState, { services: { appLock } }) => {
    if (isEnabled) {
      if (!(await appLock.hasPasscode())) {
        throw new Refusal(
          'no_passcode',
          'App lock uses your phone’s screen lock. Set a passcode in Settings first.',
        );
      }
      await appLock.enableLock();
    }
    if (!(await dispatch(authenticateOwner()))) {
      throw new Refusal(
        'not_confirmed',
        'Your passcode wasn’t confirmed, so app lock is unchanged.',
      );
    }
    await dispatch(storeLocalValue(APP_LOCK_KEY, isEnabled ? selectSessionId(getState()) : null));
  };
}
