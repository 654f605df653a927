import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { formatMemberReference } from '../members/references.js';
import { createNotFoundRefusal, Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';
import { assertTeamMember } from './access.js';
import { isSameName } from './departments.js';
import { buildProgressUpdates, loadDepartmentScope } from './departmentScope.js';
import { findDepartment } from './progressRecords.js';
import { departmentNameSchema } from './schemas.js';

const departmentKeyShape = {
  projectId: idSchema,
  nodeId: idSchema,
  department: departmentNameSchema,
};

function buildDepartmentUpdates(targets, department, fields) {
  return targets.flatMap(target =>
    buildProgressUpdates(target, record => isSameName(record.department, department), fields),
  );
}

/** Sets the lead at `nodeId` and below. New nodes start with the leads that are set on the project. */
export const setDepartmentLead = {
  schema: z.strictObject({ ...departmentKeyShape, leadUid: idSchema.nullable() }),
  describe: ({ department }) => ({ title: 'Department lead', fields: { Department: department } }),
  async getResult(context) {
    const { projectId, nodeId, department, leadUid } = context.payload;
    const { project, targets, scopeName } = await loadDepartmentScope(context);
    if (leadUid) {
      assertTeamMember(project, leadUid, 'leadUid');
    }

    const changes = buildDepartmentUpdates(targets, department, { leadUid });
    if (changes.length === 0) {
      throw createNotFoundRefusal();
    }
    const action = leadUid ? `made ${formatMemberReference(leadUid)} the lead` : 'cleared the lead';
    return {
      changes,
      activity: {
        projectId,
        nodeId,
        summary: `${action} of ${department} in ${scopeName}`,
        details: { department, leadUid },
      },
    };
  },
};

export const renameDepartment = {
  schema: z.strictObject({ ...departmentKeyShape, name: departmentNameSchema }),
  describe: ({ department, name }) => ({
    title: 'Renamed department',
    fields: { Department: department, 'New name': name },
  }),
  async getResult(context) {
    const { projectId, nodeId, department, name } = context.payload;
    const { project, node, targets, scopeName } = await loadDepartmentScope(context);
    if (
      !isSameName(name, department) &&
      targets.some(({ records }) => findDepartment(records, name))
    ) {
      throw new Refusal('invalid', `There is already a department called ${name}`, {
        field: 'name',
      });
    }
    const changes = buildDepartmentUpdates(targets, department, { department: name });
    if (changes.length === 0) {
      throw createNotFoundRefusal();
    }
    if (!node) {
      const departments = project.departments.map(other =>
        isSameName(other, department) ? name : other,
      );
      changes.push(buildUpdate('projects', project, { departments }));
    }
    return {
      changes,
      activity: { projectId, nodeId, summary: `renamed ${department} to ${name} in ${scopeName}` },
    };
  },
};
