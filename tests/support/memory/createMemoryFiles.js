/** The storage half of the `files` service. A stored photo may set its own `storedAt`. */
export function createMemoryFiles() {
  const filesByKey = new Map();
  return {
    getFile: async key => filesByKey.get(key) ?? null,
    listFiles: async () => [...filesByKey].map(([key, file]) => ({ key, ...file })),

    async storeFile(key, photo) {
      filesByKey.set(key, { storedAt: Date.now(), ...photo });
    },

    async removeFile(key) {
      filesByKey.delete(key);
    },
  };
}
