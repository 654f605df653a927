import { z } from 'zod';
import { buildCreate, buildDelete, buildUpdate } from '../changes.js';
import { formatCount } from '../format.js';
import { NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { idSchema, normalizeName } from '../schemas.js';
import { assertScheduler, loadResource } from './access.js';
import { getScheduleLockKey } from './availability.js';
import { MAX_BOOKING_DURATION_MS, MAX_RESOURCE_COUNT, resourceFieldsSchema } from './schemas.js';

async function listOtherResources(reader, resourceId) {
  await reader.acquireLock('resources');
  const resources = await reader.listDocuments('resources', [['projectId', '==', NO_PROJECT]]);
  return resources.filter(resource => resource.id !== resourceId);
}

function assertUniqueName(otherResources, name) {
  const duplicate = otherResources.find(
    resource => normalizeName(resource.name) === normalizeName(name),
  );
  if (duplicate) {
    throw new Refusal('duplicate_name', `There is already a room called ${duplicate.name}`, {
      field: 'name',
    });
  }
}

/** The `busyIntervals` filters whose result includes the room's bookings that end after `instant`. */
export function getUpcomingFilters(resourceId, instant) {
  return [
    ['resourceId', '==', resourceId],
    ['start', '>', instant - MAX_BOOKING_DURATION_MS],
  ];
}

export const createResource = {
  schema: z.strictObject({ resourceId: idSchema, ...resourceFieldsSchema.shape }),
  describe: ({ name, description }) => ({
    title: 'New room',
    fields: { Name: name, Description: description },
    editRouteName: 'Resources',
  }),
  async getResult({ payload: { resourceId, name, description }, member, reader }) {
    assertScheduler(member);
    const otherResources = await listOtherResources(reader, resourceId);
    assertUniqueName(otherResources, name);
    if (otherResources.length >= MAX_RESOURCE_COUNT) {
      throw new Refusal('limit_reached', `A studio can have ${MAX_RESOURCE_COUNT} rooms.`);
    }
    return {
      changes: [buildCreate('resources', { id: resourceId, name, description })],
      activity: { section: 'schedules', summary: `added the room ${name}` },
    };
  },
};

export const updateResource = {
  schema: z.strictObject({ resourceId: idSchema, fields: resourceFieldsSchema.partial() }),
  describe: ({ fields }) => ({
    title: 'Edited room',
    fields: { Name: fields.name, Description: fields.description },
  }),
  async getResult({ payload: { resourceId, fields }, member, reader }) {
    assertScheduler(member);
    const resource = await loadResource(reader, resourceId);
    if (fields.name) {
      assertUniqueName(await listOtherResources(reader, resourceId), fields.name);
    }
    const summary = fields.name
      ? `renamed ${resource.name} to ${fields.name}`
      : `edited the room ${resource.name}`;
    return {
      changes: [buildUpdate('resources', resource, fields)],
      activity: { section: 'schedules', summary },
    };
  },
};

export const deleteResource = {
  schema: z.strictObject({ resourceId: idSchema }),
  describe: () => ({ title: 'Removed room', fields: {} }),
  async getResult({ payload: { resourceId }, member, reader, occurredAt }) {
    assertScheduler(member);
    const resource = await loadResource(reader, resourceId);
    await reader.acquireLock(getScheduleLockKey(resourceId));
    const filters = getUpcomingFilters(resourceId, occurredAt);
    const busyIntervals = await reader.listDocuments('busyIntervals', filters);
    const upcomingCount = busyIntervals.filter(({ end }) => end > occurredAt).length;
    if (upcomingCount > 0) {
      throw new Refusal(
        'resource_in_use',
        `${resource.name} has ${formatCount(upcomingCount, 'upcoming booking')} to move or cancel first.`,
      );
    }
    return {
      changes: [buildDelete('resources', resource)],
      activity: { section: 'schedules', summary: `removed the room ${resource.name}` },
    };
  },
};
