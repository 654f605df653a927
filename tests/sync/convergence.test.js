import fc from 'fast-check';
import { sortBy } from '../../functions/domain/arrays.js';
import { isLiveDocument } from '../../functions/domain/changes.js';
import { canReadDocument } from '../../functions/domain/collections.js';
import { mutations } from '../../functions/domain/mutations.js';
import { SECTIONS } from '../../functions/domain/permissions.js';
import { createStorageRefusal } from '../../src/store/errors.js';
import { isSilentEntry } from '../../src/store/sync/outboxSlice.js';
import { selectAllDocuments } from '../../src/store/sync/selectors.js';
import { STORAGE_FULL_MESSAGE } from '../support/memory/createMemoryStorage.js';
import { integersArbitrary } from './simulation/createPicker.js';
import { createSimulation } from './simulation/createSimulation.js';
import { edits, invariants } from './simulation/loadEdits.js';
import { createSeedRecords, PROJECT_IDS, START_TIME } from './simulation/seedRecords.js';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 80);
const SEED = Number(process.env.SYNC_SEED ?? 20270111);
// A full storage, and a restart in the middle of a write.
const INJECTED_ERROR_MESSAGES = [
  STORAGE_FULL_MESSAGE,
  createStorageRefusal().message,
  'storage was written after the sync engine closed',
];
const MIN_APPLIED_COUNT = 5;
const TIMEOUT_MS_PER_SEQUENCE = 4000;
// The cache holds none of these, or only the latest documents.
const UNSYNCED_COLLECTIONS = ['accounts', 'sessions', 'mutationOutcomes', 'recentProjects'];

function createStepArbitrary(weight, type, fields) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    clientIndex: fc.nat(2),
    isSettled: fc.boolean(),
    ...fields,
  });
  return { weight, arbitrary };
}

const editNames = Object.keys(edits).sort();

const stepArbitrary = fc.oneof(
  createStepArbitrary(40, 'edit', {
    name: fc.noBias(fc.constantFrom(...editNames)),
    integers: integersArbitrary,
  }),
  createStepArbitrary(2, 'changeAccess', {
    access: fc.record({
      role: fc.constantFrom('member', 'coordinator'),
      sections: fc.oneof(fc.constant(SECTIONS), fc.subarray(SECTIONS)),
      projectIds: fc.oneof(fc.constant('all'), fc.subarray(PROJECT_IDS)),
    }),
  }),
  createStepArbitrary(2, 'wait', { durationMs: fc.constantFrom(400, 2000, 31000, 600000) }),
  ...['disconnect', 'loseResponse', 'restart'].map(type => createStepArbitrary(2, type)),
  ...['connect', 'freeStorage'].map(type => createStepArbitrary(3, type)),
  ...['retry', 'failTransaction', 'openScreens', 'closeScreens', 'fillStorage'].map(type =>
    createStepArbitrary(1, type),
  ),
);

function sortById(documents) {
  return sortBy(documents, document => document.id);
}

function expectClientEqualsServer(client, server) {
  const member = server.readDocument('members', client.user.uid);
  const collections = new Set(server.listRecords().map(record => record.collection));
  UNSYNCED_COLLECTIONS.forEach(collection => collections.delete(collection));
  for (const collection of collections) {
    const expected = server
      .queryDocuments(collection)
      .filter(
        document => isLiveDocument(document) && canReadDocument(member, collection, document),
      );
    expect(
      sortById(selectAllDocuments(client.getState(), collection)),
      `${collection} of ${member.uid}`,
    ).toEqual(sortById(expected));
  }
}

function countApplications({ mutationIds }, server) {
  return [...mutationIds].reduce((sum, mutationId) => sum + server.getAppliedCount(mutationId), 0);
}

function isDeletedMessage({ name, payload }, acceptedEdits) {
  return (
    name === 'sendMessage' &&
    acceptedEdits.some(
      ({ entry }) =>
        entry.name === 'deleteMessage' && entry.payload.messageId === payload.messageId,
    )
  );
}

function expectAppliedOnceOrListed(edit, { server, acceptedEdits }) {
  const { client, entry } = edit;
  const appliedCount = countApplications(edit, server);
  const isListed = client
    .getEntries()
    .some(({ id, status }) => id === entry.id && status !== 'pending');
  // Deleting a document that is already deleted needs no write.
  const isMootDeletion =
    entry.changes.length === 1 &&
    entry.changes[0].type === 'delete' &&
    !isLiveDocument(server.readDocument(entry.changes[0].collection, entry.changes[0].id));
  expect(appliedCount, `applications of ${entry.name}`).toBeLessThanOrEqual(1);
  expect(
    appliedCount === 1 ||
      isListed ||
      isMootDeletion ||
      isSilentEntry(entry) ||
      isDeletedMessage(entry, acceptedEdits),
    `${entry.name} is applied or listed`,
  ).toBe(true);
}

/** Returns the names of the mutations that changed a document on the server. */
async function checkSequence(seedRecords, steps) {
  vi.setSystemTime(START_TIME);
  const simulation = await createSimulation(seedRecords);
  const { server, clients, acceptedEdits } = simulation;
  try {
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.settleClients();
    for (const client of clients) {
      expect(client.getEntries().filter(entry => entry.status === 'pending')).toEqual([]);
      expect(
        client.phone.loggedErrors.filter(
          ({ error }) => !INJECTED_ERROR_MESSAGES.includes(error.message),
        ),
      ).toEqual([]);
      expectClientEqualsServer(client, server);
    }
    acceptedEdits.forEach(edit => expectAppliedOnceOrListed(edit, simulation));
    expect(server.unexpectedErrors).toEqual([]);
    Object.values(invariants).forEach(checkInvariant => checkInvariant(server));
    return acceptedEdits
      .filter(edit => [...edit.mutationIds].some(server.hasChangedDocuments))
      .map(edit => edit.entry.name);
  } finally {
    await simulation.stop();
  }
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('every mutation has a payload generator', () => {
  expect(editNames).toEqual(Object.keys(mutations).sort());
});

test(
  `three clients converge after random edits and faults (seed ${SEED})`,
  async () => {
    const sequenceArbitrary = fc.noBias(
      fc.array(fc.noShrink(stepArbitrary), { maxLength: 120, size: 'max' }),
    );
    const seedRecords = await createSeedRecords();
    const appliedCounts = Object.fromEntries(editNames.map(name => [name, 0]));
    const property = fc.asyncProperty(sequenceArbitrary, async steps => {
      for (const name of await checkSequence(seedRecords, steps)) {
        appliedCounts[name] += 1;
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
    const rareNames = editNames.filter(name => appliedCounts[name] < MIN_APPLIED_COUNT);
    expect(rareNames, `mutations applied under ${MIN_APPLIED_COUNT} times`).toEqual([]);
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
