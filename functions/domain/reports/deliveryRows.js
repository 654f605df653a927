import { sortBy } from '../arrays.js';
import { createDeliveryRiskClassifier } from '../attention/risks.js';
import { getVersionedTitle } from '../deliveries/describeDelivery.js';
import { formatQcNotes } from '../deliveries/qcNotes.js';
import { joinParts } from '../format.js';

/** Returns a function that is true for a delivery that is still pending after its due date. */
export function createOverduePredicate(today) {
  const getRisk = createDeliveryRiskClassifier({ today, utcOffsetMinutes: 0 });
  return delivery => delivery.status === 'pending' && getRisk(delivery) === 'overdue';
}

export function sortByDueDate(deliveries) {
  return sortBy(deliveries, ({ dueDate, title }) => `${dueDate}${title}`);
}

/** "Episode 3 · IMF master v2". */
export function getDeliveryLabel(delivery, nodeLabels) {
  return joinParts(nodeLabels.get(delivery.nodeId), getVersionedTitle(delivery));
}

export function formatQcReasons({ rejectionReason, qcNotes }) {
  return [rejectionReason, formatQcNotes(qcNotes)].filter(Boolean).join('\n');
}

/** The reasons of the rejected `deliveries`, or false unless `request` asks for them. */
export function buildQcTable(request, deliveries, nodeLabels) {
  const rejectedDeliveries = deliveries.filter(delivery => delivery.status === 'rejected');
  if (!request.hasQcReasons || rejectedDeliveries.length === 0) {
    return false;
  }
  return {
    type: 'table',
    title: 'QC reasons',
    columns: [
      { label: 'Delivery', weight: 2 },
      { label: 'Reason', weight: 3 },
    ],
    rows: rejectedDeliveries.map(delivery => [
      getDeliveryLabel(delivery, nodeLabels),
      formatQcReasons(delivery),
    ]),
  };
}
