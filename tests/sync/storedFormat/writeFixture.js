// Writes version<FORMAT_VERSION>.json. A released version's fixture must never be written again.
// Run: npx vitest run --config tests/sync/storedFormat/vitest.config.mjs
import fs from 'node:fs';
import { buildMessagePayload } from '../../../dev/studio/messageBuilders.js';
import { updateDraft } from '../../../src/store/chat/drafts.js';
import { APP_LOCK_KEY } from '../../../src/store/session/appLock.js';
import { FORMAT_VERSION } from '../../../src/store/storageKeys.js';
import { MESSAGE_TIMEOUT_MS } from '../../../src/store/sync/outbox/messageTimeout.js';
import { selectPendingEntries } from '../../../src/store/sync/outboxSlice.js';
import { storeLocalValue } from '../../../src/store/sync/thunks.js';
import { buildTaskPayload } from '../../support/tasks.js';
import { settleTimers } from '../createTestClient.js';
import { buildNote } from '../fixtures.js';
import { createIntegers } from '../simulation/createPicker.js';
import { createSimulation } from '../simulation/createSimulation.js';
import { edits } from '../simulation/loadEdits.js';
import { createSeedRecords } from '../simulation/seedRecords.js';

const MAX_ROUND_COUNT = 20;

async function addRefusedEntry({ server }, client) {
  const setStatus = status =>
    server.writeDocument('projects', { id: 'alpha', projectId: 'alpha', status });
  client.phone.setOnline(false);
  await client.submitEdit('createNote', buildNote());
  await setStatus('archived');
  client.phone.setOnline(true);
  await settleTimers();
  await setStatus('in_post');
  await settleTimers();
}

async function addFailedEntry(client) {
  await client.submitEdit('sendMessage', buildMessagePayload({ projectId: 'alpha' }));
  await vi.advanceTimersByTimeAsync(MESSAGE_TIMEOUT_MS);
}

/** Removals come last, so that every other edit still finds a record. A timer starts after one stops. */
async function addPendingEntries({ submitEdit }, client) {
  const isLate = name => /^(archive|cancel|delete|remove|startTimer)/.test(name);
  const allNames = Object.keys(edits);
  for (const name of [...allNames.filter(other => !isLate(other)), ...allNames.filter(isLate)]) {
    let entry = null;
    for (let round = 0; !entry && round < MAX_ROUND_COUNT; round += 1) {
      entry = await submitEdit(client, { name, integers: createIntegers(round) });
    }
  }
}

test(`writes the fixture of format version ${FORMAT_VERSION}`, async () => {
  vi.useFakeTimers();
  const simulation = await createSimulation(await createSeedRecords());
  const [client] = simulation.clients;
  const task = buildTaskPayload({ projectId: 'alpha', assigneeUid: client.user.uid });
  await simulation.clients[1].submitEdit('createTask', task);
  await addRefusedEntry(simulation, client);
  client.phone.setOnline(false);
  await client.dispatch(storeLocalValue(APP_LOCK_KEY, client.phone.identity.sessionId));
  await client.dispatch(updateDraft('alpha', { text: 'Warm or cool?' }));
  await addFailedEntry(client);
  await addPendingEntries(simulation, client);
  await simulation.stop();

  const pendingNames = selectPendingEntries(client.getState()).map(entry => entry.name);
  expect(pendingNames.sort()).toEqual(Object.keys(edits).sort());
  const fixture = {
    storedAt: Date.now(),
    storedValues: Object.fromEntries(client.phone.storage.values),
    serverRecords: simulation.server.listRecords().map(record => JSON.stringify(record)),
  };
  fs.writeFileSync(
    new URL(`version${FORMAT_VERSION}.json`, import.meta.url),
    `${JSON.stringify(fixture, null, 2)}\n`,
  );
});
