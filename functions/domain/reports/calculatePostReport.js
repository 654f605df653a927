import { listStorageTotalsBy, sumSizeGb } from '../dataCentre/totals.js';
import { formatCount, formatMinutes, formatSize } from '../format.js';
import { DATA_ASSET_STATUS_LABELS, TASK_STATUS_LABELS } from '../labels.js';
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
    acceptedCount: deliveries.filter(delivery => delivery.status === 'accepted').length,
    overdueCount: deliveries.filter(createOverduePredicate(today)).length,
    segments: listDeliverySegments(deliveries),
  };
}

function calculateChecklist(items) {
  const doneCount = items.filter(item => item.done).length;
  const percent = Math.round((100 * doneCount) / (items.length || 1));
  return { totalCount: items.length, doneCount, percent };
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
  return {
    project: records.project,
    progress: calculateProgress({ ...records, today }),
    deliveries: calculateDeliveries(records.deliveries, today),
    tasks: calculateTasks(records.tasks, today),
    checklist: calculateChecklist(records.checklistItems),
    hours: scope.sections.includes('work_hours')
      ? calculateHours(records.workHours, context)
      : null,
    storage: scope.sections.includes('data_centre') ? calculateStorage(records.dataAssets) : null,
  };
}

/** Each figure has the `id` of the part of `calculatePostReport`'s result that it shows. */
export function listPostReportFigures({ progress, deliveries, tasks, checklist, hours, storage }) {
  return [
    {
      id: 'progress',
      label: 'Progress',
      value: `${progress.percent}%`,
      caption: formatCount(progress.departments.length, 'department'),
      tone: 'info',
    },
    {
      id: 'deliveries',
      label: 'Deliveries accepted',
      value: `${deliveries.acceptedCount} of ${deliveries.totalCount}`,
      caption: `${deliveries.overdueCount} overdue`,
    },
    {
      id: 'tasks',
      label: 'Open tasks',
      value: String(tasks.openCount),
      caption: `${tasks.overdueCount} overdue`,
    },
    {
      id: 'checklist',
      label: 'Checklists',
      value: `${checklist.percent}%`,
      caption: `${checklist.doneCount} of ${checklist.totalCount} ticked`,
    },
    hours && {
      id: 'hours',
      label: hours.label,
      value: formatMinutes(hours.minutes),
      caption: formatCount(hours.personTotals.length, 'person', 'people'),
    },
    storage && {
      id: 'storage',
      label: 'Storage',
      value: formatSize(storage.sizeGb),
      caption: formatCount(storage.driveCount, 'drive'),
    },
  ].filter(Boolean);
}

export function buildStorageBars({ sizeGb, statusTotals }) {
  const rows = statusTotals.map(total => ({
    label: `${total.label} · ${formatCount(total.count, 'drive')}`,
    percent: Math.round((100 * total.sizeGb) / (sizeGb || 1)),
    valueText: formatSize(total.sizeGb),
  }));
  return rows.length > 0 && { type: 'bars', title: 'Storage', rows };
}
