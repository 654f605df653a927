import { z } from 'zod';
import { firestore } from '../firebase.js';
import { claimSessionPushes } from '../push/sessionPushes.js';
import { readIdentity, updateAccount } from '../signIn/sessions.js';

export const registerPush = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller, gateways }) {
    await gateways.pushGateway.register(caller.uid, caller.sessionId);
    return {};
  },
};

export const claimPushes = {
  access: 'session',
  schema: z.strictObject({}),
  run: async ({ caller }) => ({ payloads: await claimSessionPushes(caller) }),
};

export const setMailDigest = {
  access: 'session',
  schema: z.strictObject({ isEnabled: z.boolean() }),
  async run({ payload, caller: { uid } }) {
    await firestore.runTransaction(async transaction =>
      updateAccount(transaction, uid, { isMailDigestEnabled: payload.isEnabled }),
    );
    return readIdentity(uid);
  },
};
