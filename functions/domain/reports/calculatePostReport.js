import { groupBy } from '../arrays.js';
import { listStorageTotalsBy, sumSizeGb } from '../dataCentre/totals.js';
import { summarizeDeliveries } from '../deliveries/summary.js';
import { DATA_ASSET_STATUS_LABELS, TASK_STATUS_LABELS } from '../labels.js';
import { sortNodes } from '../projects/nodes.js';
import { isTaskOpen, isTaskOverdue } from '../tasks/rules.js';
import { sumMinutes } from '../workHours/totals.js';
import { listDeliverySegments } from './blocks.js';
import { listLabelledTotals } from './buildHoursReport.js';
import { calculateProgress } from './calculateProgress.js';
import { createOverduePredicate } from './deliveryRows.js';

const TASK_TONES = { done: 'success', doing: 'info', todo: 'neutral' };

function calculateTasks(tasks, today) {
  return {
    totalCount: tasks.length,
    openCount: tasks.filter(isTaskOpen).length,
    overdueCount: tasks.filter(task => isTaskOverdue(task, today)).length,
    segments: Object.entries(TASK_TONES).map(([status, tone]) => ({
      label: TASK_STATUS_LABELS[status],
      count: tasks.filter(task => task.status === status).length,
      tone,
    })),
  };
}

function calculateDeliveries(deliveries, today) {
  return {
    totalCount: deliveries.length,
    acceptedCount: summarizeDeliveries(deliveries).counts.accepted,
    overdueCount: deliveries.filter(createOverduePredicate(today)).length,
    segments: listDeliverySegments(deliveries),
  };
}

function countTicks(items) {
  const doneCount = items.filter(item => item.done).length;
  const percent = Math.round((100 * doneCount) / (items.length || 1));
  return { totalCount: items.length, doneCount, percent };
}

function calculateChecklist({ project, nodes, checklistItems }, { nodeLabels }) {
  const itemsByNodeId = groupBy(checklistItems, item => item.nodeId);
  const nodeRows = [project, ...sortNodes(nodes)]
    .filter(({ id }) => itemsByNodeId.has(id))
    .map(({ id }) => ({
      id,
      label: nodeLabels.get(id) ?? 'Whole project',
      ...countTicks(itemsByNodeId.get(id)),
    }));
  return { ...countTicks(checklistItems), nodeRows };
}

function calculateHours(entries, { namesByUid, scope }) {
  return {
    label: scope.hasTeamHours ? 'Hours' : 'Your hours',
    minutes: sumMinutes(entries),
    personTotals: listLabelledTotals(entries, 'uid', namesByUid),
  };
}

function calculateStorage(assets) {
  const statusTotals = listStorageTotalsBy(assets, 'status').map(total => ({
    ...total,
    label: DATA_ASSET_STATUS_LABELS[total.id],
  }));
  return { driveCount: assets.length, sizeGb: sumSizeGb(assets), statusTotals };
}

/**
 * The figures of one project, for the Post Report screen and for its export. `hours` and `storage`
 * are null unless `context.scope`, from `getReportScope`, has their section.
 */
export function calculatePostReport(records, context) {
  const { today, scope } = context;
  const progress = calculateProgress({ ...records, today });
  return {
    project: records.project,
    progress,
    deliveries: calculateDeliveries(records.deliveries, today),
    tasks: calculateTasks(records.tasks, today),
    checklist: calculateChecklist(records, progress),
    hours: scope.sections.includes('work_hours')
      ? calculateHours(records.workHours, context)
      : null,
    storage: scope.sections.includes('data_centre') ? calculateStorage(records.dataAssets) : null,
  };
}
