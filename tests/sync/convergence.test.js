import fc from 'fast-check';
import { sortBy } from '../../functions/domain/arrays.js';
import { isLiveDocument } from '../../functions/domain/changes.js';
import { canReadDocument } from '../../functions/domain/collections.js';
import { mutations } from '../../functions/domain/mutations.js';
import { SECTIONS } from '../../functions/domain/permissions.js';
import { selectAllDocuments } from '../../src/store/sync/selectors.js';
import {
  createSimulation,
  DELTA_COLLECTIONS,
  PROJECT_IDS,
  SNAPSHOT_COLLECTIONS,
} from './simulation/createSimulation.js';
import { edits, invariants } from './simulation/loadEdits.js';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.SYNC_SEED ?? 20270111);
const TIMEOUT_MS_PER_SEQUENCE = 4000;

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
// Creations are drawn more often, so that the other edits find records to work on.
const weightedEditNames = [
  ...editNames,
  ...editNames.filter(name => /^(create|add|send|start)/.test(name)),
];

const stepArbitrary = fc.oneof(
  createStepArbitrary(30, 'edit', {
    name: fc.noBias(fc.constantFrom(...weightedEditNames)),
    integers: fc.array(fc.noBias(fc.nat(1000000)), { minLength: 8, maxLength: 8 }),
  }),
  createStepArbitrary(1, 'changeAccess', {
    access: fc.record({
      role: fc.constantFrom('member', 'coordinator'),
      sections: fc.oneof(fc.constant(SECTIONS), fc.subarray(SECTIONS)),
      projectIds: fc.oneof(fc.constant('all'), fc.subarray(PROJECT_IDS)),
    }),
  }),
  createStepArbitrary(2, 'wait', { durationMs: fc.constantFrom(400, 2000, 31000, 600000) }),
  ...['disconnect', 'connect', 'loseResponse', 'restart'].map(type => createStepArbitrary(2, type)),
  ...['retry', 'failTransaction', 'openScreens', 'closeScreens'].map(type =>
    createStepArbitrary(1, type),
  ),
);

function sortById(documents) {
  return sortBy(documents, document => document.id);
}

function expectClientEqualsServer(client, server) {
  const member = server.readDocument('members', client.user.uid);
  for (const collection of ['projects', 'members', ...DELTA_COLLECTIONS, ...SNAPSHOT_COLLECTIONS]) {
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

function expectAppliedOnceOrListed({ client, entry, mutationIds }, server) {
  const appliedCount = [...mutationIds].reduce(
    (sum, mutationId) => sum + server.getAppliedCount(mutationId),
    0,
  );
  const isListed = client
    .getEntries()
    .some(({ id, status }) => id === entry.id && status !== 'pending');
  // Deleting a document that is already gone needs no write.
  const isMootDeletion =
    entry.changes.length === 1 &&
    entry.changes[0].type === 'delete' &&
    !isLiveDocument(server.readDocument(entry.changes[0].collection, entry.changes[0].id));
  expect(appliedCount, `applications of ${entry.name}`).toBeLessThanOrEqual(1);
  expect(
    appliedCount === 1 || isListed || isMootDeletion,
    `${entry.name} is applied or listed`,
  ).toBe(true);
}

async function checkSequence(steps) {
  vi.setSystemTime('2027-01-11T04:30:00Z');
  const simulation = await createSimulation();
  const { server, clients, acceptedEdits } = simulation;
  try {
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.settle();
    for (const client of clients) {
      expect(client.getEntries().filter(entry => entry.status === 'pending')).toEqual([]);
      expect(client.phone.loggedErrors).toEqual([]);
      expectClientEqualsServer(client, server);
    }
    acceptedEdits.forEach(edit => expectAppliedOnceOrListed(edit, server));
    expect(server.unexpectedErrors).toEqual([]);
    Object.values(invariants).forEach(checkInvariant => checkInvariant(server));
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
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });
    await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
