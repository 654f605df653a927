import { addDelivery, TRANSITIONS } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { getDateAt } from '../../domain/dates.js';
import { parseImport } from './parseImport.js';
import { previewRows, writeRows } from './runImport.js';

const HEADER = 'Title,Due,Status,Sent on';
const UTC_OFFSETS = { 'Los Angeles': -480, Mumbai: 330, Auckland: 780 };

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

/** Imports one row, and returns its outcome and the project's only delivery. */
async function importLine(line) {
  const source = { text: `${HEADER}\n${line}` };
  const payload = { kind: 'deliveries', projectId: 'series', nodeId: null, source };
  const member = team.server.readDocument('members', team.coordinator.uid);
  const { rows } = await parseImport(payload);
  const { fingerprint, outcomes } = await team.server.runTransaction(transaction =>
    previewRows(transaction, { payload, member, rows }),
  );
  await team.server.runTransaction(transaction =>
    writeRows(transaction, { payload: { ...payload, fingerprint }, member, rows }),
  );
  return { outcome: outcomes[0], delivery: team.listDocuments('deliveries')[0] };
}

const getSentDate = ({ sentAt }) => getDateAt(sentAt, UTC_OFFSETS.Mumbai);

test.each(Object.keys(UTC_OFFSETS))('a new row has its sent date in %s', async city => {
  const { delivery } = await importLine('Mix,2024-02-15,accepted,14/02/2024');
  expect(getDateAt(delivery.sentAt, UTC_OFFSETS[city])).toBe('2024-02-14');
});

test('the preview shows the sent date', async () => {
  const { outcome } = await importLine('Mix,2024-02-15,accepted,14/02/2024');
  expect(outcome.detail).toContain('sent 14 Feb 2024');
});

test('a sent date without a status makes a new row sent', async () => {
  expect((await importLine('Mix,2024-02-15,,14/02/2024')).delivery.status).toBe('sent');
});

test.each([
  ['a pending row', 'pending,14/02/2024'],
  ['a mark instead of a date', 'sent,Yes'],
])('%s gets no sentAt', async (description, cells) => {
  expect((await importLine(`Mix,2024-02-15,${cells}`)).delivery.sentAt).toBeNull();
});

test('a sent date in the future is a faulty row', async () => {
  const { outcome } = await importLine('Mix,2024-02-15,sent,14/02/2098');
  expect(outcome).toMatchObject({ type: 'faulty', detail: expect.stringContaining('future') });
});

test('a pending delivery becomes sent on the row’s date', async () => {
  await addDelivery(team.coordinator, 'series');
  const { delivery } = await importLine('IMF master,2024-02-15,,14/02/2024');
  expect([delivery.status, getSentDate(delivery)]).toEqual(['sent', '2024-02-14']);
});

test('a sent date from before the current version is out of date', async () => {
  const key = await addDelivery(team.coordinator, 'series', { status: 'rejected' });
  await team.coordinator.applyMutation('setDeliveryStatus', {
    ...key,
    transition: TRANSITIONS.pending,
  });
  const { outcome } = await importLine('IMF master,2024-02-15,,14/02/2024');
  expect(outcome).toMatchObject({ type: 'faulty', detail: expect.stringContaining('out of date') });
});

test('a corrected sent date replaces the imported one', async () => {
  await importLine('Mix,2024-02-15,sent,14/02/2024');
  const { delivery } = await importLine('Mix,2024-02-15,sent,13/02/2024');
  expect(getSentDate(delivery)).toBe('2024-02-13');
});

test('a recorded time on the row’s date stays', async () => {
  const key = await addDelivery(team.coordinator, 'series', { status: 'sent' });
  const sentDelivery = team.readDelivery(key);
  const line = `IMF master,${sentDelivery.dueDate},sent,${getSentDate(sentDelivery)}`;
  expect((await importLine(line)).outcome.type).toBe('unchanged');
});

test('an ambiguous sent date asks for the order of day and month', async () => {
  const source = { text: `${HEADER}\nMix,2024-02-15,sent,01/02/2024` };
  const { layout } = await parseImport({ kind: 'deliveries', source });
  expect(layout.ambiguousDate).toBe('01/02/2024');
});
