import { sortBy } from '../arrays.js';
import { addDays, countDaysBetween } from '../dates.js';
import { calculateProgress } from './calculateProgress.js';
import { createOverduePredicate, getDeliveryLabel, sortByDueDate } from './deliveryRows.js';

const UPCOMING_DAY_COUNT = 14;

/** Each delivery's moves to sent, accepted or rejected within the period, oldest first. */
function listEvents(delivery, { isInPeriod, getDate }) {
  // The first entry records the creation, which for an imported delivery may have any status.
  return delivery.history
    .slice(1)
    .filter(entry => entry.status !== 'pending')
    .map(({ status, version, at }) => ({ ...delivery, status, version, at, date: getDate(at) }))
    .filter(event => isInPeriod(event.date));
}

function listUpcomingItems({ project, progress, deliveries, today }) {
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  const items = [
    ...deliveries
      .filter(delivery => delivery.status === 'pending')
      .map(delivery => ({
        label: getDeliveryLabel(delivery, progress.nodeLabels),
        detail: delivery.recipient && `To ${delivery.recipient}`,
        dueDate: delivery.dueDate,
      })),
    ...progress.nodeRows
      .filter(row => row.percent < 100)
      .map(({ label, percent, dueDate }) => ({ label, detail: `${percent}% complete`, dueDate })),
    project.status !== 'delivered' && {
      label: 'Final delivery',
      detail: project.name,
      dueDate: project.deliveryDate,
    },
  ];
  return sortBy(
    items.filter(({ dueDate }) => dueDate && dueDate >= today && dueDate <= lastDate),
    item => item.dueDate,
  );
}

/** The state of one project on `today`, and what changed from `request.from` to `request.to`. */
export function calculateProjectStatus(records, { request, today, getDate }) {
  const { project } = records;
  const isInPeriod = date => date >= request.from && date <= request.to;
  const activity = records.activity.filter(({ occurredAt }) => isInPeriod(getDate(occurredAt)));
  const progress = calculateProgress({ ...records, activity, today });
  const deliveries = sortByDueDate(records.deliveries);
  const eventLists = deliveries.map(delivery => listEvents(delivery, { isInPeriod, getDate }));
  const waitingDeliveries = deliveries
    .filter(({ status, recipientType }) => status === 'sent' && recipientType === 'client')
    .map(delivery => {
      // A delivery that was imported as sent has no `sentAt`.
      const sentDate = delivery.sentAt && getDate(delivery.sentAt);
      return {
        ...delivery,
        sentDate,
        waitingDayCount: sentDate && countDaysBetween(sentDate, today),
      };
    });
  return {
    project,
    progress,
    deliveries,
    remainingDayCount: countDaysBetween(today, project.deliveryDate),
    waitingDeliveries: sortBy(waitingDeliveries, delivery => delivery.sentAt ?? Infinity),
    overdueDeliveries: deliveries.filter(createOverduePredicate(today)),
    events: eventLists.flat(),
    latestEvents: sortBy(
      eventLists.flatMap(events => events.slice(-1)),
      event => event.at,
    ),
    upcomingItems: listUpcomingItems({ project, progress, deliveries, today }),
  };
}
