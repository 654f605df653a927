import { countDaysBetween } from '@postreel/functions/domain/dates';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { getLocalDate } from '../../store/clock/clockSlice';

export const RECIPIENT_TYPE_LABELS = { client: 'Client', vendor: 'Vendor' };

/** "IMF master" or "IMF master · v2". */
export function formatDeliveryTitle({ title, version }) {
  return joinParts(title, version > 1 && `v${version}`);
}

export function isOverdue(delivery, today) {
  return delivery.status === 'pending' && delivery.dueDate < today;
}

/** "with the client for 2 days" once it is sent, otherwise "to Platform QC". */
export function formatRecipient({ status, sentAt, recipient, recipientType }, today) {
  if (status !== 'sent' || !sentAt) {
    return recipient && `to ${recipient}`;
  }
  const dayCount = countDaysBetween(getLocalDate(sentAt), today);
  const duration = dayCount > 0 ? `for ${formatCount(dayCount, 'day')}` : 'since today';
  return `with the ${recipientType} ${duration}`;
}

const LISTED_TITLE_COUNT = 3;

/** "Tamil 30 s, Tamil 20 s, Tamil 15 s and 9 more". */
export function formatTitleList(deliveries) {
  const titles = deliveries.slice(0, LISTED_TITLE_COUNT).map(delivery => delivery.title);
  const otherCount = deliveries.length - titles.length;
  return otherCount > 0 ? `${titles.join(', ')} and ${otherCount} more` : titles.join(', ');
}
