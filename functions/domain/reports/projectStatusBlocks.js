import { countDaysBetween } from '../dates.js';
import { formatDeliveryCount } from '../deliveries/describeDelivery.js';
import { formatCount, formatDate } from '../format.js';
import {
  buildBarsBlock,
  buildSegmentsBlock,
  buildStatusCell,
  formatChange,
  listDeliverySegments,
} from './blocks.js';
import { buildProgressGrid, listDepartmentBars } from './calculateProgress.js';
import { buildQcTable, getDeliveryLabel } from './deliveryRows.js';

const DELIVERY_COLUMNS = [
  { label: 'Delivery', weight: 7 },
  { label: 'Recipient', weight: 4 },
];

export function formatWaitingTime(dayCount) {
  if (dayCount === null) {
    return 'Sent';
  }
  return dayCount > 0 ? formatCount(dayCount, 'day') : 'Since today';
}

/** "3 sent, 2 accepted, 0 rejected". */
export function formatEventCounts(events) {
  return ['sent', 'accepted', 'rejected']
    .map(status => `${events.filter(event => event.status === status).length} ${status}`)
    .join(', ');
}

export function buildDeadlineFigure({ project, remainingDayCount }) {
  const figure = { label: 'Final delivery', caption: formatDate(project.deliveryDate) };
  if (project.status === 'delivered' || project.status === 'archived') {
    const isDelivered = project.status === 'delivered';
    return { ...figure, value: isDelivered ? 'Delivered' : 'Archived' };
  }
  const dayText = formatCount(Math.abs(remainingDayCount), 'day');
  if (remainingDayCount < 0) {
    return { ...figure, value: `${dayText} late`, tone: 'danger' };
  }
  return { ...figure, value: ['Today', 'Tomorrow'][remainingDayCount] ?? `In ${dayText}` };
}

export function formatPeriodChange(change) {
  const unit = Math.abs(change) === 1 ? 'point' : 'points';
  return change === 0 ? 'No change this period' : `${formatChange(change)} ${unit} this period`;
}

function describeLongestWait([delivery]) {
  if (!delivery) {
    return 'Nothing to review';
  }
  return delivery.sentDate ? `Since ${formatDate(delivery.sentDate)}` : 'To review';
}

function buildFigures(status) {
  const { progress, waitingDeliveries, overdueDeliveries, deliveries } = status;

  const figures = [
    {
      label: 'Overall progress',
      value: `${progress.percent}%`,
      caption: formatPeriodChange(progress.change),
      tone: 'info',
    },
    buildDeadlineFigure(status),
    {
      label: 'Waiting on the client',
      value: String(waitingDeliveries.length),
      caption: describeLongestWait(waitingDeliveries),
      ...(waitingDeliveries.length > 0 && { tone: 'review' }),
    },
    {
      label: 'Overdue',
      value: String(overdueDeliveries.length),
      caption: `of ${formatDeliveryCount(deliveries.length)}`,
      ...(overdueDeliveries.length > 0 && { tone: 'danger' }),
    },
  ];
  return { type: 'figures', figures };
}

/** `getCells(delivery)` returns the date and state cells, which `labels` name. */
function buildDeliveryTable({ title, labels, deliveries, nodeLabels, getCells }) {
  const columns = [...DELIVERY_COLUMNS, ...labels.map(label => ({ label, weight: 2.7 }))];
  const rows = deliveries.map(delivery => [
    getDeliveryLabel(delivery, nodeLabels),
    delivery.recipient,
    ...getCells(delivery),
  ]);
  return rows.length > 0 && { type: 'table', title, columns, rows };
}

function buildUpcomingTable({ upcomingItems }) {
  return {
    type: 'table',
    title: 'The next two weeks',
    columns: [
      { label: 'What', weight: 7 },
      { label: 'Detail', weight: 6.7 },
      { label: 'Due', weight: 2.7 },
    ],
    rows: upcomingItems.map(({ label, detail, dueDate }) => [label, detail, formatDate(dueDate)]),
    emptyText: 'Nothing is due in the next two weeks.',
  };
}

export function buildStatusBlocks(status, { request, today }) {
  const { progress, deliveries, events } = status;
  const { nodeLabels } = progress;
  return [
    buildFigures(status),
    buildDeliveryTable({
      title: 'Waiting on the client',
      labels: ['Sent', 'Waiting'],
      deliveries: status.waitingDeliveries,
      nodeLabels,
      getCells: ({ sentDate, waitingDayCount }) => [
        sentDate ? formatDate(sentDate) : '',
        { text: formatWaitingTime(waitingDayCount), tone: 'review' },
      ],
    }),
    buildBarsBlock('Progress by department', listDepartmentBars(progress.departments)),
    buildProgressGrid(progress),
    buildSegmentsBlock('All deliveries', listDeliverySegments(deliveries)),
    buildDeliveryTable({
      title: `This period: ${formatEventCounts(events)}`,
      labels: ['Date', 'Status'],
      deliveries: status.latestEvents,
      nodeLabels,
      getCells: event => [formatDate(event.date), buildStatusCell(event.status)],
    }),
    buildDeliveryTable({
      title: 'Overdue deliveries',
      labels: ['Due', 'Status'],
      deliveries: status.overdueDeliveries,
      nodeLabels,
      getCells: ({ dueDate }) => [
        formatDate(dueDate),
        { text: `${formatCount(countDaysBetween(dueDate, today), 'day')} late`, tone: 'danger' },
      ],
    }),
    buildQcTable(request, deliveries, nodeLabels),
    buildUpcomingTable(status),
  ];
}
