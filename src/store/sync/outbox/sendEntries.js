import { createId } from '@postreel/functions/domain/ids';
import { MAX_BATCH_SIZE } from '@postreel/functions/domain/mutationBatch';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { getEntryRequest } from './createOutbox';
import { isOwnerEntry, writeOwnerEntry } from './writeOwnerEntry';

const MAX_FAILURE_COUNT = 5;
const FAILURE_REFUSAL = new Refusal(
  'server_error',
  'Postreel couldn’t save this because of a problem on our side.',
);

/** An entry leaves the outbox only once its result is in the cache. */
export async function completeEntries({ cache, outbox }, entries, records) {
  await cache.storeRecords(records);
  await cache.flush();
  await outbox.deleteEntries(entries.map(entry => entry.id));
}

/** False for a network fault, and for a revoked session, whose entries wait for the user's return. */
export function isEntryRefusal(error) {
  return error instanceof Refusal && !['signed_out', 'offline', 'unreachable'].includes(error.code);
}

async function sendOwnerEntry(context, entry) {
  let document;
  try {
    document = await writeOwnerEntry(context, entry);
  } catch (error) {
    if (!isEntryRefusal(error)) {
      throw error;
    }
    await context.outbox.refuseEntry(entry.id, error.toJSON());
    return;
  }
  const records = document ? [{ collection: entry.changes[0].collection, document }] : [];
  await completeEntries(context, [entry], records);
}

async function recordFailure({ outbox }, entry) {
  const failureCount = entry.failureCount + 1;
  if (failureCount >= MAX_FAILURE_COUNT) {
    // The entry keeps its `mutationId`, because a failed transaction may have committed.
    await outbox.refuseEntry(entry.id, FAILURE_REFUSAL.toJSON());
    return;
  }
  await outbox.updateEntry(entry.id, { failureCount });
  throw new Error(`The server failed mutation ${entry.name}, failureCount ${failureCount}`);
}

async function sendSharedEntries(context, entries) {
  const { callFunction, outbox, scope } = context;
  const results = await callFunction('applyMutations', {
    orgId: scope.orgId,
    requests: entries.map(getEntryRequest),
  });
  const outcomes = results.map((result, index) => ({ ...result, entry: entries[index] }));
  const applied = outcomes.filter(outcome => outcome.status === 'applied');
  await completeEntries(
    context,
    applied.map(outcome => outcome.entry),
    applied.flatMap(outcome => outcome.records),
  );
  for (const { status, entry, refusal } of outcomes) {
    if (status === 'refused') {
      // The server replays a recorded refusal, so a retry needs a new `mutationId`.
      await outbox.refuseEntry(entry.id, refusal, { mutationId: createId() });
    } else if (status === 'failed') {
      await recordFailure(context, entry);
    }
  }
}

/** Sends the first of `entries`, with as many as can share its request. Throws if a retry is due. */
export function sendLeadingEntries(context, entries) {
  if (isOwnerEntry(entries[0])) {
    return sendOwnerEntry(context, entries[0]);
  }
  const batch = entries.slice(0, MAX_BATCH_SIZE);
  const ownerIndex = batch.findIndex(isOwnerEntry);
  return sendSharedEntries(context, ownerIndex === -1 ? batch : batch.slice(0, ownerIndex));
}
