import { formatDate } from '../format.js';
import { buildProjectBlocks } from './blocks.js';
import { calculateProjectStatus } from './calculateProjectStatus.js';
import { getDeliveryLabel } from './deliveryRows.js';
import {
  buildDeadlineFigure,
  buildStatusBlocks,
  formatEventCounts,
  formatPeriodChange,
  formatWaitingTime,
} from './projectStatusBlocks.js';
import { buildTextList } from './summaryText.js';

const CSV_COLUMNS = ['Project', 'Episode', 'Department', 'Progress %', 'Change', 'Due date'];
const ALL_DEPARTMENTS = 'All departments';

function buildCsvRows({ project, progress }) {
  return [
    ['', ALL_DEPARTMENTS, progress.percent, progress.change, project.deliveryDate],
    ...progress.departments.map(({ name, percent, change }) => ['', name, percent, change, '']),
    ...progress.nodeRows.flatMap(({ label, cells, percent, change, dueDate }) => [
      [label, ALL_DEPARTMENTS, percent, change, dueDate ?? ''],
      ...cells.flatMap((cell, index) =>
        cell ? [[label, progress.departments[index].name, cell.percent, cell.change, '']] : [],
      ),
    ]),
  ].map(row => [project.name, ...row]);
}

function buildProjectLines(status) {
  const { progress, events, overdueDeliveries, waitingDeliveries, upcomingItems } = status;
  const deadline = buildDeadlineFigure(status);
  return [
    `${progress.percent}% complete. ${formatPeriodChange(progress.change)}.`,
    `Final delivery: ${deadline.caption} (${deadline.value.toLowerCase()})`,
    `Deliveries: ${formatEventCounts(events)}, ${overdueDeliveries.length} overdue`,
    ...buildTextList(
      'Waiting on the client',
      waitingDeliveries.map(
        delivery =>
          `${getDeliveryLabel(delivery, progress.nodeLabels)} (${formatWaitingTime(delivery.waitingDayCount).toLowerCase()})`,
      ),
    ),
    ...buildTextList(
      'Next two weeks',
      upcomingItems.map(({ label, dueDate }) => `${label} (${formatDate(dueDate)})`),
    ),
  ];
}

function buildOverviewLine({ project, progress }) {
  return `${project.name}: ${progress.percent}%, delivers ${formatDate(project.deliveryDate)}`;
}

export function buildProjectStatusReport(projectRecords, context) {
  const { request } = context;
  const statuses = projectRecords.map(records => calculateProjectStatus(records, context));
  return {
    projectIds: statuses.map(({ project }) => project.id),
    blocks: statuses.flatMap(status =>
      buildProjectBlocks(status.project, request, buildStatusBlocks(status, context)),
    ),
    csvColumns: CSV_COLUMNS,
    csvRows: statuses.flatMap(buildCsvRows),
    textLines:
      request.projectId === null
        ? buildTextList('Projects', statuses.map(buildOverviewLine)).slice(1)
        : statuses.flatMap(buildProjectLines),
  };
}
