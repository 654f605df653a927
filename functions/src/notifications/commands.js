import { z } from 'zod';
import { canOpenNotification } from '../../domain/notifications/describeNotification.js';
import { readDocument } from '../documents.js';
import { claimSessionPushes } from '../push/sessionPushes.js';
import { runTransaction } from '../runTransaction.js';
import { readIdentity, updateAccount } from '../signIn/sessions.js';

export const registerPush = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller, gateways }) {
    await gateways.pushGateway.register(caller.uid, caller.sessionId);
    return {};
  },
};

/** Access is checked again, because it may have been reduced while a push was waiting. */
export const claimPushes = {
  access: 'session',
  schema: z.strictObject({}),
  async run({ caller }) {
    const payloads = await claimSessionPushes(caller);
    const member = caller.orgId && (await readDocument(caller, 'members', caller.uid));
    return { payloads: payloads.filter(payload => member && canOpenNotification(member, payload)) };
  },
};

export const setMailDigest = {
  access: 'session',
  schema: z.strictObject({ isEnabled: z.boolean() }),
  async run({ payload, caller: { uid } }) {
    await runTransaction(async transaction =>
      updateAccount(transaction, uid, { isMailDigestEnabled: payload.isEnabled }),
    );
    return readIdentity(uid);
  },
};
