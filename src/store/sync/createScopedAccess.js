/**
 * Wraps the store and the storage for one sync engine. After `close`, its late responses can neither
 * dispatch nor write, so nothing of one user reaches the next, or returns after a sign-out.
 */
export function createScopedAccess(store, storage) {
  let finalState = null;

  function guardWrite(write) {
    return async parameter => {
      if (finalState) {
        throw new Error('storage was written after the sync engine closed');
      }
      await write(parameter);
    };
  }

  return {
    store: {
      getState: () => finalState ?? store.getState(),
      dispatch: action => (finalState ? undefined : store.dispatch(action)),
    },
    storage: {
      getItem: key => storage.getItem(key),
      getMany: keys => storage.getMany(keys),
      getAllKeys: () => storage.getAllKeys(),
      setMany: guardWrite(values => storage.setMany(values)),
      removeMany: guardWrite(keys => storage.removeMany(keys)),
    },
    close() {
      finalState = store.getState();
    },
  };
}
