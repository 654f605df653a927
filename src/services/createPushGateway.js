import { keepListening } from '../store/sync/subscriptions/keepListening';
import { createCommandRunner } from './createCommandRunner';

/** The phone's half of the PushGateway. It receives pushes while the app is running. */
export function createPushGateway({ backend }) {
  const runCommand = createCommandRunner(backend);

  /**
   * Registers the session, and passes each of its pushes to `onPush` once. Returns a function that
   * stops the delivery. A failed request restarts the listener, which repeats the request.
   */
  function registerSession({ uid, sessionId }, onPush) {
    let isStopped = false;

    async function handleSession(session) {
      if (session && !session.isPushRegistered) {
        await runCommand('registerPush');
      } else if (session?.hasPendingPushes) {
        const { payloads } = await runCommand('claimPushes');
        if (!isStopped) {
          payloads.forEach(payload => onPush(payload));
        }
      }
    }

    const stopListening = keepListening(onError => {
      let isOpen = true;
      const restartListener = () => isOpen && onError();
      const unsubscribe = backend.subscribeToDocument(
        { uid },
        { collection: 'sessions', id: sessionId },
        session => handleSession(session).catch(restartListener),
        restartListener,
      );
      return () => {
        isOpen = false;
        unsubscribe();
      };
    });

    return () => {
      isStopped = true;
      stopListening();
    };
  }

  return { register: registerSession };
}
