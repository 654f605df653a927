import { Buffer } from 'node:buffer';
import { addDelivery, TRANSITIONS } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';

const STALE_VERSION = { code: 'stale_version' };

let team;
let key;

beforeEach(async () => {
  team = await createDeliveryTeam();
  key = await addDelivery(team.coordinator, 'series', { status: 'rejected' });
  await setStatus(TRANSITIONS.pending);
});

function setStatus(transition, version) {
  return team.coordinator.applyMutation('setDeliveryStatus', { ...key, transition, version });
}

test('applies a status to the version that the user saw', async () => {
  await setStatus(TRANSITIONS.sent, 2);
  expect(team.readDelivery(key).status).toBe('sent');
});

test('refuses a status that was meant for an earlier version', async () => {
  await expect(setStatus(TRANSITIONS.sent, 1)).rejects.toMatchObject(STALE_VERSION);
});

test('refuses a bulk status that was meant for an earlier version', async () => {
  const payload = {
    projectId: key.projectId,
    deliveryIds: [key.deliveryId],
    transition: TRANSITIONS.sent,
    versionsById: { [key.deliveryId]: 1 },
  };
  await expect(
    team.coordinator.applyMutation('setDeliveriesStatus', payload),
  ).rejects.toMatchObject(STALE_VERSION);
});

test('refuses an edit of an earlier version’s rejection', async () => {
  await setStatus(TRANSITIONS.sent);
  await setStatus(TRANSITIONS.rejected);
  const payload = { ...key, version: 1, reason: 'Wrong loudness', qcNotes: [] };
  await expect(team.coordinator.applyMutation('updateRejection', payload)).rejects.toMatchObject(
    STALE_VERSION,
  );
});

test('stays under 1 MiB with the longest QC notes in every version', async () => {
  const qcNotes = Array.from({ length: 100 }, (_, index) => ({
    id: String(index).padStart(32, '0'),
    timecode: '0'.repeat(32),
    text: 'த'.repeat(80),
  }));
  async function rejectUntilRefused() {
    await setStatus(TRANSITIONS.sent);
    await setStatus({ status: 'rejected', reason: 'த'.repeat(500), qcNotes });
    await setStatus(TRANSITIONS.pending);
    await rejectUntilRefused();
  }
  await expect(rejectUntilRefused()).rejects.toMatchObject({ code: 'too_many_versions' });
  expect(Buffer.byteLength(JSON.stringify(team.readDelivery(key)))).toBeLessThan(2 ** 20);
});
