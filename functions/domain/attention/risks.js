import { addDays, countDaysBetween, getDateAt } from '../dates.js';
import { formatDueDate } from '../format.js';

const NEAR_DUE_DAY_COUNT = 7;
const NEARLY_DONE_PERCENT = 80;
const DELIVERY_DUE_SOON_DAY_COUNT = 2;
const MAX_CLIENT_WAIT_DAY_COUNT = 3;

export const RISK_TONES = {
  rejected: 'danger',
  overdue: 'danger',
  due_soon: 'warning',
  waiting: 'review',
};

/** `overdue` if unfinished after `node.dueDate`, `due_soon` if under 80% within a week of it, or null. */
export function getNodeRisk({ dueDate }, percent, today) {
  if (!dueDate || percent >= 100) {
    return null;
  }
  if (dueDate < today) {
    return 'overdue';
  }
  const isNear = countDaysBetween(today, dueDate) <= NEAR_DUE_DAY_COUNT;
  return isNear && percent < NEARLY_DONE_PERCENT ? 'due_soon' : null;
}

export function isProjectInProgress(project) {
  return project.status === 'planning' || project.status === 'in_post';
}

export function getProjectRisk(project, percent, today) {
  return isProjectInProgress(project)
    ? getNodeRisk({ dueDate: project.deliveryDate }, percent, today)
    : null;
}

export function countWaitingDays({ sentAt }, { today, utcOffsetMinutes }) {
  return countDaysBetween(getDateAt(sentAt, utcOffsetMinutes), today);
}

/** Returns a function from a delivery to `rejected`, `overdue`, `due_soon`, `waiting` or null. */
export function createDeliveryRiskClassifier(clock) {
  const lastDueSoonDate = addDays(clock.today, DELIVERY_DUE_SOON_DAY_COUNT);
  return delivery => {
    const { status, dueDate, sentAt } = delivery;
    if (status === 'rejected') {
      return 'rejected';
    }
    if (status === 'sent') {
      const isWaiting = sentAt && countWaitingDays(delivery, clock) > MAX_CLIENT_WAIT_DAY_COUNT;
      return isWaiting ? 'waiting' : null;
    }
    if (status !== 'pending' || !dueDate || dueDate > lastDueSoonDate) {
      return null;
    }
    return dueDate < clock.today ? 'overdue' : 'due_soon';
  };
}

/** The most pressing fact about a project, as `{ label, tone }` for a pill, or null. */
export function getProjectHighlight({ project, percent, deliveries, today }) {
  if (!isProjectInProgress(project)) {
    return null;
  }
  const risks = deliveries.map(createDeliveryRiskClassifier({ today, utcOffsetMinutes: 0 }));
  const deliveryRisk = ['rejected', 'overdue'].find(risk => risks.includes(risk));
  if (deliveryRisk) {
    const deliveryCount = risks.filter(risk => risk === deliveryRisk).length;
    return { label: `${deliveryCount} ${deliveryRisk}`, tone: RISK_TONES[deliveryRisk] };
  }
  const isImminent = percent < 100 && countDaysBetween(today, project.deliveryDate) <= 1;
  const risk = getProjectRisk(project, percent, today) ?? (isImminent ? 'due_soon' : null);
  return risk && { label: formatDueDate(project.deliveryDate, today), tone: RISK_TONES[risk] };
}
