import { groupBy } from '../arrays.js';
import { getNodeRisk } from '../attention/risks.js';
import { sortNodes } from '../projects/nodes.js';
import { getLeafNodes, getMeanPercent, getProjectPercent } from '../projects/progress.js';

const GRID_LEGEND = 'Percent complete. A tick means finished, and ! means past its due date.';

/** Node titles by id. A title that repeats in the project is preceded by its branch's. */
export function getNodeLabels(nodes) {
  const nodesByTitle = groupBy(nodes, node => node.title);
  const titlesById = new Map(nodes.map(node => [node.id, node.title]));
  return new Map(
    nodes.map(({ id, parentId, title }) => {
      const isAmbiguous = nodesByTitle.get(title).length > 1 && titlesById.has(parentId);
      return [id, isAmbiguous ? `${titlesById.get(parentId)} › ${title}` : title];
    }),
  );
}

function getMeanChange(records) {
  return getMeanPercent(records.map(({ change }) => ({ percent: change }))) || 0;
}

/**
 * One project's progress by department and by node. Each `change` is the percentage points that
 * `activity`, the project's percent changes within a period, added.
 */
export function calculateProgress({ project, nodes, departmentProgress, activity = [], today }) {
  const activityByProgressId = groupBy(activity, ({ details }) => details.progressId);
  const records = departmentProgress.map(record => ({
    ...record,
    change: (activityByProgressId.get(record.id) ?? []).reduce(
      (sum, { details }) => sum + details.newPercent - details.oldPercent,
      0,
    ),
  }));
  const recordsByNodeId = groupBy(records, record => record.nodeId);
  const nodeLabels = getNodeLabels(nodes);
  const nodeRows = getLeafNodes(sortNodes(nodes)).map(node => {
    const nodeRecords = recordsByNodeId.get(node.id) ?? [];
    return {
      ...node,
      label: nodeLabels.get(node.id),
      records: nodeRecords,
      change: getMeanChange(nodeRecords),
      isOverdue: getNodeRisk(node, node.percent, today) === 'overdue',
    };
  });
  const countedRecords =
    nodes.length > 0
      ? nodeRows.flatMap(row => row.records)
      : (recordsByNodeId.get(project.id) ?? []);
  const recordsByDepartment = groupBy(countedRecords, record => record.department);
  const departments = [...new Set([...project.departments, ...recordsByDepartment.keys()])]
    .filter(name => recordsByDepartment.has(name))
    .map(name => ({
      name,
      percent: getMeanPercent(recordsByDepartment.get(name)),
      change: getMeanChange(recordsByDepartment.get(name)),
    }));
  return {
    percent: getProjectPercent(project, nodes),
    change: getMeanChange(nodes.length > 0 ? nodeRows : countedRecords),
    departments,
    nodeRows,
    nodeLabels,
  };
}

export function listDepartmentBars(departments) {
  return departments.map(({ name, percent, change }) => ({
    label: name,
    percent,
    valueText: `${percent}%`,
    change,
  }));
}

export function getNodeProgressTitle(nodeRows) {
  return `Progress by ${nodeRows.some(row => row.type === 'episode') ? 'episode' : 'branch'}`;
}

export function buildProgressGrid({ departments, nodeRows }) {
  const columns = departments.map(({ name }) => name);
  const rows = nodeRows.map(({ label, records, percent, change, isOverdue }) => ({
    label,
    percents: columns.map(
      name => records.find(record => record.department === name)?.percent ?? null,
    ),
    percent,
    change,
    isOverdue,
  }));
  const grid = {
    type: 'grid',
    title: getNodeProgressTitle(nodeRows),
    legend: GRID_LEGEND,
    columns,
    rows,
  };
  return rows.length > 0 && columns.length > 0 && grid;
}
