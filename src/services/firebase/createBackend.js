import { initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { withTimeout } from '../../utils/withTimeout';
import { createDatabase } from './createDatabase';

// functions/index.js exports every function under this name.
const FUNCTION_GROUP = 'api';
const DEFAULT_TIMEOUT_MS = 30000;

export function initializeFirebase({ options, functionsUrl, authPersistence }) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, functionsUrl),
  };
}

/** Everything that the app asks of Firebase. */
export function createBackend({ auth, firestore, functions }) {
  return {
    ...createDatabase(firestore),

    /** Rejects with the server's Refusal. After any other error the call may have succeeded. */
    async callFunction(name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      // The SDK sends a call without a token if refreshing it fails, and that reads as signed out.
      await withTimeout(
        auth.authStateReady().then(() => auth.currentUser?.getIdToken()),
        timeoutMs,
      );
      try {
        return (
          await httpsCallable(functions, `${FUNCTION_GROUP}-${name}`, { timeout: timeoutMs })(data)
        ).data;
      } catch (error) {
        // The SDK judges a token's expiry by the phone's clock, which may be wrong.
        if (error.code === 'functions/unauthenticated') {
          await withTimeout(auth.currentUser.getIdToken(true), timeoutMs);
        }
        throw error.details?.refusal ? Refusal.fromJSON(error.details.refusal) : error;
      }
    },

    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },

    signOut: () => signOut(auth),
    subscribeToUid: onUid => onAuthStateChanged(auth, user => onUid(user?.uid ?? null)),
  };
}
