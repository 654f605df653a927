import { createId } from '@postreel/functions/domain/ids';
import { Refusal } from '@postreel/functions/domain/Refusal';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { getServerNow, getUtcOffsetMinutes } from '../../clock/clockSlice';
import { createStorageRefusal } from '../../errors';
import { getAreaPrefix } from '../../storageKeys';
import { readValues } from '../../storedValues';
import {
  entriesRemoved,
  entriesStored,
  isSilentEntry,
  selectEntries,
  selectPendingEntries,
} from '../outboxSlice';
import { chooseLane, listSupersededEntries } from './lanes';
import { hasTimeout, isTimedOut } from './messageTimeout';
import { isRepeatedCreate, previewMutation } from './previewMutation';
import { isOwnerEntry } from './writeOwnerEntry';

const ATTEMPT_RENEWAL_INTERVAL_MS = 1000;
const DEPENDENCY_REFUSAL = new Refusal(
  'dependency_refused',
  'This depends on an earlier change that wasn’t saved.',
);

export function getEntryRequest({ mutationId, name, payload, occurredAt, utcOffsetMinutes }) {
  return { mutationId, name, payload, occurredAt, utcOffsetMinutes };
}

/** The edits that the server has not accepted yet. Each is in storage before it is in the store. */
export function createOutbox(context) {
  const { store, storage, scope } = context;
  const prefix = getAreaPrefix(scope, 'outbox');
  const queueTask = createTaskQueue();

  function getEntries() {
    return selectEntries(store.getState());
  }

  function getNextSequence() {
    return (getEntries().at(-1)?.sequence ?? 0) + 1;
  }

  function getPendingEntries() {
    return selectPendingEntries(store.getState());
  }

  /** `entry` as it joins the end of the queue, for the first time or on a retry. */
  function buildPendingEntry(entry) {
    return {
      ...entry,
      sequence: getNextSequence(),
      lane: chooseLane(entry, getPendingEntries()),
      status: 'pending',
      attemptedAt: Date.now(),
      uploadPercent: null,
      failureCount: 0,
      refusal: null,
    };
  }

  async function writeEntries(entries) {
    try {
      await storage.setMany(
        Object.fromEntries(entries.map(entry => [prefix + entry.id, JSON.stringify(entry)])),
      );
    } catch (error) {
      context.logError('Writing the outbox failed', error);
      throw createStorageRefusal();
    }
    store.dispatch(entriesStored(entries));
  }

  async function deleteEntries(entryIds) {
    await storage.removeMany(entryIds.map(entryId => prefix + entryId));
    store.dispatch(entriesRemoved(entryIds));
  }

  /** The entry and, in order, every entry that depends on it directly or indirectly. */
  function listWithDependents(entryId) {
    const entryIds = new Set([entryId]);
    getEntries().forEach(entry => {
      if (entry.dependencyIds.some(dependencyId => entryIds.has(dependencyId))) {
        entryIds.add(entry.id);
      }
    });
    return getEntries().filter(entry => entryIds.has(entry.id));
  }

  async function loadEntries() {
    store.dispatch(entriesStored((await readValues(storage, prefix)).map(([, entry]) => entry)));
    failTimedOutEntries();
  }

  /** `failed` follows from the stored `attemptedAt`, so it needs no write. Returns the pending entries. */
  function failTimedOutEntries() {
    const entries = getPendingEntries().filter(isTimedOut);
    if (entries.length > 0) {
      store.dispatch(entriesStored(entries.map(entry => ({ ...entry, status: 'failed' }))));
    }
    return getPendingEntries();
  }

  /** Restarts the timeout of every pending message. */
  async function renewAttempts() {
    const attemptedAt = Date.now();
    const entries = getPendingEntries().filter(
      entry => hasTimeout(entry) && attemptedAt - entry.attemptedAt >= ATTEMPT_RENEWAL_INTERVAL_MS,
    );
    if (entries.length > 0) {
      await writeEntries(entries.map(entry => ({ ...entry, attemptedAt })));
    }
  }

  async function addEntry(name, payload) {
    const occurredAt = getServerNow(store.getState());
    const request = {
      mutationId: createId(),
      name,
      // The preview must see what the server will, so properties that are undefined are dropped.
      payload: JSON.parse(JSON.stringify(payload)),
      occurredAt,
      utcOffsetMinutes: getUtcOffsetMinutes(occurredAt),
    };
    const preview = await previewMutation(context, request);
    const isRedundant = isSilentEntry(request) && preview.changes.length === 0;
    if (!isRedundant && !isRepeatedCreate(store.getState(), preview.changes)) {
      const entry = buildPendingEntry({ id: request.mutationId, ...request, ...preview });
      await writeEntries([entry]);
      const supersededIds = listSupersededEntries(entry, getEntries()).map(({ id }) => id);
      if (supersededIds.length > 0) {
        await deleteEntries(supersededIds);
      }
    }
    return preview;
  }

  /** Lists the entry as not saved, with its pending dependents. `fields` are stored with it. */
  async function refuseEntry(entryId, refusal, fields) {
    const entries = listWithDependents(entryId)
      .filter(entry => entry.id === entryId || entry.status === 'pending')
      .map(entry =>
        entry.id === entryId
          ? { ...entry, ...fields, status: 'refused', refusal }
          : { ...entry, status: 'refused', refusal: DEPENDENCY_REFUSAL.toJSON() },
      );
    await writeEntries(entries.filter(entry => !isSilentEntry(entry)));
    await deleteEntries(entries.filter(isSilentEntry).map(entry => entry.id));
  }

  /** Queues a refused or failed entry and its dependents again. One that the cache refuses is listed. */
  async function retryEntry(entryId) {
    for (const entry of listWithDependents(entryId).filter(({ status }) => status !== 'pending')) {
      try {
        const preview = await previewMutation(context, getEntryRequest(entry));
        // After a cache miss the server decides, but only the phone can write an owner's document.
        const keepsChanges = preview.changes.length === 0 && isOwnerEntry(entry);
        await writeEntries([buildPendingEntry(keepsChanges ? entry : { ...entry, ...preview })]);
      } catch (error) {
        if (!(error instanceof Refusal) || (entry.id === entryId && entry.status === 'refused')) {
          throw error;
        }
        await writeEntries([
          { ...entry, sequence: getNextSequence(), status: 'refused', refusal: error.toJSON() },
        ]);
      }
    }
  }

  async function updateEntry(entryId, fields) {
    await writeEntries(
      getEntries()
        .filter(entry => entry.id === entryId)
        .map(entry => ({ ...entry, ...fields })),
    );
  }

  function serializeCalls(operation) {
    return (...parameters) => queueTask(() => operation(...parameters));
  }

  return {
    loadEntries: serializeCalls(loadEntries),
    addEntry: serializeCalls(addEntry),
    updateEntry: serializeCalls(updateEntry),
    refuseEntry: serializeCalls(refuseEntry),
    retryEntry: serializeCalls(retryEntry),
    failTimedOutEntries: serializeCalls(failTimedOutEntries),
    renewAttempts: serializeCalls(renewAttempts),
    deleteEntries: serializeCalls(deleteEntries),
    waitUntilIdle: serializeCalls(() => {}),
  };
}
