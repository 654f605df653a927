import { addDelivery, QC_NOTES, TRANSITIONS } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';
import { DELIVERY_STATUSES } from './schemas.js';

const ALLOWED_PAIRS = ['pending sent', 'sent accepted', 'sent rejected', 'rejected pending'];
const PAIRS = DELIVERY_STATUSES.flatMap(from => DELIVERY_STATUSES.map(to => [from, to]));
const isAllowed = pair => ALLOWED_PAIRS.includes(pair.join(' '));

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

const addSeriesDelivery = overrides => addDelivery(team.coordinator, 'series', overrides);

function setStatus(key, status, user = team.coordinator) {
  return user.applyMutation('setDeliveryStatus', { ...key, transition: TRANSITIONS[status] });
}

describe('setDeliveryStatus', () => {
  test.each(PAIRS.filter(isAllowed))('moves %s to %s', async (status, nextStatus) => {
    const key = await addSeriesDelivery({ status });
    await setStatus(key, nextStatus);
    expect(team.readDelivery(key).status).toBe(nextStatus);
  });

  test.each(PAIRS.filter(pair => !isAllowed(pair)))(
    'refuses %s to %s',
    async (status, nextStatus) => {
      const key = await addSeriesDelivery({ status });
      await expect(setStatus(key, nextStatus)).rejects.toMatchObject({
        code: 'invalid_transition',
      });
    },
  );

  test('sets sentAt to the time of sending', async () => {
    const startTime = Date.now();
    const key = await addSeriesDelivery({ status: 'sent' });
    expect(team.readDelivery(key).sentAt).toBeGreaterThanOrEqual(startTime);
  });

  test('starts the next version with a new due date and no sentAt', async () => {
    const key = await addSeriesDelivery({ status: 'rejected' });
    await setStatus(key, 'pending');
    expect(team.readDelivery(key)).toMatchObject({
      version: 2,
      dueDate: '2027-02-22',
      sentAt: null,
    });
  });

  test('keeps who rejected a version, and why, in the history', async () => {
    const key = await addSeriesDelivery({ status: 'sent' });
    await setStatus(key, 'rejected', team.producer);
    await setStatus(key, 'pending');
    expect(team.readDelivery(key).history[2]).toMatchObject({
      ...TRANSITIONS.rejected,
      version: 1,
      uid: team.producer.uid,
    });
  });

  test('refuses a rejection without a reason', async () => {
    const key = await addSeriesDelivery({ status: 'sent' });
    const transition = { ...TRANSITIONS.rejected, reason: ' ' };
    await expect(
      team.coordinator.applyMutation('setDeliveryStatus', { ...key, transition }),
    ).rejects.toMatchObject({ details: { field: 'transition.reason' } });
  });

  test('notifies the assignee and the other coordinators on the team of a rejection', async () => {
    await team.server.addMember({ role: 'admin' });
    await addSeriesDelivery({ status: 'rejected', assigneeUid: team.member.uid });
    expect(
      team
        .listDocuments('notifications')
        .map(({ uid }) => uid)
        .sort(),
    ).toEqual([team.member.uid, team.producer.uid].sort());
  });

  test('lets the assignee mark a delivery sent', async () => {
    const key = await addSeriesDelivery({ assigneeUid: team.member.uid });
    await setStatus(key, 'sent', team.member);
    expect(team.readDelivery(key).status).toBe('sent');
  });

  test('refuses an acceptance by the assignee', async () => {
    const key = await addSeriesDelivery({ status: 'sent', assigneeUid: team.member.uid });
    await expect(setStatus(key, 'accepted', team.member)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('refuses a change in an archived project', async () => {
    const key = await addSeriesDelivery();
    await team.archiveProject('series');
    await expect(setStatus(key, 'sent')).rejects.toMatchObject({ code: 'project_archived' });
  });
});

test('updateRejection corrects the delivery and its latest history entry', async () => {
  const key = await addSeriesDelivery({ status: 'rejected' });
  const rejection = { reason: 'Failed audio QC', qcNotes: [QC_NOTES[0]] };
  await team.coordinator.applyMutation('updateRejection', { ...key, ...rejection });
  expect(team.readDelivery(key)).toMatchObject({
    rejectionReason: rejection.reason,
    history: [{}, {}, rejection],
  });
});

describe('createRedelivery', () => {
  const createRedelivery = (key, redeliveryId = 'next') =>
    team.coordinator.applyMutation('createRedelivery', {
      ...key,
      redeliveryId,
      dueDate: '2027-03-01',
    });

  test('creates a linked pending version and leaves the original accepted', async () => {
    const key = await addSeriesDelivery({ status: 'accepted' });
    await createRedelivery(key);
    expect(team.listDocuments('deliveries')).toMatchObject([
      { status: 'accepted', version: 1 },
      {
        status: 'pending',
        version: 2,
        previousDeliveryId: key.deliveryId,
        title: 'IMF master',
        sentAt: null,
      },
    ]);
  });

  test('refuses a delivery that is not accepted', async () => {
    await expect(
      createRedelivery(await addSeriesDelivery({ status: 'sent' })),
    ).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  test('refuses a second redelivery of one version', async () => {
    const key = await addSeriesDelivery({ status: 'accepted' });
    await createRedelivery(key);
    await expect(createRedelivery(key, 'other')).rejects.toMatchObject({
      code: 'already_redelivered',
    });
  });
});
