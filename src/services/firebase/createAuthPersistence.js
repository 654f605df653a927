import { getReactNativePersistence } from 'firebase/auth';

/** Only the React Native build of the SDK has this function, so only phone entries import it. */
export function createAuthPersistence(secureStorage) {
  return getReactNativePersistence(secureStorage);
}
