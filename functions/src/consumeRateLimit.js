import { Refusal } from '../domain/Refusal.js';
import { firestore } from './firebase.js';
import { hashKey } from './hashKey.js';
import { runTransaction } from './runTransaction.js';

/** Counts `cost` against `key`, and refuses with `message` past `limit` in a window of `windowMs`. */
export function consumeRateLimit({ key, limit, windowMs, message, cost = 1 }) {
  const reference = firestore.collection('rateLimits').doc(hashKey(key));
  return runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    const isWindowOpen = stored && stored.purgeAt.toMillis() > Date.now();
    const window = isWindowOpen ? stored : { count: 0, purgeAt: new Date(Date.now() + windowMs) };
    if (window.count + cost > limit) {
      throw new Refusal('rate_limited', message);
    }
    transaction.set(reference, { ...window, count: window.count + cost });
  });
}
