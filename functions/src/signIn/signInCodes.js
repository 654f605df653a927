import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS } from '../../domain/dates.js';
import { Refusal } from '../../domain/Refusal.js';
import { firestore } from '../firebase.js';
import { hashKey } from '../hashKey.js';
import { runTransaction } from '../runTransaction.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(code, salt) {
  return promisify(scrypt)(code, salt, 32);
}

export function getCodeReference(email) {
  return firestore.collection('signInCodes').doc(hashKey(email));
}

/** Replaces any earlier code of `email`. Only a salted hash is stored. */
export async function issueSignInCode(email) {
  const code = String(randomInt(1000000)).padStart(6, '0');
  const salt = randomBytes(16);
  await getCodeReference(email).set({
    salt,
    hash: await hashCode(code, salt),
    attemptCount: 0,
    purgeAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return code;
}

export async function consumeSignInCode(email, code) {
  const reference = getCodeReference(email);
  // The refusal is returned from the transaction: a thrown one would roll back the attempt count.
  const refusalMessage = await runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.purgeAt.toMillis() < Date.now()) {
      return 'This code has expired. Ask for a new one.';
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      return 'Too many wrong codes. Ask for a new one.';
    }
    if (!timingSafeEqual(stored.hash, await hashCode(code, stored.salt))) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return 'That code isn’t right. Check the latest email and try again.';
    }
    transaction.delete(reference);
    return null;
  });
  if (refusalMessage) {
    throw new Refusal('invalid_code', refusalMessage, { field: 'code' });
  }
}
