const PATH_PREFIX = '/media/';

const objectUrlsByKey = new Map();

function openCache() {
  return caches.open('postreel-media');
}

async function storeBlob(key, blob) {
  const headers = { 'Content-Type': blob.type, 'Stored-At': Date.now() };
  await (await openCache()).put(PATH_PREFIX + key, new Response(blob, { headers }));
}

async function getFile(key) {
  const response = await (await openCache()).match(PATH_PREFIX + key);
  if (!response) {
    return null;
  }
  const blob = await response.blob();
  if (!objectUrlsByKey.has(key)) {
    objectUrlsByKey.set(key, URL.createObjectURL(blob));
  }
  const storedAt = Number(response.headers.get('Stored-At'));
  return { uri: objectUrlsByKey.get(key), size: blob.size, contentType: blob.type, blob, storedAt };
}

/** Signed URLs name 127.0.0.1, which is another origin if the preview was opened as localhost. */
function removeOrigin(url) {
  const { pathname, search } = new URL(url);
  return pathname + search;
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const files = {
  getFile,
  storeFile: (key, photo) => storeBlob(key, photo.blob),

  async removeFile(key) {
    objectUrlsByKey.delete(key);
    await (await openCache()).delete(PATH_PREFIX + key);
  },

  async listFiles() {
    const requests = await (await openCache()).keys();
    const keys = requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    return Promise.all(keys.map(async key => ({ key, ...(await getFile(key)) })));
  },

  async downloadFile(key, url) {
    const response = await fetch(removeOrigin(url), { cache: 'no-store' });
    if (!response.ok) {
      throw new Error(`Download of media key ${key} failed with status ${response.status}`);
    }
    await storeBlob(key, await response.blob());
  },

  uploadFile: (file, { url, headers, onProgress, signal }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', removeOrigin(url));
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = event => onProgress(event.loaded / event.total);
      request.onload = () => resolve(request.status);
      request.onerror = () => reject(new Error('The upload failed without a response'));
      request.onabort = () => reject(new Error('The upload was aborted'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(file.blob);
    }),
};
