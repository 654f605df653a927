import { initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { createDatabase } from './createDatabase';

// functions/index.js exports every function under this name.
const FUNCTION_GROUP = 'api';
const DEFAULT_TIMEOUT_MS = 30000;

export function initializeFirebase({ options, region, authPersistence }) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, region),
  };
}

/** Everything that the app asks of Firebase. */
export function createBackend({ auth, firestore, functions }) {
  return {
    ...createDatabase(firestore),

    /** Rejects with the server's Refusal. After any other error the call may have succeeded. */
    async callFunction(name, data, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      // The SDK sends a call without a token if refreshing it fails, and that reads as signed out.
      await auth.authStateReady();
      await auth.currentUser?.getIdToken();
      try {
        return (
          await httpsCallable(functions, `${FUNCTION_GROUP}-${name}`, { timeout: timeoutMs })(data)
        ).data;
      } catch (error) {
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
