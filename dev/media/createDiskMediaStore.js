import {
  createSignedUrlStore,
  DEFAULT_URL_LIFETIME_SECONDS,
} from '../../functions/src/media/createSignedUrlStore.js';
import { WEB_ORIGIN } from '../environment.js';
import { computeSignature } from './signature.js';

/** A MediaStore whose objects are files that `createMediaRouter` serves at `baseUrl`. */
export function createDiskMediaStore({
  baseUrl = `${WEB_ORIGIN}/dev/media`,
  urlLifetimeSeconds = DEFAULT_URL_LIFETIME_SECONDS,
} = {}) {
  return createSignedUrlStore(async (method, key, headers) => {
    const expiresAt = Date.now() + urlLifetimeSeconds * 1000;
    const query = new URLSearchParams({
      expiresAt,
      signedHeaders: Object.keys(headers).join(';'),
      signature: computeSignature({
        method,
        key,
        expiresAt,
        headerEntries: Object.entries(headers),
      }),
    });
    return `${baseUrl}/${key}?${query}`;
  });
}
