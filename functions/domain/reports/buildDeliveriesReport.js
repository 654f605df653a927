import { formatDeliveryCount, getVersionedTitle } from '../deliveries/describeDelivery.js';
import { summarizeDeliveries } from '../deliveries/summary.js';
import { joinParts } from '../format.js';
import { DELIVERY_STATUS_LABELS } from '../labels.js';
import { buildProjectBlocks, buildStatusCell, createDateFormatter } from './blocks.js';
import { getNodeLabels } from './calculateProgress.js';
import {
  buildQcTable,
  createOverduePredicate,
  formatQcReasons,
  sortByDueDate,
} from './deliveryRows.js';
import { buildFigureLines, buildTextList } from './summaryText.js';

// The import of deliveries recognizes these headers.
const CSV_COLUMNS = [
  'Project',
  'Episode',
  'Title',
  'Format',
  'Recipient',
  'Due date',
  'Status',
  'Version',
  'Sent',
];

const TABLE_COLUMNS = [
  { label: 'Delivery', weight: 6.3 },
  { label: 'Format', weight: 3.6 },
  { label: 'Recipient', weight: 4.3 },
  { label: 'Due', weight: 2.8 },
  { label: 'Sent', weight: 2.8 },
  { label: 'Status', weight: 2.5 },
];

function listRows({ nodes, deliveries }, { today, getDate }) {
  const nodeLabels = getNodeLabels(nodes);
  const isOverdue = createOverduePredicate(today);
  const rows = sortByDueDate(deliveries).map(delivery => ({
    delivery,
    episode: nodeLabels.get(delivery.nodeId) ?? '',
    sentDate: delivery.sentAt === null ? '' : getDate(delivery.sentAt),
    isOverdue: isOverdue(delivery),
  }));
  return { nodeLabels, rows };
}

function getRowLabel({ episode, delivery }) {
  return joinParts(episode, getVersionedTitle(delivery));
}

function buildFigures(rows) {
  const { counts } = summarizeDeliveries(rows.map(row => row.delivery));
  const overdueCount = rows.filter(row => row.isOverdue).length;
  const figures = [
    ['Accepted', counts.accepted, `of ${rows.length} due in the period`, 'success'],
    ['Sent', counts.sent, 'awaiting a reply', 'review'],
    ['Rejected', counts.rejected, 'to be redone', 'danger'],
    ['Pending', counts.pending, `${overdueCount} overdue`, overdueCount > 0 && 'warning'],
  ].map(([label, count, caption, tone]) => ({
    label,
    value: String(count),
    caption,
    ...(count > 0 && tone && { tone }),
  }));
  return { type: 'figures', figures };
}

function buildTable(rows, formatDate) {
  return {
    type: 'table',
    title: formatDeliveryCount(rows.length),
    columns: TABLE_COLUMNS,
    rows: rows.map(row => [
      getRowLabel(row),
      row.delivery.format,
      row.delivery.recipient,
      formatDate(row.delivery.dueDate),
      row.sentDate && formatDate(row.sentDate),
      row.isOverdue ? { text: 'Overdue', tone: 'danger' } : buildStatusCell(row.delivery.status),
    ]),
  };
}

function buildCsvRow(project, { delivery, episode, sentDate }, { hasQcReasons }) {
  const { title, format, recipient, dueDate, status, version } = delivery;
  const statusLabel = DELIVERY_STATUS_LABELS[status];
  const row = [
    project.name,
    episode,
    title,
    format,
    recipient,
    dueDate,
    statusLabel,
    version,
    sentDate,
  ];
  return hasQcReasons ? [...row, status === 'rejected' ? formatQcReasons(delivery) : ''] : row;
}

/** `projectRecords` hold the deliveries that are due in the period. */
export function buildDeliveriesReport(projectRecords, context) {
  const { request } = context;
  const formatDate = createDateFormatter();
  const groups = projectRecords
    .filter(({ deliveries }) => deliveries.length > 0)
    .map(records => ({ ...records, ...listRows(records, context) }));
  const allRows = groups.flatMap(({ rows }) => rows);
  const figures = buildFigures(allRows);
  return {
    projectIds: groups.map(({ project }) => project.id),
    blocks: [
      figures,
      ...groups.flatMap(({ project, rows, deliveries, nodeLabels }) =>
        buildProjectBlocks(project, request, [
          buildTable(rows, formatDate),
          buildQcTable(request, deliveries, nodeLabels),
        ]),
      ),
    ],
    csvColumns: request.hasQcReasons ? [...CSV_COLUMNS, 'QC reason'] : CSV_COLUMNS,
    csvRows: groups.flatMap(({ project, rows }) =>
      rows.map(row => buildCsvRow(project, row, request)),
    ),
    textLines: [
      ...buildFigureLines(figures),
      ...buildTextList('Overdue', allRows.filter(row => row.isOverdue).map(getRowLabel)),
    ],
  };
}
