import { z } from 'zod';
import { buildDelete, buildUpdate } from '../changes.js';
import { idSchema, parseOrRefuse } from '../schemas.js';
import { subtractNames } from './departments.js';
import { loadDepartmentScope } from './departmentScope.js';
import {
  buildInitialProgress,
  buildProgressCreates,
  buildSummaryUpdate,
  listProgress,
} from './progressRecords.js';
import {
  departmentNameSchema,
  departmentsSchema,
  MAX_DEPARTMENT_COUNT,
  MAX_NODE_COUNT,
} from './schemas.js';

/** Returns the names that stay and those that are new. Throws if they are too many together. */
function applyNameChanges(names, { addedNames, removedNames }) {
  const keptNames = subtractNames(names, removedNames);
  const newNames = subtractNames(addedNames, keptNames);
  parseOrRefuse(departmentsSchema, [...keptNames, ...newNames]);
  return { keptNames, newNames };
}

function buildTargetChanges({ owner, records }, payload, { leadRecords, teamUids }) {
  const names = records.map(record => record.department);
  const { keptNames, newNames } = applyNameChanges(names, payload);
  const isKept = record => keptNames.includes(record.department);
  const departments = buildInitialProgress(newNames, leadRecords, teamUids);
  return [
    ...records
      .filter(record => !isKept(record))
      .map(record => buildDelete('departmentProgress', record)),
    ...buildProgressCreates({
      projectId: payload.projectId,
      nodeId: owner.id,
      idPrefix: `${owner.id}-${payload.idSuffix}`,
      departments,
    }),
    buildSummaryUpdate(owner, [...records.filter(isKept), ...departments]),
  ];
}

function summarizeChange({ addedNames, removedNames }) {
  return [
    addedNames.length > 0 && `added ${addedNames.join(', ')}`,
    removedNames.length > 0 && `removed ${removedNames.join(', ')}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Adds and removes departments at `nodeId` and below. `idSuffix` makes the new records' ids unique. */
export const changeDepartments = {
  schema: z
    .strictObject({
      projectId: idSchema,
      nodeId: idSchema,
      idSuffix: idSchema.max(20),
      addedNames: departmentsSchema,
      removedNames: z.array(departmentNameSchema).max(MAX_DEPARTMENT_COUNT * MAX_NODE_COUNT),
    })
    .refine(payload => summarizeChange(payload) !== '', 'Add or remove a department'),
  describe: ({ addedNames, removedNames }) => ({
    title: 'Departments',
    fields: { Added: addedNames.join(', '), Removed: removedNames.join(', ') },
  }),
  async getResult(context) {
    const { payload, reader } = context;
    const { projectId, nodeId } = payload;
    const { project, node, targets, scopeName } = await loadDepartmentScope(context);
    const leadRecords = await listProgress(reader, projectId, projectId);
    const changes = targets.flatMap(target =>
      buildTargetChanges(target, payload, { leadRecords, teamUids: project.memberIds }),
    );
    if (!node) {
      const { keptNames, newNames } = applyNameChanges(project.departments, payload);
      changes.push(buildUpdate('projects', project, { departments: [...keptNames, ...newNames] }));
    }
    return {
      changes,
      activity: { projectId, nodeId, summary: `${summarizeChange(payload)} in ${scopeName}` },
    };
  },
};
