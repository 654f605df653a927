import { createFirestorePushGateway } from '../../functions/src/push/createFirestorePushGateway.js';
import { WEB_ORIGIN } from '../environment.js';

/** Delivers as production does, and records each send in the dev server: workers share no memory. */
export function createRecordingPushGateway() {
  const gateway = createFirestorePushGateway();
  return {
    register: gateway.register,

    async send(uid, payload) {
      await fetch(`${WEB_ORIGIN}/dev/pushes`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ uid, payload }),
      });
      await gateway.send(uid, payload);
    },
  };
}
