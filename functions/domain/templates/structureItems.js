import { groupBy } from '../arrays.js';
import { formatCount, joinParts } from '../format.js';

// An item is one line to tick or untick. It stands for every record of the structure with its key.
const getNodeKey = node =>
  node.type === 'branch' ? `branch:${node.nodeId}` : `episodes:${node.parentId}`;
const getDeliveryKey = delivery => `delivery:${delivery.title}`;
const getChecklistKey = text => `checklist:${text}`;

function buildItems(records, getKey, describeRecords) {
  return [...groupBy(records, getKey)].map(([key, group]) => ({ key, ...describeRecords(group) }));
}

function formatCopyCount(records) {
  return records.length > 1 ? `${records.length} in all` : '';
}

function describeNodes(group, nodes) {
  const [{ type, title, parentId }] = group;
  const branch = nodes.find(node => node.nodeId === parentId);
  return {
    label: type === 'branch' ? title : formatCount(group.length, 'episode'),
    description: branch ? `In ${branch.title}` : '',
  };
}

/** The items of `structure`, each `{ key, label, description }`, as `{ nodes, deliveries, checklist }`. */
export function listStructureItems(structure) {
  const { nodes = [] } = structure;
  const owners = [structure, ...nodes];
  return {
    nodes: buildItems(nodes, getNodeKey, group => describeNodes(group, nodes)),
    deliveries: buildItems(
      owners.flatMap(owner => owner.deliveries),
      getDeliveryKey,
      group => ({
        label: group[0].title,
        description: joinParts(group[0].format, formatCopyCount(group)),
      }),
    ),
    checklist: buildItems(
      owners.flatMap(owner => owner.checklistTexts),
      getChecklistKey,
      group => ({ label: group[0], description: formatCopyCount(group) }),
    ),
  };
}

/** Removes the items with `excludedKeys` from a structure, a node or a node's contents. */
export function excludeContents(owner, excludedKeys) {
  return {
    ...owner,
    deliveries: owner.deliveries.filter(
      delivery => !excludedKeys.includes(getDeliveryKey(delivery)),
    ),
    checklistTexts: owner.checklistTexts.filter(
      text => !excludedKeys.includes(getChecklistKey(text)),
    ),
  };
}

/** As `excludeContents`, at every level. An excluded branch takes its episodes with it. */
export function excludeItems(structure, excludedKeys) {
  const isIncluded = node =>
    !excludedKeys.includes(getNodeKey(node)) &&
    !excludedKeys.includes(getNodeKey({ type: 'branch', nodeId: node.parentId }));
  return {
    ...excludeContents(structure, excludedKeys),
    nodes: structure.nodes.filter(isIncluded).map(node => excludeContents(node, excludedKeys)),
  };
}
