import { buildCreate, buildUpdate } from '../changes.js';
import { normalizeName } from '../schemas.js';
import { summarizeProgress } from './progress.js';

export function listProgress(reader, projectId, nodeId) {
  return reader.listDocuments('departmentProgress', [
    ['projectId', '==', projectId],
    ...(nodeId ? [['nodeId', '==', nodeId]] : []),
  ]);
}

export function findDepartment(progressRecords, department) {
  const name = normalizeName(department);
  return progressRecords.find(record => normalizeName(record.department) === name);
}

/**
 * Progress values at 0% for the `departments` names, with the leads found in `leadRecords`. A lead
 * who is not in `teamUids` has left, and is not passed on.
 */
export function buildInitialProgress(departments, leadRecords = [], teamUids = []) {
  const teamRecords = leadRecords.filter(record => teamUids.includes(record.leadUid));
  return departments.map(department => ({
    department,
    percent: 0,
    leadUid: findDepartment(teamRecords, department)?.leadUid ?? null,
  }));
}

/** `departments` is a list of `{ department, percent?, leadUid? }`. Ids are `<idPrefix>-<index>`. */
export function buildProgressCreates({ projectId, nodeId, idPrefix = nodeId, departments }) {
  return departments.map(({ department, percent = 0, leadUid = null }, index) =>
    buildCreate('departmentProgress', {
      id: `${idPrefix}-${index}`,
      projectId,
      nodeId,
      department,
      percent,
      leadUid,
    }),
  );
}

/** Stores the summary of `progressRecords` on `owner`, which is a node or a project. */
export function buildSummaryUpdate(owner, progressRecords) {
  const collection = owner.id === owner.projectId ? 'projects' : 'nodes';
  return buildUpdate(collection, owner, summarizeProgress(progressRecords));
}

/** Creates `node` with one progress record for each of `departments`. */
export function buildNodeCreates(node, departments) {
  return [
    buildCreate('nodes', { ...node, ...summarizeProgress(departments) }),
    ...buildProgressCreates({ projectId: node.projectId, nodeId: node.id, departments }),
  ];
}
