import { Refusal } from '@postreel/functions/domain/Refusal';

export function createOfflineRefusal() {
  return new Refusal('offline', 'You’re offline. This needs a connection.');
}

export function createUnreachableRefusal() {
  return new Refusal(
    'unreachable',
    'Couldn’t reach Postreel. Check your connection and try again.',
  );
}

export function createStorageRefusal() {
  return new Refusal(
    'storage_full',
    'Couldn’t save on this phone. Free up some space and try again.',
  );
}

/** The text to show a user for any thrown value. */
export function getErrorMessage(error) {
  return error instanceof Refusal ? error.message : 'Something went wrong. Please try again.';
}
