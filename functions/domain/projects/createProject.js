import { z } from 'zod';
import { buildCreate } from '../changes.js';
import { assertCoordinator, NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { buildAccessGrant } from './access.js';
import { projectFieldsSchema } from './schemas.js';

export function assertDateOrder({ startDate, deliveryDate }) {
  if (deliveryDate < startDate) {
    throw new Refusal('invalid', 'The delivery date can’t be before the start date', {
      field: 'deliveryDate',
    });
  }
}

/** `departments` is a list of `{ department, leadUid }`. Ids are `<idPrefix>-<index>`. */
export function buildProgressCreates({ projectId, nodeId, idPrefix, departments }) {
  return departments.map(({ department, leadUid = null }, index) =>
    buildCreate('departmentProgress', {
      id: `${idPrefix}-${index}`,
      projectId,
      nodeId,
      department,
      percent: 0,
      leadUid,
    }),
  );
}

export const createProject = {
  schema: z.strictObject({
    projectId: idSchema.refine(id => id !== NO_PROJECT),
    ...projectFieldsSchema.shape,
  }),
  describe: ({ name, kind, client, startDate, deliveryDate, departments }) => ({
    title: 'New project',
    fields: {
      Name: name,
      Kind: kind,
      Client: client,
      Start: startDate,
      Delivery: deliveryDate,
      Departments: departments.join(', '),
    },
  }),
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
        }),
        ...buildProgressCreates({
          projectId,
          nodeId: projectId,
          idPrefix: projectId,
          departments: departments.map(department => ({ department })),
        }),
        ...buildAccessGrant(member, projectId),
      ],
      activity: { projectId, summary: `created ${name}` },
    };
  },
};
