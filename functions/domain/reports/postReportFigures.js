import { formatCount, formatSize } from '../format.js';
import { formatHoursFigure } from './buildHoursReport.js';

/** Each figure has the `id` of the part of `calculatePostReport`'s result that it shows. */
export function listPostReportFigures({
  project,
  progress,
  deliveries,
  tasks,
  checklist,
  hours,
  storage,
}) {
  return [
    {
      id: 'progress',
      label: 'Progress',
      value: `${progress.percent}%`,
      caption: formatCount(project.departments.length, 'department'),
      tone: 'info',
    },
    {
      id: 'deliveries',
      label: 'Deliveries',
      value: `${deliveries.acceptedCount} of ${deliveries.totalCount}`,
      caption: `accepted, ${deliveries.overdueCount} overdue`,
    },
    {
      id: 'tasks',
      label: 'Open tasks',
      value: String(tasks.openCount),
      caption: `${tasks.overdueCount} overdue`,
    },
    checklist && {
      id: 'checklist',
      label: 'Checklists',
      value: `${checklist.percent}%`,
      caption: `${checklist.doneCount} of ${checklist.totalCount} ticked`,
    },
    hours && {
      id: 'hours',
      label: hours.label,
      value: formatHoursFigure(hours.minutes),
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

export function listStorageBars({ sizeGb, statusTotals }) {
  return statusTotals.map(total => ({
    label: `${total.label} · ${formatCount(total.count, 'drive')}`,
    percent: Math.round((100 * total.sizeGb) / (sizeGb || 1)),
    valueText: formatSize(total.sizeGb),
  }));
}
