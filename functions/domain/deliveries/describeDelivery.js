import { formatCount } from '../format.js';
import { DELIVERY_STATUS_LABELS } from '../labels.js';
import { formatQcNotes } from './qcNotes.js';

/** "IMF master" or "IMF master v2". */
export function getVersionedTitle({ title, version }) {
  return version > 1 ? `${title} v${version}` : title;
}

/** The "Not saved" list's labels for those of the payload's `fields` that the user filled in. */
export function describeDeliveryFields(fields) {
  const valuesByLabel = {
    Title: fields.title,
    Status: DELIVERY_STATUS_LABELS[fields.status],
    Format: fields.format,
    Recipient: fields.recipient,
    Due: fields.dueDate,
    Time: fields.dueTime,
    Link: fields.link,
    Reason: fields.reason,
    Notes: formatQcNotes(fields.qcNotes ?? []),
  };
  return Object.fromEntries(Object.entries(valuesByLabel).filter(([, value]) => value));
}

export function buildDeliveryActivity({ id, projectId, nodeId }, summary, details = {}) {
  return { projectId, nodeId, summary, details: { deliveryId: id, ...details } };
}

export function formatDeliveryCount(count) {
  return formatCount(count, 'delivery', 'deliveries');
}
