import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { assertCoordinator, NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildAccessGrant } from './access.js';
import { buildInitialProgress, buildProgressCreates } from './progressRecords.js';
import { projectFieldsSchema } from './schemas.js';

export function assertDateOrder({ startDate, deliveryDate }) {
  if (deliveryDate < startDate) {
    throw new Refusal('invalid', 'The delivery date can’t be before the start date', {
      field: 'deliveryDate',
    });
  }
}

export function describeProjectFields({
  name,
  kind,
  client,
  startDate,
  deliveryDate,
  departments,
}) {
  return {
    Name: name,
    Kind: kind,
    Client: client,
    Start: startDate,
    Delivery: deliveryDate,
    Departments: departments?.join(', '),
  };
}

export const createProject = {
  schema: z.strictObject({
    projectId: idSchema.refine(id => id !== NO_PROJECT),
    ...projectFieldsSchema.shape,
  }),
  describe: payload => ({ title: 'New project', fields: describeProjectFields(payload) }),
  async getResult({ payload, member }) {
    assertCoordinator(member);
    assertDateOrder(payload);
    const { projectId, name, departments } = payload;
    return {
      changes: [
        buildCreate('projects', {
          ...payload,
          id: projectId,
          status: 'planning',
          memberIds: [member.uid],
          percent: 0,
          leadUids: [],
          archivedPercent: null,
        }),
        ...buildProgressCreates({
          projectId,
          nodeId: projectId,
          departments: buildInitialProgress(departments),
        }),
        ...buildAccessGrant(member, projectId),
      ],
      activity: { projectId, summary: `created ${name}` },
    };
  },
};
