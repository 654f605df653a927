import { buildCreate, buildUpdate } from '../changes.js';
import { DAY_MS, getDateAt, HOUR_MS } from '../dates.js';
import { buildDelivery } from '../deliveries/buildDelivery.js';
import { getTransitionFields } from '../deliveries/transitions.js';
import { formatDate, joinParts } from '../format.js';
import { DELIVERY_STATUS_LABELS } from '../labels.js';
import { Refusal } from '../Refusal.js';
import { buildOutcome, getChangedValues } from './outcomes.js';

const REJECTION = { reason: 'Marked as rejected in an imported spreadsheet', qcNotes: [] };

// A file gives no time of day. 09:00 UTC is on the same date from Los Angeles to Auckland.
const SENT_TIME_MS = 9 * HOUR_MS;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** The row's sent date as an instant, or null if it has none or if `status` is not a sent one. */
function getSentAt({ occurredAt }, { sentDate }, status) {
  if (!sentDate || status === 'pending') {
    return null;
  }
  if (sentDate > getDateAt(occurredAt, MAX_UTC_OFFSET_MINUTES)) {
    throw new Refusal('invalid', `Sent date: ${formatDate(sentDate)} is in the future`);
  }
  return Date.parse(sentDate) + SENT_TIME_MS;
}

function describeValues({ format, recipient, dueDate, status, version }, sentDate) {
  return joinParts(
    DELIVERY_STATUS_LABELS[status],
    version > 1 && `v${version}`,
    dueDate && `due ${formatDate(dueDate)}`,
    sentDate && `sent ${formatDate(sentDate)}`,
    format,
    recipient && `to ${recipient}`,
  );
}

/** The row keeps its status. `sentAt` stays null unless the row has a sent date. */
export function planNewDelivery(context, row, { id, projectId }) {
  const { nodeId, title, format = '', recipient = '', dueDate, sentDate, version } = row.values;
  const status = row.values.status ?? (sentDate ? 'sent' : 'pending');
  const sentAt = getSentAt(context, row.values, status);
  const delivery = buildDelivery(context, {
    id,
    projectId,
    nodeId,
    title,
    format,
    recipient,
    dueDate,
    status,
    sentAt,
    version: version ?? 1,
  });
  const detail = describeValues(delivery, sentAt && sentDate);
  return buildOutcome(row, 'new', detail, [buildCreate('deliveries', delivery)]);
}

/** True if the row's version, or without one its sent date, is that of an earlier version. */
function isOutdated({ status, version, sentDate }, delivery) {
  if (version) {
    const isNextVersion = status === 'pending' && delivery.status === 'rejected';
    return version < delivery.version + Number(isNextVersion);
  }
  const previousEntry = delivery.history.findLast(entry => entry.version < delivery.version);
  return (
    Boolean(sentDate && previousEntry) &&
    status !== 'pending' &&
    sentDate < getDateAt(previousEntry.at, 0)
  );
}

function getStatusFields(context, values, delivery) {
  const { status, dueDate } = values;
  if (isOutdated(values, delivery)) {
    throw new Refusal(
      'invalid',
      `This row is out of date: v${delivery.version} is ${delivery.status} in Postreel`,
    );
  }
  if (status === delivery.status) {
    return {};
  }
  return getTransitionFields(context, delivery, {
    status,
    dueDate,
    ...(status === 'rejected' && REJECTION),
  });
}

/** A recorded time within a day of the row's date is more exact than the row, so it stays. */
function getSentFields(context, values, delivery, status) {
  const sentAt = getSentAt(context, values, status);
  return sentAt && Math.abs(sentAt - (delivery.sentAt ?? 0)) >= DAY_MS ? { sentAt } : {};
}

export function planDeliveryUpdate(context, row, delivery) {
  const { values } = row;
  const isSentByDate = values.sentDate && delivery.status === 'pending';
  const status = values.status ?? (isSentByDate ? 'sent' : delivery.status);
  const statusFields = getStatusFields(context, { ...values, status }, delivery);
  const sentFields = getSentFields(context, values, delivery, status);
  const fields = {
    ...getChangedValues(delivery, values, ['format', 'recipient', 'dueDate']),
    ...statusFields,
    ...sentFields,
  };
  if (Object.keys(fields).length === 0) {
    return buildOutcome(row, 'unchanged');
  }
  const update = buildUpdate('deliveries', delivery, fields);
  const detail = describeValues(fields, sentFields.sentAt && values.sentDate);
  return buildOutcome(row, 'updated', `Now ${detail}`, [update]);
}
