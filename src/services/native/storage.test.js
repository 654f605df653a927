import '../../../tests/app/nativeModules';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from './storage';

const SQLITE_VARIABLE_LIMIT = 999;
const KEYS = Array.from({ length: 2000 }, (_, index) => `key${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

// The library's mock returns one instance per name.
const database = createAsyncStorage('postreel');

function getLargestKeyCount(method) {
  return Math.max(...method.mock.calls.map(([keys]) => keys.length));
}

beforeEach(() => storage.setMany(ENTRIES));

test('reads more keys than one statement allows', async () => {
  const getMany = jest.spyOn(database, 'getMany');
  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
  expect(getLargestKeyCount(getMany)).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
});

test('removes more keys than one statement allows', async () => {
  const removeMany = jest.spyOn(database, 'removeMany');
  await storage.removeMany(KEYS);
  expect(await storage.getAllKeys()).toEqual([]);
  expect(getLargestKeyCount(removeMany)).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
});
