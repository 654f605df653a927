import { addDelivery, buildMatrixPayload, TRANSITIONS } from '../../../tests/support/deliveries.js';
import { createDeliveryTeam } from '../../../tests/support/memory/createDeliveryTeam.js';

let team;

beforeEach(async () => {
  team = await createDeliveryTeam();
});

const listValues = fieldName =>
  team.listDocuments('deliveries').map(delivery => delivery[fieldName]);

function createMatrix(overrides) {
  return team.coordinator.applyMutation(
    'createDeliveryMatrix',
    buildMatrixPayload('series', overrides),
  );
}

async function addSelection(...statuses) {
  for (const status of statuses) {
    await addDelivery(team.coordinator, 'series', { status });
  }
  return { projectId: 'series', deliveryIds: listValues('id') };
}

function setStatuses(selection, transition) {
  return team.coordinator.applyMutation('setDeliveriesStatus', { ...selection, transition });
}

describe('createDeliveryMatrix', () => {
  test('creates one delivery for each combination', async () => {
    await createMatrix();
    expect(new Set(listValues('title')).size).toBe(72);
  });

  test('leaves an empty dimension out of the titles', async () => {
    await createMatrix({
      name: 'Dub',
      languages: ['Hindi', 'தமிழ்'],
      durations: [],
      aspectRatios: [],
    });
    expect(listValues('title')).toEqual(['Dub Hindi', 'Dub தமிழ்']);
  });

  test('adds only the combinations that do not exist', async () => {
    await createMatrix({ languages: ['tamil'] });
    await createMatrix();
    expect(listValues('id')).toHaveLength(72);
  });

  test('refuses a matrix without values', async () => {
    await expect(createMatrix({ languages: [], durations: [], aspectRatios: [] })).rejects.toThrow(
      'Choose at least one',
    );
  });

  test('refuses more than 500 combinations', async () => {
    const durations = Array.from({ length: 24 }, (_, index) => index + 1);
    await expect(
      createMatrix({ durations, aspectRatios: ['16:9', '9:16', '1:1', '4:5'] }),
    ).rejects.toThrow('That makes 576');
  });
});

describe('setDeliveriesStatus', () => {
  test('skips a delivery that already has the status', async () => {
    await setStatuses(await addSelection('pending', 'sent'), TRANSITIONS.sent);
    expect(listValues('history').map(history => history.length)).toEqual([2, 2]);
  });

  test('skips a delivery that was deleted after it was selected', async () => {
    const selection = await addSelection('pending', 'pending');
    await team.producer.applyMutation('deleteDelivery', {
      projectId: 'series',
      deliveryId: selection.deliveryIds[0],
    });
    await setStatuses(selection, TRANSITIONS.sent);
    expect(listValues('status')).toEqual(['sent']);
  });

  test('changes nothing if one transition is not allowed', async () => {
    const selection = await addSelection('sent', 'pending');
    await expect(setStatuses(selection, TRANSITIONS.accepted)).rejects.toMatchObject({
      code: 'invalid_transition',
    });
    expect(listValues('status')).toEqual(['sent', 'pending']);
  });

  test('notifies a person once for several rejections', async () => {
    await setStatuses(await addSelection('sent', 'sent'), { ...TRANSITIONS.rejected, qcNotes: [] });
    expect(team.listDocuments('notifications')).toMatchObject([{ uid: team.producer.uid }]);
  });
});

test('updateDeliveries sets the field on every selected delivery', async () => {
  const selection = await addSelection('pending', 'sent');
  await team.coordinator.applyMutation('updateDeliveries', {
    ...selection,
    fields: { recipient: 'Sun Network' },
  });
  expect(listValues('recipient')).toEqual(['Sun Network', 'Sun Network']);
});

test('deleteDeliveries deletes only the selected deliveries', async () => {
  const selection = await addSelection('pending', 'sent');
  await addSelection('accepted');
  await team.coordinator.applyMutation('deleteDeliveries', selection);
  expect(listValues('status')).toEqual(['accepted']);
});
