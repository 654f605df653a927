import { Refusal } from '@postreel/functions/domain/Refusal';
import { serverTimeReceived } from '../clock/clockSlice';
import { createOfflineRefusal, createUnreachableRefusal } from '../errors';
import { selectIsOnline } from '../sync/syncSlice';
import { selectSessionId, sessionRevoked } from './sessionSlice';

/** Calls a Cloud Function, and keeps the server's time and the session's state from its response. */
export function callFunction(name, data, options) {
  return async (dispatch, getState, { services }) => {
    const sessionId = selectSessionId(getState());
    try {
      const { result, serverTime } = await services.backend.callFunction(name, data, options);
      dispatch(
        serverTimeReceived({ serverOffset: serverTime - Date.now(), latestServerTime: serverTime }),
      );
      return result;
    } catch (error) {
      if (error.code === 'signed_out') {
        dispatch(sessionRevoked({ sessionId }));
      }
      throw error;
    }
  };
}

/** Runs `sendRequest`, which needs a connection. Always rejects with a Refusal. */
export function runOnline(sendRequest) {
  return async (dispatch, getState) => {
    if (!selectIsOnline(getState())) {
      throw createOfflineRefusal();
    }
    try {
      return await sendRequest();
    } catch (error) {
      throw error instanceof Refusal ? error : createUnreachableRefusal();
    }
  };
}

/** Runs a server command. Always rejects with a Refusal. */
export function runCommand(name, payload = {}, { timeoutMs } = {}) {
  return dispatch =>
    dispatch(
      runOnline(() => dispatch(callFunction('runCommand', { name, payload }, { timeoutMs }))),
    );
}
