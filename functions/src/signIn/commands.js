import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { HOUR_MS } from '../../domain/dates.js';
import { signInCodeSchema } from '../../domain/members/schemas.js';
import { Refusal } from '../../domain/Refusal.js';
import { createOptionalTextSchema, emailSchema } from '../../domain/schemas.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { getDocumentReference } from '../documents.js';
import { createSession, ensureAccount, readIdentity } from './sessions.js';
import { CODE_LIFETIME_MINUTES, consumeSignInCode, issueSignInCode } from './signInCodes.js';

const CODES_PER_ADDRESS_PER_HOUR = 5;
// A whole studio can sign in from behind one router.
const CODES_PER_NETWORK_PER_HOUR = 500;

async function mailCode(mailer, email, code) {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Postreel code`,
      text: `Enter ${code} in Postreel to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this email.`,
    });
  } catch (error) {
    logger.error('Mailing a sign-in code failed', error);
    throw new Refusal('unreachable', 'Couldn’t send the email. Check the address and try again.');
  }
}

/** Does not look the account up, so the response is the same for known and unknown addresses. */
export const requestSignInCode = {
  access: 'public',
  schema: z.strictObject({ email: emailSchema }),
  async run({ payload: { email }, gateways, clientAddress }) {
    const rateLimit = {
      windowMs: HOUR_MS,
      message: 'Too many codes requested. Try again in an hour.',
    };
    await consumeRateLimit({
      ...rateLimit,
      key: `code-network/${clientAddress}`,
      limit: CODES_PER_NETWORK_PER_HOUR,
    });
    await consumeRateLimit({
      ...rateLimit,
      key: `code/${email}`,
      limit: CODES_PER_ADDRESS_PER_HOUR,
    });
    const code = await issueSignInCode(email);
    await mailCode(gateways.mailer, email, code);
    return null;
  },
};

export const verifySignInCode = {
  access: 'public',
  schema: z.strictObject({
    email: emailSchema,
    code: signInCodeSchema,
    deviceName: createOptionalTextSchema(100),
  }),
  async run({ payload: { email, code, deviceName } }) {
    await consumeSignInCode(email, code);
    const account = await ensureAccount(email);
    return createSession(account.id, deviceName);
  },
};

export const touchSession = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller }) {
    await getDocumentReference(caller, 'sessions', caller.sessionId).update({
      lastUsedAt: Date.now(),
      revision: FieldValue.increment(1),
    });
    return readIdentity(caller.uid);
  },
};

export const endSession = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller }) {
    await getDocumentReference(caller, 'sessions', caller.sessionId).delete();
    return null;
  },
};
