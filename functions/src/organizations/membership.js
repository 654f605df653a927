import { buildUpsert } from '../../domain/changes.js';
import { createId } from '../../domain/ids.js';
import { getDefaultAccess } from '../../domain/members/schemas.js';
import { Refusal } from '../../domain/Refusal.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { getDocumentReference } from '../documents.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { updateAccount } from '../signIn/sessions.js';

const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

export function assertCanJoin(account) {
  if (account.orgId) {
    throw new Refusal('already_a_member', 'You are already in a studio. Leave it to join another.');
  }
  if (!account.displayName) {
    throw new Refusal('name_required', 'Enter your name first.');
  }
}

/** Makes account `uid` an active member, and writes `otherChanges` with it. Allows no later read. */
export async function addMember(source, transaction, { uid, access, otherChanges = [] }) {
  const accountReference = getDocumentReference({}, 'accounts', uid);
  const account = readSnapshot(await transaction.get(accountReference));
  assertCanJoin(account);
  const photoKey = (await source.readDocument('members', uid))?.photoKey ?? null;
  const member = {
    id: uid,
    uid,
    displayName: account.displayName,
    photoKey,
    status: 'active',
    ...access,
  };
  await writeChanges(source, [buildUpsert('members', member), ...otherChanges]);
  updateAccount(transaction, uid, { orgId: source.orgId });
}

/** Returns the id of a new organization whose admin is `uid`. */
export async function insertOrganization(uid, name) {
  const orgId = createId();
  const organization = { id: orgId, name, timeZone: DEFAULT_TIME_ZONE };
  await runOrganizationTransaction(orgId, (source, transaction) =>
    addMember(source, transaction, {
      uid,
      access: getDefaultAccess('admin'),
      otherChanges: [buildUpsert('organizations', organization)],
    }),
  );
  return orgId;
}
