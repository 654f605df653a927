import { buildUploadHeaders } from '../../domain/media/uploads.js';

export const DEFAULT_URL_LIFETIME_SECONDS = 600;
const REQUEST_TIMEOUT_MS = 30000;

/**
 * The server's MediaStore on any object server that accepts signed URLs.
 * `signUrl(method, key, headers)` returns a URL that is valid only for that method and those headers.
 */
export function createSignedUrlStore(signUrl) {
  /** Returns the response's body, or null if `key` holds no object. */
  async function sendRequest(method, key, { headers = {}, body } = {}) {
    const url = await signUrl(method, key, headers);
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { method, headers, body, signal });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 && method !== 'PUT') {
      return null;
    }
    if (!response.ok) {
      throw new Error(`${method} of media key ${key} failed with status ${response.status}`);
    }
    return content;
  }

  return {
    getDownloadUrl: key => signUrl('GET', key, {}),
    getUploadUrl: (key, { size, contentType }) =>
      signUrl('PUT', key, { ...buildUploadHeaders(contentType), 'Content-Length': String(size) }),
    readObject: key => sendRequest('GET', key),

    async putObject(key, buffer, contentType) {
      await sendRequest('PUT', key, { headers: { 'Content-Type': contentType }, body: buffer });
    },

    async removeObject(key) {
      await sendRequest('DELETE', key);
    },
  };
}
