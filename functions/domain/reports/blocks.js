import { summarizeDeliveries } from '../deliveries/summary.js';
import { formatDate, joinParts } from '../format.js';
import { DELIVERY_STATUS_LABELS, PROJECT_STATUS_LABELS } from '../labels.js';

// A report is a list of blocks, which the PDF and the phone's preview both draw. By `type`:
//   figures         { figures: [{ label, value, caption, tone? }] }
//   bars            { title, rows: [{ label, percent, valueText, change? }] }
//   segments        { title, segments: [{ label, count, tone }] }
//   grid            { title, legend, columns, rows: [{ label, percents, percent, change, isOverdue }] }
//   table           { title, columns: [{ label, weight, align? }], rows, totalRow?, emptyText? }
//   note            { text }
//   projectHeading  { title, subtitle }
//   noData          { title, message }
// A table cell is a string, or `{ text, tone }` for a pill. A table's first column names the row.

export const NO_DATA_TEXT = 'No data';

const DELIVERY_TONES = {
  accepted: 'success',
  sent: 'review',
  rejected: 'danger',
  pending: 'neutral',
};

/** "+8", "−3", or empty for no change. */
export function formatChange(change) {
  return change === 0 ? '' : `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
}

export function getCellTone(percent, isOverdue) {
  if (percent === 100) {
    return 'success';
  }
  if (isOverdue) {
    return 'danger';
  }
  return percent > 0 ? 'info' : 'neutral';
}

/** Returns `formatDate` with a cache, since a long table repeats few dates. */
export function createDateFormatter() {
  const textsByDate = new Map();
  return date => {
    if (!textsByDate.has(date)) {
      textsByDate.set(date, formatDate(date));
    }
    return textsByDate.get(date);
  };
}

export function buildStatusCell(status) {
  return { text: DELIVERY_STATUS_LABELS[status], tone: DELIVERY_TONES[status] };
}

export function listDeliverySegments(deliveries) {
  const { counts } = summarizeDeliveries(deliveries);
  return Object.entries(DELIVERY_TONES).map(([status, tone]) => ({
    label: DELIVERY_STATUS_LABELS[status],
    count: counts[status],
    tone,
  }));
}

export function buildBarsBlock(title, rows) {
  return rows.length > 0 && { type: 'bars', title, rows };
}

export function buildSegmentsBlock(title, segments) {
  return segments.some(({ count }) => count > 0) && { type: 'segments', title, segments };
}

export function describeProject({ kind, client, status }) {
  return joinParts(kind, client && `For ${client}`, PROJECT_STATUS_LABELS[status]);
}

/** Omits the heading in a report of one project, whose masthead names it. */
export function buildProjectBlocks(project, request, blocks) {
  const heading = {
    type: 'projectHeading',
    title: project.name,
    subtitle: describeProject(project),
  };
  return [request.projectId === null && heading, ...blocks].filter(Boolean);
}
