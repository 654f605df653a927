import { createStorageRefusal } from '../errors';
import { getAreaPrefix } from '../storageKeys';
import { localValueChanged } from './syncSlice';

/**
 * Checks an edit against the cache and stores it in the outbox. Resolves with `{ changes }` once it
 * is stored and shown, without waiting for the network. Rejects with a Refusal.
 */
export function submitMutation(name, payload) {
  return (dispatch, getState, { getEngine }) => getEngine().outbox.addEntry(name, payload);
}

export function retryEntry(entryId) {
  return (dispatch, getState, { getEngine }) => getEngine().outbox.retryEntry(entryId);
}

export function discardEntry(entryId) {
  return (dispatch, getState, { getEngine }) => getEngine().outbox.deleteEntries([entryId]);
}

/** Stores what a command returned, a list of `{ collection, document }`, ahead of the listeners. */
export function storeRecords(records) {
  return (dispatch, getState, { getEngine }) => getEngine().cache.storeRecords(records);
}

/** Stores a small value of this user that stays on this phone, such as a draft. Null removes it. */
export function storeLocalValue(key, value) {
  return async (dispatch, getState, { getEngine }) => {
    const { storage, scope } = getEngine();
    const storageKey = getAreaPrefix(scope, 'local') + key;
    dispatch(localValueChanged({ key, value }));
    try {
      await (value === null
        ? storage.removeMany([storageKey])
        : storage.setMany({ [storageKey]: JSON.stringify(value) }));
    } catch {
      throw createStorageRefusal();
    }
  };
}

export function getSyncEngine() {
  return (dispatch, getState, { getEngine }) => getEngine();
}
