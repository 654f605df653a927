import { createHmac } from 'node:crypto';

// The dev server listens on the loopback interface only, so this key protects nothing of value.
const SIGNING_KEY = 'postreel-development';

/** `headerEntries` is a list of `[name, value]`. `expiresAt` is in epoch milliseconds. */
export function computeSignature({ method, key, expiresAt, headerEntries }) {
  return createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, key, Number(expiresAt), headerEntries]))
    .digest('hex');
}
