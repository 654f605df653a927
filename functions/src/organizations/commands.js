import { z } from 'zod';
import { buildUpdate } from '../../domain/changes.js';
import { DAY_MS } from '../../domain/dates.js';
import { displayNameSchema, organizationNameSchema } from '../../domain/members/schemas.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { readIdentity, updateAccount } from '../signIn/sessions.js';
import { assertCanJoin, insertOrganization } from './membership.js';

const MAX_DAILY_ORGANIZATION_COUNT = 3;

export const setDisplayName = {
  access: 'session',
  schema: z.strictObject({ displayName: displayNameSchema }),
  async run({ payload, caller: { uid, orgId } }) {
    await runOrganizationTransaction(orgId, async (source, transaction) => {
      if (orgId) {
        await writeChanges(source, [buildUpdate('members', { id: uid }, payload)]);
      }
      updateAccount(transaction, uid, payload);
    });
    return readIdentity(uid);
  },
};

export const createOrganization = {
  access: 'session',
  schema: z.strictObject({ name: organizationNameSchema }),
  async run({ payload, caller }) {
    // A refused attempt must not count towards the limit.
    assertCanJoin(caller.account);
    await consumeRateLimit({
      key: `organizations/${caller.uid}`,
      limit: MAX_DAILY_ORGANIZATION_COUNT,
      windowMs: DAY_MS,
      message: 'You’ve created several studios today. Try again tomorrow.',
    });
    await insertOrganization(caller.uid, payload.name);
    return readIdentity(caller.uid);
  },
};
