// The preview's AsyncStorage is the only object store of the IndexedDB database `postreel`.

/** Returns the keys that contain `keyPart`, after replacing their values with `text` if it is given. */
function accessValues(page, { keyPart, text }) {
  return page.evaluate(
    async options => {
      const waitForResult = request =>
        new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
      const database = await waitForResult(window.indexedDB.open('postreel'));
      const [storeName] = database.objectStoreNames;
      const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
      const allKeys = await waitForResult(store.getAllKeys());
      const keys = allKeys.filter(key => key.includes(options.keyPart));
      if (options.text) {
        await Promise.all(keys.map(key => waitForResult(store.put(options.text, key))));
      }
      database.close();
      return keys;
    },
    { keyPart, text },
  );
}

export function listStorageKeys(page, keyPart) {
  return accessValues(page, { keyPart });
}

/** Ends the app first, so that it cannot write the values again. */
export async function corruptStoredValues(page, keyPart) {
  await page.evaluate(() => window.endPreviewListeners());
  await page.goto('/dev/page/page.css');
  await accessValues(page, { keyPart, text: '[{"id":"trunc' });
}

/** Makes every write fail until the next launch. */
export function fillStorage(page) {
  return page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new window.DOMException('The quota is exceeded', 'QuotaExceededError');
    };
  });
}
