import { buildUpsert } from '../../../functions/domain/changes.js';
import { matchesFilters } from '../../../functions/domain/filters.js';
import { createId } from '../../../functions/domain/ids.js';
import { getDefaultAccess } from '../../../functions/domain/members/schemas.js';
import { Refusal } from '../../../functions/domain/Refusal.js';
import { applyMutation } from '../../../functions/src/mutations/applyMutation.js';
import { writeChanges } from '../../../functions/src/mutations/writeChanges.js';
import { createTaskQueue } from '../../../src/utils/createTaskQueue.js';
import { assertIndexed } from './assertIndexed.js';

export const ORG_ID = 'studio';

export function cloneJson(value) {
  return JSON.parse(JSON.stringify(value ?? null));
}

/** One organization in memory, behind the server's real mutation code. */
export function createMemoryServer() {
  const collections = new Map();
  const observers = new Set();
  const queueTransaction = createTaskQueue();

  function getCollection(collection) {
    if (!collections.has(collection)) {
      collections.set(collection, new Map());
    }
    return collections.get(collection);
  }

  const readDocument = (collection, id) => getCollection(collection).get(id) ?? null;
  const queryDocuments = (collection, filters = []) =>
    [...getCollection(collection).values()].filter(document => matchesFilters(document, filters));
  const notifyObservers = changedCollections =>
    [...observers].forEach(notify => notify(changedCollections));

  /** Every stored `{ collection, document }`, in the form that `storeDocuments` takes. */
  function listRecords() {
    return [...collections.keys()].flatMap(collection =>
      queryDocuments(collection).map(document => ({ collection, document })),
    );
  }

  function storeDocuments(records) {
    records.forEach(({ collection, document }) =>
      getCollection(collection).set(document.id, cloneJson(document)),
    );
    notifyObservers(records.map(record => record.collection));
  }

  function deleteDocument(collection, id) {
    getCollection(collection).delete(id);
    notifyObservers([collection]);
  }

  function runTransaction(callback) {
    return queueTransaction(async () => {
      const records = [];
      const result = await callback({
        orgId: ORG_ID,
        readDocument,
        readDocuments: keys => keys.map(({ collection, id }) => readDocument(collection, id)),
        queryDocuments(collection, filters) {
          assertIndexed({ collection, filters });
          return queryDocuments(collection, filters);
        },
        writeDocument: (collection, document) => records.push({ collection, document }),
      });
      storeDocuments(records);
      return result;
    });
  }

  /** Creates or updates a document without any check. */
  async function writeDocument(collection, fields) {
    const change = buildUpsert(collection, { id: createId(), ...fields });
    const [{ document }] = await runTransaction(source => writeChanges(source, [change]));
    return document;
  }

  async function applyUserMutation(uid, name, payload) {
    const request = {
      mutationId: createId(),
      name,
      payload,
      occurredAt: Date.now(),
      utcOffsetMinutes: 330,
    };
    const result = await runTransaction(source => applyMutation(source, uid, request));
    if (result.status === 'refused') {
      throw Refusal.fromJSON(result.refusal);
    }
    return result.records;
  }

  /** Adds a member with an account. Takes `uid`, `displayName`, `role` and access fields. */
  async function addMember({
    uid = createId(),
    displayName = 'Meera Iyer',
    role = 'member',
    ...access
  } = {}) {
    const account = {
      id: uid,
      email: `${uid}@studio.example`,
      displayName,
      orgId: ORG_ID,
      revision: 1,
    };
    storeDocuments([{ collection: 'accounts', document: account }]);
    await writeDocument('members', {
      id: uid,
      uid,
      displayName,
      photoKey: null,
      status: 'active',
      ...getDefaultAccess(role),
      ...access,
    });
    return {
      uid,
      displayName,
      applyMutation: (name, payload) => applyUserMutation(uid, name, payload),
    };
  }

  /** Returns the identity that the phone stores after signing in. */
  function createSession(uid) {
    const sessionId = createId();
    storeDocuments([
      {
        collection: 'sessions',
        document: { id: sessionId, deviceName: 'Test phone', lastUsedAt: Date.now(), revision: 1 },
      },
    ]);
    return cloneJson({
      uid,
      sessionId,
      account: readDocument('accounts', uid),
      member: readDocument('members', uid),
    });
  }

  function observeChanges(notify) {
    observers.add(notify);
    return () => observers.delete(notify);
  }

  storeDocuments([
    {
      collection: 'organizations',
      document: { id: ORG_ID, name: 'Lantern Post', timeZone: 'Asia/Kolkata', revision: 1 },
    },
  ]);
  return {
    readDocument,
    queryDocuments,
    listRecords,
    storeDocuments,
    deleteDocument,
    writeDocument,
    runTransaction,
    addMember,
    createSession,
    observeChanges,
  };
}
