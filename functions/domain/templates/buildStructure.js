// A structure is `{ nodes, deliveries, checklistTexts }`, as `createProjectFromTemplate` takes it.
// `target` holds the new project's `projectId`, `client`, `startDate` and `deliveryDate`.
import { groupBy, sortBy } from '../arrays.js';
import { addDays, countDaysBetween } from '../dates.js';
import { BUILT_IN_TEMPLATES } from './builtInTemplates.js';

const MAX_NODE_INTERVAL_DAY_COUNT = 7;
const NO_CONTENTS = { deliveries: [], checklistTexts: [] };

function shiftDate(date, dayCount, earliestDate) {
  const shiftedDate = addDays(date, dayCount);
  return shiftedDate < earliestDate ? earliestDate : shiftedDate;
}

function buildTemplateContents(template, dueDate, { client, startDate }) {
  return {
    deliveries: template.deliveries.map(([title, format, leadDayCount]) => ({
      title,
      format,
      recipient: client,
      recipientType: 'client',
      dueDate: shiftDate(dueDate, -leadDayCount, startDate),
    })),
    checklistTexts: template.checklistTexts,
  };
}

/** The last node is due on the delivery date, and the others weekly before it, or closer to fit. */
export function buildTemplateStructure(kind, nodeCount, target) {
  const { projectId, startDate, deliveryDate } = target;
  const template = BUILT_IN_TEMPLATES[kind];
  const hasNodeContents = template.hasNodeContents && nodeCount > 0;
  const intervalDayCount = Math.min(
    MAX_NODE_INTERVAL_DAY_COUNT,
    countDaysBetween(startDate, deliveryDate) / nodeCount,
  );
  const nodes = Array.from({ length: nodeCount }, (_, index) => {
    const dueDate = addDays(deliveryDate, -Math.floor((nodeCount - 1 - index) * intervalDayCount));
    return {
      nodeId: `${projectId}-n${index}`,
      parentId: null,
      type: template.nodeType,
      title: `${template.nodeNoun} ${index + 1}`,
      number: index + 1,
      dueDate: hasNodeContents ? dueDate : null,
      ...(hasNodeContents ? buildTemplateContents(template, dueDate, target) : NO_CONTENTS),
    };
  });
  return {
    nodes,
    ...(hasNodeContents ? NO_CONTENTS : buildTemplateContents(template, deliveryDate, target)),
  };
}

/** Copies what was planned, never its state. A redelivery repeats another delivery, so it is left out. */
function copyContents({ deliveries = [], checklistItems = [] }, getDeliveryFields) {
  const originals = deliveries.filter(delivery => !delivery.previousDeliveryId);
  return {
    deliveries: sortBy(originals, delivery => delivery.dueDate + delivery.title).map(delivery => {
      const { title, format, recipient, recipientType } = delivery;
      const { language, durationSeconds, aspectRatio } = delivery;
      const fields = {
        title,
        format,
        recipient,
        recipientType,
        language,
        durationSeconds,
        aspectRatio,
      };
      return { ...fields, ...getDeliveryFields(delivery) };
    }),
    checklistTexts: sortBy(checklistItems, item => item.position).map(item => item.text),
  };
}

/** `source` is `{ project, nodes, deliveries, checklistItems }`. Dates keep their distance to delivery. */
export function copyProjectStructure(source, target) {
  const dayCount = countDaysBetween(source.project.deliveryDate, target.deliveryDate);
  const getDueDate = ({ dueDate }) => dueDate && shiftDate(dueDate, dayCount, target.startDate);
  const deliveriesByNodeId = groupBy(source.deliveries, delivery => delivery.nodeId);
  const itemsByNodeId = groupBy(source.checklistItems, item => item.nodeId);
  const newIds = new Map(
    source.nodes.map(({ id }, index) => [id, `${target.projectId}-n${index}`]),
  );

  const copyOwnContents = ({ id }) =>
    copyContents(
      { deliveries: deliveriesByNodeId.get(id), checklistItems: itemsByNodeId.get(id) },
      delivery => ({
        dueDate: getDueDate(delivery),
        recipient: delivery.recipientType === 'client' ? target.client : delivery.recipient,
      }),
    );

  const nodes = source.nodes.map(node => ({
    nodeId: newIds.get(node.id),
    parentId: newIds.get(node.parentId) ?? null,
    type: node.type,
    title: node.title,
    number: node.number,
    dueDate: getDueDate(node),
    ...copyOwnContents(node),
  }));
  return { nodes, ...copyOwnContents(source.project) };
}

/**
 * The contents of `source.node` for a new episode that is due on `dueDate`. `source` is as above,
 * with `node`. An episode without a due date counts as due on the project's delivery date.
 */
export function copyNodeContents({ project, node, deliveries, checklistItems }, dueDate) {
  const isOwn = record => record.nodeId === node.id;
  const dayCount = countDaysBetween(
    node.dueDate ?? project.deliveryDate,
    dueDate ?? project.deliveryDate,
  );
  return copyContents(
    { deliveries: deliveries.filter(isOwn), checklistItems: checklistItems.filter(isOwn) },
    delivery => ({ dueDate: addDays(delivery.dueDate, dayCount) }),
  );
}
