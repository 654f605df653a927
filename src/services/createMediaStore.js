import { buildUploadHeaders } from '@postreel/functions/domain/media/uploads';
import { createCommandRunner } from './createCommandRunner';

const STATUS_OK = 200;
const STATUS_ALREADY_STORED = 412;

/** The app's MediaStore. The server checks access to each key and answers with a signed URL. */
export function createMediaStore({ backend, files }) {
  const downloadsByKey = new Map();
  const runCommand = createCommandRunner(backend);

  async function getUrl(key) {
    return (await runCommand('getMediaDownloadUrl', { key })).url;
  }

  /** `file` is from `files.getFile`. A repeated call succeeds and keeps the first content. */
  async function putMedia(key, file, { onProgress = () => {}, signal } = {}) {
    const { size, contentType } = file;
    const { url } = await runCommand('getMediaUploadUrl', { key, size, contentType });
    if (signal?.aborted) {
      throw new Error(`Upload of media key ${key} was aborted`);
    }
    const headers = buildUploadHeaders(contentType);
    const status = await files.uploadFile(file, { url, headers, onProgress, signal });
    if (status !== STATUS_OK && status !== STATUS_ALREADY_STORED) {
      throw new Error(`Upload of media key ${key} failed with status ${status}`);
    }
    onProgress(1);
  }

  async function removeMedia(key) {
    await runCommand('removeMedia', { key });
    await files.removeFile(key);
  }

  async function downloadFile(key) {
    await files.downloadFile(key, await getUrl(key));
    return files.getFile(key);
  }

  /** Stores the object on the phone and returns its file. Concurrent calls share one request. */
  function downloadMedia(key) {
    if (!downloadsByKey.has(key)) {
      downloadsByKey.set(
        key,
        downloadFile(key).finally(() => downloadsByKey.delete(key)),
      );
    }
    return downloadsByKey.get(key);
  }

  return { put: putMedia, getUrl, remove: removeMedia, downloadMedia };
}
