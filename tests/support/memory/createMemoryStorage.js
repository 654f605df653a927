export const STORAGE_FULL_MESSAGE = 'database or disk is full';

/** The AsyncStorage interface on a Map. While `isFull` is set, every write fails. */
export function createMemoryStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    async setMany(entries) {
      if (storage.isFull) {
        throw new Error(STORAGE_FULL_MESSAGE);
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    removeItem: key => storage.removeMany([key]),
  };
  return storage;
}
