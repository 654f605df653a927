import { queueSessionPushes, registerSession } from './sessionPushes.js';

/** Reaches an app that is running. Waking a closed one needs a vendor's gateway in its place. */
export function createFirestorePushGateway() {
  return { register: registerSession, send: queueSessionPushes };
}
