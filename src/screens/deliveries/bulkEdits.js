import { formatDeliveryCount } from '@postreel/functions/domain/deliveries/describeDelivery';
import { canTransition } from '@postreel/functions/domain/deliveries/transitions';
import { formatDate } from '@postreel/functions/domain/format';
import { ReasonSheet, RecipientSheet } from './bulkSheets';
import { DueDateSheet } from './DueDateSheet';

const STATUS_EDITS = [
  { status: 'sent', label: 'Mark as sent', icon: 'send' },
  { status: 'accepted', label: 'Mark as accepted', icon: 'check-circle-outline' },
  { status: 'rejected', label: 'Mark as rejected', icon: 'highlight-off', Sheet: ReasonSheet },
  { status: 'pending', label: 'Start the next version', icon: 'replay', Sheet: DueDateSheet },
];

function buildStatusEdit(selectedDeliveries, { status, ...edit }) {
  const deliveries = selectedDeliveries.filter(delivery => canTransition(delivery, status));
  const count = formatDeliveryCount(deliveries.length);
  return {
    ...edit,
    deliveries,
    mutationName: 'setDeliveriesStatus',
    buildPayload: values => ({
      transition: { status, ...values },
      versionsById: Object.fromEntries(deliveries.map(({ id, version }) => [id, version])),
    }),
    formatQuestion: () =>
      status === 'pending' ? `Start the next version of ${count}?` : `Mark ${count} as ${status}?`,
  };
}

/**
 * The edits that apply to at least one of `deliveries`. An edit with a `Sheet` first asks there for
 * the values that `buildPayload` and `formatQuestion` receive.
 */
export function listBulkEdits(deliveries) {
  const count = formatDeliveryCount(deliveries.length);
  const fieldEdit = {
    deliveries,
    mutationName: 'updateDeliveries',
    buildPayload: fields => ({ fields }),
  };
  return [
    ...STATUS_EDITS.map(edit => buildStatusEdit(deliveries, edit)),
    {
      ...fieldEdit,
      label: 'Set due date',
      icon: 'event',
      Sheet: DueDateSheet,
      formatQuestion: ({ dueDate }) => `Move ${count} to ${formatDate(dueDate)}?`,
    },
    {
      ...fieldEdit,
      label: 'Set recipient',
      icon: 'person-outline',
      Sheet: RecipientSheet,
      formatQuestion: ({ recipient }) => `Address ${count} to ${recipient}?`,
    },
    {
      label: 'Delete',
      icon: 'delete-outline',
      isDestructive: true,
      deliveries,
      mutationName: 'deleteDeliveries',
      buildPayload: () => ({}),
      formatQuestion: () => `Delete ${count} for everyone?`,
    },
  ].filter(edit => edit.deliveries.length > 0);
}
