import { addResource, buildBookingPayload } from '../../../dev/studio/scheduleBuilders.js';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer.js';
import { HOUR_MS } from '../dates.js';

let server;
let coordinator;
let resourceId;

const renameResource = name =>
  coordinator.applyMutation('updateResource', { resourceId, fields: { name } });

function bookMaintenance(hourOffset) {
  const start = Date.now() + hourOffset * HOUR_MS;
  const intervals = [{ start, end: start + 2 * HOUR_MS }];
  const payload = buildBookingPayload({ kind: 'maintenance', resourceId, intervals });
  return coordinator.applyMutation('createBooking', payload);
}

beforeEach(async () => {
  server = createMemoryServer();
  coordinator = await server.addMember({ role: 'coordinator' });
  resourceId = await addResource(coordinator, 'Suite 2');
});

test('refuses a name that differs only in case and spacing', async () => {
  await expect(addResource(coordinator, 'suite  2 ')).rejects.toMatchObject({
    code: 'duplicate_name',
  });
});

test('refuses a rename to another room’s name', async () => {
  await addResource(coordinator, 'Mix Room');

  await expect(renameResource('MIX ROOM')).rejects.toMatchObject({ code: 'duplicate_name' });
});

test('accepts a rename that changes only the case', async () => {
  await renameResource('SUITE 2');

  expect(server.readDocument('resources', resourceId).name).toBe('SUITE 2');
});

test('refuses to remove a room whose booking has not ended', async () => {
  await bookMaintenance(-1);

  await expect(coordinator.applyMutation('deleteResource', { resourceId })).rejects.toMatchObject({
    code: 'resource_in_use',
  });
});

test('removes a room whose bookings have ended', async () => {
  await bookMaintenance(-3);

  await coordinator.applyMutation('deleteResource', { resourceId });

  expect(server.readDocument('resources', resourceId)).toHaveProperty('deletedAt');
});

test('refuses a booking of a removed room', async () => {
  await coordinator.applyMutation('deleteResource', { resourceId });

  await expect(bookMaintenance(1)).rejects.toMatchObject({ code: 'not_found' });
});
