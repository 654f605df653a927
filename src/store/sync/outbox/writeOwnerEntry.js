import { applyChange, isLiveDocument } from '@postreel/functions/domain/changes';
import { OWNER_WRITTEN_COLLECTIONS } from '@postreel/functions/domain/collections';
import { createForbiddenRefusal, createNotFoundRefusal } from '@postreel/functions/domain/Refusal';
import { getServerNow } from '../../clock/clockSlice';
import { selectServerGroup } from '../selectors';

export function isOwnerEntry({ changes }) {
  return changes.length === 1 && OWNER_WRITTEN_COLLECTIONS.includes(changes[0].collection);
}

function isPermissionDenied(error) {
  return error.code === 'permission-denied';
}

function needsLiveDocument(change) {
  return change.type === 'update' || change.type === 'delete';
}

/** True if `current`, the server's document, shows that an earlier attempt succeeded. */
function isAlreadyApplied(current, { mutationId, changes: [change] }) {
  return (
    current?.mutationId === mutationId ||
    (change.type === 'create' && current !== null) ||
    (change.type === 'delete' && !isLiveDocument(current))
  );
}

async function writeChange({ store, backend, scope }, { mutationId, changes: [change] }, current) {
  const now = getServerNow(store.getState());
  const document = { ...applyChange(current, change, { orgId: scope.orgId, now }), mutationId };
  await backend.writeOwnerDocument(scope, change.collection, document, current);
  return { ...document, isEstimate: true };
}

async function writeAfterReading(context, entry) {
  const [change] = entry.changes;
  const current = await context.backend.readDocument(context.scope, change);
  if (isAlreadyApplied(current, entry)) {
    return current;
  }
  if (needsLiveDocument(change) && !isLiveDocument(current)) {
    throw createNotFoundRefusal();
  }
  return writeChange(context, entry, current);
}

/**
 * Writes an owner's document straight to Firestore, and returns it, or null if there is none.
 * The first attempt takes one round trip, on the cached revision. The rules deny it if that
 * revision is stale or the write is a repeat, so a denial is a refusal only after reading.
 */
export async function writeOwnerEntry(context, entry) {
  const [change] = entry.changes;
  await context.cache.loadQuery(change.collection, [['projectId', '==', change.projectId]]);
  const cached =
    selectServerGroup(context.store.getState(), change.collection, change.projectId)[change.id] ??
    null;
  const canWriteAtOnce =
    !isAlreadyApplied(cached, entry) && (isLiveDocument(cached) || !needsLiveDocument(change));
  if (canWriteAtOnce) {
    try {
      return await writeChange(context, entry, cached);
    } catch (error) {
      if (!isPermissionDenied(error)) {
        throw error;
      }
    }
  }
  try {
    return await writeAfterReading(context, entry);
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    // A revoked session is denied too, and its entries must stay queued: this call throws then.
    await context.callFunction('runCommand', { name: 'touchSession', payload: {} });
    throw createForbiddenRefusal(
      'This couldn’t be saved. The project may be archived, or your access may have changed.',
    );
  }
}
