import { groupBy } from '../arrays.js';
import { normalizeName } from '../schemas.js';
import { getDescendants } from './nodes.js';
import { getMeanPercent } from './progress.js';

function groupByDepartment(records) {
  return groupBy(records, record => normalizeName(record.department));
}

/** The project's departments in their order, then those that only some nodes have, by name. */
function sortDepartmentKeys(keys, project) {
  const projectKeys = project.departments.map(normalizeName);
  return [
    ...projectKeys.filter(key => keys.includes(key)),
    ...keys.filter(key => !projectKeys.includes(key)).sort(),
  ];
}

function getCommonLeadUid(records) {
  const { leadUid } = records[0];
  return records.every(record => record.leadUid === leadUid) ? leadUid : null;
}

/**
 * The progress at `nodeId`, which is a node's id or the project's. `nodes` are in display order.
 * `departments` has `{ name, percent, leadUid, record }`, where `record` is null for a mean over
 * nodes. `rows` has `{ node, percent, isGroup, cells }` for each node below, with one cell for each
 * department: `{ percent, record }`, or null if the node lacks that department.
 */
export function buildProgressTable({ project, nodeId, nodes, progressRecords }) {
  const recordsByNodeId = groupBy(progressRecords, record => record.nodeId);
  const childrenByParentId = groupBy(nodes, node => node.parentId);
  const listRecords = owners => owners.flatMap(owner => recordsByNodeId.get(owner.id) ?? []);
  const descendants = getDescendants(nodes, nodeId);
  const isLeaf = descendants.length === 0;
  const ownGroups = groupByDepartment(listRecords([{ id: nodeId }]));
  const groups = isLeaf ? ownGroups : groupByDepartment(listRecords(descendants));
  const keys = sortDepartmentKeys([...new Set([...ownGroups.keys(), ...groups.keys()])], project);

  const departments = keys.map(key => {
    const records = ownGroups.get(key) ?? groups.get(key);
    return {
      name: records[0].department,
      percent: getMeanPercent(groups.get(key) ?? []),
      leadUid: getCommonLeadUid(records),
      record: isLeaf ? records[0] : null,
    };
  });

  const rows = descendants.map(node => {
    const children = childrenByParentId.get(node.id);
    const rowGroups = groupByDepartment(listRecords(children ?? [node]));
    const cells = keys.map(key => {
      const records = rowGroups.get(key);
      return records
        ? { percent: getMeanPercent(records), record: children ? null : records[0] }
        : null;
    });
    const percent = children ? getMeanPercent(children) : node.percent;
    return { node, percent, isGroup: Boolean(children), cells };
  });

  return { departments, rows };
}
