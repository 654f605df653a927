import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../../domain/dates.js';
import { formatInviteMessage } from '../../domain/members/formatInviteMessage.js';
import {
  accessSchema,
  inviteAddressesSchema,
  inviteCodeSchema,
  MAX_INVITE_COUNT_PER_DAY,
} from '../../domain/members/schemas.js';
import { createNotFoundRefusal, Refusal } from '../../domain/Refusal.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { readDocument } from '../documents.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { addMember } from '../organizations/membership.js';
import { readIdentity } from '../signIn/sessions.js';
import { assertProjectsExist } from './assertProjectsExist.js';
import { getInviteReference, insertInvite, isInviteOpen, listOpenInvites } from './invites.js';

const GUESSES_PER_USER_PER_HOUR = 10;
const GUESSES_PER_NETWORK_PER_HOUR = 500;

/** Returns whether the mail was accepted. An invite whose mail failed can still be shared. */
async function mailInvite(mailer, { code, email }, { organizationName, senderName }) {
  try {
    const subject = `${senderName} invited you to ${organizationName} on Postreel`;
    await mailer.sendMail({
      to: email,
      subject,
      text: formatInviteMessage({ code, organizationName }),
    });
    return true;
  } catch (error) {
    logger.error('Mailing an invite failed', error);
    return false;
  }
}

/** Creates one invite per address and mails it, or a single one to share if `emails` is empty. */
export const createInvites = {
  access: 'admin',
  schema: z.strictObject({ access: accessSchema, emails: inviteAddressesSchema }),
  async run({ payload: { access, emails }, caller: { orgId, uid, member }, gateways }) {
    await assertProjectsExist(orgId, access.projectIds);
    const addresses = emails.length > 0 ? [...new Set(emails)] : [null];
    const message = `You can make ${MAX_INVITE_COUNT_PER_DAY} invites a day. Try the rest tomorrow.`;
    // Counted per user, since one user can create several organizations.
    await consumeRateLimit({
      key: `invites/${uid}`,
      limit: MAX_INVITE_COUNT_PER_DAY,
      windowMs: DAY_MS,
      cost: addresses.length,
      message,
    });
    const organization = await readDocument({}, 'organizations', orgId);
    const names = { organizationName: organization.name, senderName: member.displayName };
    return Promise.all(
      addresses.map(async email => {
        const invite = await insertInvite({ orgId, access, email, createdBy: uid });
        return {
          ...invite,
          isMailed: email !== null && (await mailInvite(gateways.mailer, invite, names)),
        };
      }),
    );
  },
};

export const listInvites = {
  access: 'admin',
  schema: z.strictObject({}),
  run: ({ caller }) => listOpenInvites(caller.orgId),
};

export const revokeInvite = {
  access: 'admin',
  schema: z.strictObject({ code: inviteCodeSchema }),
  run: ({ payload: { code }, caller: { orgId } }) =>
    runOrganizationTransaction(orgId, async (source, transaction) => {
      const invite = readSnapshot(await transaction.get(getInviteReference(code)));
      if (invite?.orgId !== orgId) {
        throw createNotFoundRefusal();
      }
      if (invite.usedBy) {
        throw new Refusal(
          'invite_used',
          'This invite was already used. Remove the member instead.',
        );
      }
      transaction.delete(getInviteReference(code));
      return null;
    }),
};

function assertInviteOpen(invite) {
  if (!isInviteOpen(invite)) {
    throw new Refusal(
      'invalid_invite',
      'This code is wrong, used or expired. Ask your admin for a new one.',
      { field: 'code' },
    );
  }
}

export const redeemInvite = {
  access: 'session',
  schema: z.strictObject({ code: inviteCodeSchema }),
  async run({ payload: { code }, caller: { uid }, clientAddress }) {
    const rateLimit = { windowMs: HOUR_MS, message: 'Too many attempts. Try again in an hour.' };
    await consumeRateLimit({
      ...rateLimit,
      key: `invite-guess/${uid}`,
      limit: GUESSES_PER_USER_PER_HOUR,
    });
    await consumeRateLimit({
      ...rateLimit,
      key: `invite-guess-network/${clientAddress}`,
      limit: GUESSES_PER_NETWORK_PER_HOUR,
    });
    const reference = getInviteReference(code);
    const invite = readSnapshot(await reference.get());
    assertInviteOpen(invite);
    await runOrganizationTransaction(invite.orgId, async (source, transaction) => {
      assertInviteOpen(readSnapshot(await transaction.get(reference)));
      await addMember(source, transaction, { uid, access: invite.access });
      transaction.update(reference, { usedBy: uid, email: null });
    });
    return readIdentity(uid);
  },
};
