import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitIntoChunks } from '@postreel/functions/domain/arrays';

// Each key is a variable of one SQL statement, and SQLite allows 999 up to Android 11.
const MAX_KEY_COUNT = 900;

const database = createAsyncStorage('postreel');

function mapKeyChunks(keys, callback) {
  return Promise.all(splitIntoChunks(keys, MAX_KEY_COUNT).map(callback));
}

/** AsyncStorage, for any number of keys. `setMany` is one transaction; `removeMany` may be several. */
export const storage = {
  getAllKeys: () => database.getAllKeys(),
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  setMany: entries => database.setMany(entries),
  removeItem: key => database.removeItem(key),

  async getMany(keys) {
    return Object.assign({}, ...(await mapKeyChunks(keys, chunk => database.getMany(chunk))));
  },

  async removeMany(keys) {
    await mapKeyChunks(keys, chunk => database.removeMany(chunk));
  },
};
