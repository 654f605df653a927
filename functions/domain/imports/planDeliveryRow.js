import { buildCreate, buildUpdate } from '../changes.js';
import { buildDelivery } from '../deliveries/buildDelivery.js';
import { getTransitionFields } from '../deliveries/transitions.js';
import { formatDate, joinParts } from '../format.js';
import { DELIVERY_STATUS_LABELS } from '../labels.js';
import { Refusal } from '../Refusal.js';
import { buildOutcome, getChangedValues } from './outcomes.js';

const REJECTION = { reason: 'Marked as rejected in an imported spreadsheet', qcNotes: [] };

function describeValues({ format, recipient, dueDate, status, version }) {
  return joinParts(
    DELIVERY_STATUS_LABELS[status],
    version > 1 && `v${version}`,
    dueDate && `due ${formatDate(dueDate)}`,
    format,
    recipient && `to ${recipient}`,
  );
}

/** The row keeps its status. The file gives no time of sending, so `sentAt` stays null. */
export function planNewDelivery(context, row, { id, projectId }) {
  const { nodeId, title, format = '', recipient = '', dueDate, status, version } = row.values;
  const delivery = buildDelivery(context, {
    id,
    projectId,
    nodeId,
    title,
    format,
    recipient,
    dueDate,
    status: status ?? 'pending',
    version: version ?? 1,
  });
  return buildOutcome(row, 'new', describeValues(delivery), [buildCreate('deliveries', delivery)]);
}

function getStatusFields(context, { status, version, dueDate }, delivery) {
  const isNextVersion = status === 'pending' && delivery.status === 'rejected';
  if (version && version < delivery.version + Number(isNextVersion)) {
    throw new Refusal(
      'invalid',
      `This row is out of date: v${delivery.version} is ${delivery.status} in Postreel`,
    );
  }
  if (!status || status === delivery.status) {
    return {};
  }
  return getTransitionFields(context, delivery, {
    status,
    dueDate,
    ...(status === 'rejected' && REJECTION),
  });
}

export function planDeliveryUpdate(context, row, delivery) {
  const fields = {
    ...getChangedValues(delivery, row.values, ['format', 'recipient', 'dueDate']),
    ...getStatusFields(context, row.values, delivery),
  };
  if (Object.keys(fields).length === 0) {
    return buildOutcome(row, 'unchanged');
  }
  const update = buildUpdate('deliveries', delivery, fields);
  return buildOutcome(row, 'updated', `Now ${describeValues(fields)}`, [update]);
}
