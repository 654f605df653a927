import '../useEmulators.js';
import { buildUpsert } from '../../functions/domain/changes.js';
import { createId } from '../../functions/domain/ids.js';
import { getDefaultAccess } from '../../functions/domain/members/schemas.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import {
  getDocumentReference,
  queryDocuments,
  readDocument,
} from '../../functions/src/documents.js';
import { applyMutation } from '../../functions/src/mutations/applyMutation.js';
import { writeChanges } from '../../functions/src/mutations/writeChanges.js';
import { addMember, insertOrganization } from '../../functions/src/organizations/membership.js';
import { ensureAccount } from '../../functions/src/signIn/sessions.js';
import { runStudioTransaction } from './runStudioTransaction.js';

const INDIA_UTC_OFFSET_MINUTES = 330;

export function buildMutationRequest(name, payload, overrides = {}) {
  const time = { occurredAt: Date.now(), utcOffsetMinutes: INDIA_UTC_OFFSET_MINUTES };
  return { mutationId: createId(), name, payload, ...time, ...overrides };
}

/** An account that belongs to no studio. Returns `{ uid, email, displayName }`. */
export async function createAccount({
  displayName = 'Asha Menon',
  email = `${createId().toLowerCase()}@studio.example`,
} = {}) {
  const { id: uid } = await ensureAccount(email);
  await getDocumentReference({}, 'accounts', uid).update({ displayName });
  return { uid, email, displayName };
}

function createUser(orgId, account) {
  /** Runs the server's code for one mutation. Returns the written documents, or throws the Refusal. */
  async function applyUserMutation(name, payload, overrides) {
    const request = buildMutationRequest(name, payload, overrides);
    const result = await runStudioTransaction(orgId, source =>
      applyMutation(source, account.uid, request),
    );
    if (result.status === 'refused') {
      throw Refusal.fromJSON(result.refusal);
    }
    return result.records;
  }
  return { ...account, orgId, applyMutation: applyUserMutation };
}

/** A new studio in the emulator with its `admin`, for the demo data, tests and benchmarks. */
export async function createStudio({ name = 'Lantern Post', admin: adminDetails } = {}) {
  const adminAccount = await createAccount({ displayName: 'Meera Iyer', ...adminDetails });
  const orgId = await insertOrganization(adminAccount.uid, name);

  /** Takes `displayName`, `email`, and any of `role`, `sections`, `projectIds` and `reportActions`. */
  async function addStudioMember({ displayName, email, role = 'member', ...accessOverrides } = {}) {
    const account = await createAccount({ displayName, email });
    const access = { ...getDefaultAccess(role), ...accessOverrides };
    await runStudioTransaction(orgId, (source, transaction) =>
      addMember(source, transaction, { uid: account.uid, access }),
    );
    return createUser(orgId, account);
  }

  /** Creates or updates a document without any check. `fields` may set `id`, `projectId` and `createdAt`. */
  async function writeDocument(collection, fields) {
    const change = buildUpsert(collection, { id: createId(), ...fields });
    const [{ document }] = await runStudioTransaction(orgId, source =>
      writeChanges(source, [change]),
    );
    if (fields.createdAt) {
      await getDocumentReference(document, collection, document.id).update({
        createdAt: new Date(fields.createdAt),
      });
    }
    return { ...document, createdAt: fields.createdAt ?? document.createdAt };
  }

  async function listDocuments(collection, filters) {
    return (await queryDocuments({ orgId }, collection, filters)).filter(
      document => !document.deletedAt,
    );
  }

  return {
    orgId,
    admin: createUser(orgId, adminAccount),
    addMember: addStudioMember,
    writeDocument,
    readDocument: (collection, id, projectId) => readDocument({ orgId, projectId }, collection, id),
    listDocuments,
  };
}
