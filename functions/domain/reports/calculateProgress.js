import { groupBy } from '../arrays.js';
import { getNodeRisk } from '../attention/risks.js';
import { sortNodes } from '../projects/nodes.js';
import { getMeanPercent, getProjectPercent } from '../projects/progress.js';
import { buildProgressTable } from '../projects/progressTable.js';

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

/** Copies of `records` whose `percent` is the percentage points that `activity` added. */
function listChangeRecords(records, activity) {
  const activityByProgressId = groupBy(activity, ({ details }) => details.progressId);
  return records.map(record => ({
    ...record,
    percent: (activityByProgressId.get(record.id) ?? []).reduce(
      (sum, { details }) => sum + details.newPercent - details.oldPercent,
      0,
    ),
  }));
}

/**
 * One project's progress by department and by node. Each `change` is the percentage points that
 * `activity`, the project's percent changes within a period, added. A node has one item in `cells`
 * for each department, or null if it lacks that department.
 */
export function calculateProgress({ project, nodes, departmentProgress, activity = [], today }) {
  const scope = { project, nodeId: project.id, nodes: sortNodes(nodes) };
  const table = buildProgressTable({ ...scope, progressRecords: departmentProgress });
  const changeTable = buildProgressTable({
    ...scope,
    progressRecords: listChangeRecords(departmentProgress, activity),
  });
  const nodeLabels = getNodeLabels(nodes);
  const nodeRows = table.rows.flatMap(({ node, isGroup, cells }, rowIndex) => {
    const changeCells = changeTable.rows[rowIndex].cells;
    const row = {
      ...node,
      label: nodeLabels.get(node.id),
      cells: cells.map(
        (cell, index) => cell && { percent: cell.percent, change: changeCells[index].percent },
      ),
      change: getMeanPercent(changeCells.filter(Boolean)),
      isOverdue: getNodeRisk(node, node.percent, today) === 'overdue',
    };
    return isGroup ? [] : [row];
  });
  const departments = table.departments.map(({ name, percent }, index) => ({
    name,
    percent,
    change: changeTable.departments[index].percent,
  }));
  const parts = nodes.length > 0 ? nodeRows : departments;
  return {
    percent: getProjectPercent(project, nodes),
    change: getMeanPercent(parts.map(({ change }) => ({ percent: change }))),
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
  const rows = nodeRows.map(({ label, cells, percent, change, isOverdue }) => ({
    label,
    percents: cells.map(cell => cell?.percent ?? null),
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
