import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// The system may empty the cache directory at any time, which would lose unsent photos.
const MEDIA_DIRECTORY = `${fs.dirs.DocumentDir}/media`;
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png' };
const DOWNLOAD_TIMEOUT_MS = 120000;

/** The iOS image loader needs an extension, although it decodes by content. */
function getPath(key, contentType) {
  return `${MEDIA_DIRECTORY}/${key.replaceAll('/', '~')}.${EXTENSIONS[contentType]}`;
}

function parseKey(fileName) {
  return fileName.split('.')[0].replaceAll('~', '/');
}

function convertUriToPath(uri) {
  return decodeURI(uri.replace(/^file:\/\//, ''));
}

async function moveIntoMediaDirectory(sourcePath, destinationPath) {
  // `mkdir` rejects if the directory exists. Any other cause makes the move fail too.
  await fs.mkdir(MEDIA_DIRECTORY).catch(() => {});
  await fs.mv(sourcePath, destinationPath);
}

async function getFile(key) {
  for (const contentType of Object.keys(EXTENSIONS)) {
    const path = getPath(key, contentType);
    if (await fs.exists(path)) {
      const { size } = await fs.stat(path);
      return { uri: encodeURI(`file://${path}`), size: Number(size), contentType };
    }
  }
  return null;
}

/** Photos on the phone, by media key. A file is `{ uri, size, contentType }`. */
export const files = {
  getFile,

  /** Takes over a photo from the picker, whose own directory is temporary. */
  storeFile: (key, { uri, contentType }) =>
    moveIntoMediaDirectory(convertUriToPath(uri), getPath(key, contentType)),

  async removeFile(key) {
    const file = await getFile(key);
    if (file) {
      await fs.unlink(convertUriToPath(file.uri));
    }
  },

  async listFiles() {
    const entries = (await fs.exists(MEDIA_DIRECTORY)) ? await fs.lstat(MEDIA_DIRECTORY) : [];
    return entries.map(({ filename, size, lastModified }) => ({
      key: parseKey(filename),
      size: Number(size),
      storedAt: Number(lastModified),
    }));
  },

  /** The download goes to a temporary file, so that a partial one is never taken for the photo. */
  async downloadFile(key, url) {
    const path = `${fs.dirs.CacheDir}/${key.replaceAll('/', '~')}.download`;
    const options = { path, timeout: DOWNLOAD_TIMEOUT_MS };
    const { status } = (await ReactNativeBlobUtil.config(options).fetch('GET', url)).info();
    if (status !== 200) {
      await fs.unlink(path);
      throw new Error(`Download of media key ${key} failed with status ${status}`);
    }
    await moveIntoMediaDirectory(path, getPath(key, 'image/jpeg'));
  },

  /** Resolves with the response's HTTP status. */
  async uploadFile(file, { url, headers, onProgress, signal }) {
    const body = ReactNativeBlobUtil.wrap(convertUriToPath(file.uri));
    const task = ReactNativeBlobUtil.fetch('PUT', url, headers, body);
    const cancelTask = () => task.cancel();
    task.uploadProgress(sentByteCount => onProgress(sentByteCount / file.size));
    signal?.addEventListener('abort', cancelTask);
    try {
      return (await task).info().status;
    } finally {
      signal?.removeEventListener('abort', cancelTask);
    }
  },
};
