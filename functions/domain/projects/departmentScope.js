import { buildUpdate } from '../changes.js';
import { loadManagedProject, loadNode } from './access.js';
import { getDescendants, lockNodes } from './nodes.js';
import { getLeafNodes } from './progress.js';
import { buildSummaryUpdate, listProgress } from './progressRecords.js';

/** Pairs each of `owners`, which are nodes or the project, with its progress records. */
export async function loadOwnerProgress(reader, projectId, owners) {
  const recordsByOwnerId = new Map(owners.map(owner => [owner.id, []]));
  const nodeId = owners.length === 1 ? owners[0].id : undefined;
  (await listProgress(reader, projectId, nodeId)).forEach(record =>
    recordsByOwnerId.get(record.nodeId)?.push(record),
  );
  return owners.map(owner => ({ owner, records: recordsByOwnerId.get(owner.id) }));
}

/**
 * Loads what a department change at `payload.nodeId` applies to: the project or node itself and
 * every node below it that has departments. `targets` is a list of `{ owner, records }`.
 */
export async function loadDepartmentScope(context) {
  const { payload, reader } = context;
  const project = await loadManagedProject(context);
  const nodes = await lockNodes(reader, project.id);
  const node = await loadNode(reader, project, payload.nodeId);
  const descendants = getDescendants(nodes, payload.nodeId);
  const owners = node ? getLeafNodes([node, ...descendants]) : [project, ...getLeafNodes(nodes)];
  const targets = await loadOwnerProgress(reader, project.id, owners);
  return { project, node, targets, scopeName: node?.title ?? project.name };
}

/** Sets `fields` on those of a target's records that `isAffected` selects. */
export function buildProgressUpdates({ owner, records }, isAffected, fields) {
  const affectedRecords = records.filter(isAffected);
  if (affectedRecords.length === 0) {
    return [];
  }
  return [
    ...affectedRecords.map(record => buildUpdate('departmentProgress', record, fields)),
    buildSummaryUpdate(
      owner,
      records.map(record => (isAffected(record) ? { ...record, ...fields } : record)),
    ),
  ];
}
