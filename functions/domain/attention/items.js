import { groupBy } from '../arrays.js';
import { isAssetOverdue } from '../dataCentre/custody.js';
import { formatCount, formatDueDate, joinParts } from '../format.js';
import { canCoordinate } from '../permissions.js';
import { getMeanPercent, getProjectPercent } from '../projects/progress.js';
import { isTaskOverdue } from '../tasks/rules.js';
import {
  countWaitingDays,
  createDeliveryRiskClassifier,
  getNodeRisk,
  getProjectRisk,
  isProjectInProgress,
} from './risks.js';

// An item is `{ id, type, risk, projectId, recordId, title, subtitle, sortKey }`. Its text says
// why it is listed.

const RISK_ORDER = ['rejected', 'overdue', 'waiting', 'due_soon'];

function buildItem({ type, risk, record, dueDate, title, details }) {
  return {
    id: `${type}-${record.id}`,
    type,
    risk,
    projectId: record.projectId,
    recordId: record.id,
    title,
    subtitle: joinParts(...details),
    sortKey: `${RISK_ORDER.indexOf(risk)}${dueDate}${title}`,
  };
}

/** "Reel 4 is due tomorrow" or "Reel 4 is 2 days overdue". */
function describeDueDate(name, dueDate, today) {
  return `${name} is ${formatDueDate(dueDate, today).replace('Due', 'due')}`;
}

/** Episode numbers repeat between seasons, so an episode is named with its branch. */
function getBranchTitle(node, nodesById) {
  return nodesById.get(node?.parentId)?.title;
}

function describeDelivery(delivery, risk, clock) {
  const { title, dueDate, qcNotes, recipientType } = delivery;
  if (risk === 'rejected') {
    const detail = qcNotes.length > 0 && formatCount(qcNotes.length, 'QC note');
    return { title: `${title} was rejected`, detail };
  }
  if (risk === 'waiting') {
    const detail = `waiting ${formatCount(countWaitingDays(delivery, clock), 'day')}`;
    return { title: `${title} is with the ${recipientType}`, detail };
  }
  return { title: describeDueDate(title, dueDate, clock.today), detail: 'not sent yet' };
}

function listDeliveryItems({ project, nodesById, deliveries, isResponsible, clock }) {
  const getRisk = createDeliveryRiskClassifier(clock);
  return deliveries.flatMap(delivery => {
    const risk = getRisk(delivery);
    const node = nodesById.get(delivery.nodeId);
    if (!risk || !isResponsible([delivery.assigneeUid, ...(node ?? project).leadUids])) {
      return [];
    }
    const { title, detail } = describeDelivery(delivery, risk, clock);
    const details = [project.name, getBranchTitle(node, nodesById), node?.title, detail];
    const { dueDate } = delivery;
    return buildItem({ type: 'delivery', risk, record: delivery, dueDate, title, details });
  });
}

function listTaskItems({ project, nodesById, tasks, isResponsible, clock: { today } }) {
  return tasks
    .filter(task => isTaskOverdue(task, today) && isResponsible([task.assigneeUid]))
    .map(task =>
      buildItem({
        type: 'task',
        risk: 'overdue',
        record: task,
        dueDate: task.dueDate,
        title: task.title,
        details: [
          `Task ${formatDueDate(task.dueDate, today)}`,
          project.name,
          nodesById.get(task.nodeId)?.title,
        ],
      }),
    );
}

function listNodeItems({ project, nodes, nodesById, isResponsible, clock: { today } }) {
  const childrenByParentId = groupBy(nodes, node => node.parentId);
  return nodes.flatMap(node => {
    const { dueDate } = node;
    const leaves = childrenByParentId.get(node.id) ?? [node];
    const percent = getMeanPercent(leaves);
    const risk = getNodeRisk(node, percent, today);
    if (!risk || !isResponsible(leaves.flatMap(leaf => leaf.leadUids))) {
      return [];
    }
    const title = describeDueDate(node.title, dueDate, today);
    const details = [project.name, getBranchTitle(node, nodesById), `${percent}% done`];
    return buildItem({ type: 'node', risk, record: node, dueDate, title, details });
  });
}

function listProjectItems({ project, nodes, isResponsible, clock: { today } }) {
  const percent = getProjectPercent(project, nodes);
  const risk = getProjectRisk(project, percent, today);
  if (!risk || !isResponsible([project, ...nodes].flatMap(record => record.leadUids))) {
    return [];
  }
  const dueDate = project.deliveryDate;
  const title = describeDueDate(project.name, dueDate, today);
  const details = [project.client, `${percent}% done`];
  return [buildItem({ type: 'project', risk, record: project, dueDate, title, details })];
}

/** A coordinator is responsible for everything, and a member for what names their uid. */
function createResponsibilityCheck(member) {
  return uids => canCoordinate(member) || uids.includes(member.uid);
}

/** What needs the attention of `member` in one project. `clock` is `{ today, utcOffsetMinutes }`. */
export function listAttentionItems({ project, nodes, tasks, deliveries }, member, clock) {
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  const isResponsible = createResponsibilityCheck(member);
  const scope = { project, nodes, nodesById, tasks, deliveries, isResponsible, clock };
  return [
    ...listDeliveryItems(scope),
    ...listTaskItems(scope),
    ...(isProjectInProgress(project) ? listNodeItems(scope) : []),
    ...listProjectItems(scope),
  ];
}

export function listDriveItems(assets, member, today) {
  const isResponsible = createResponsibilityCheck(member);
  return assets
    .filter(asset => isAssetOverdue(asset, today) && isResponsible([asset.custody.holderUid]))
    .map(asset => {
      const { dueBackDate: dueDate, vendorName } = asset.custody;
      const title = describeDueDate(asset.label, dueDate, today);
      const details = ['Drive not returned', vendorName && `with ${vendorName}`];
      return buildItem({ type: 'drive', risk: 'overdue', record: asset, dueDate, title, details });
    });
}
