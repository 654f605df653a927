import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { getTasksByNoteId } from '@postreel/functions/domain/deliveries/createTasksFromNotes';
import { getDescendants } from '@postreel/functions/domain/projects/nodes';
import { selectNode } from '../projects/nodeSelectors';
import { selectDocument, selectDocuments } from '../sync/selectors';

const selectProjectDeliveries = (state, projectId) =>
  selectDocuments(state, 'deliveries', projectId);

const selectId = (state, projectId, id) => id;

export const selectDelivery = (state, projectId, deliveryId) =>
  selectDocument(state, 'deliveries', deliveryId, projectId);

const selectDeliveriesByDueDate = createSelector([selectProjectDeliveries], deliveries =>
  sortBy(deliveries, ({ dueDate, dueTime, id }) => `${dueDate} ${dueTime ?? '24:00'} ${id}`),
);

/** The deliveries of a node and of the episodes below it. The project's id selects all of them. */
export const selectNodeDeliveries = createSelector(
  [
    selectDeliveriesByDueDate,
    (state, projectId) => selectDocuments(state, 'nodes', projectId),
    (state, projectId) => projectId,
    selectId,
  ],
  (deliveries, nodes, projectId, nodeId) => {
    if (nodeId === projectId) {
      return deliveries;
    }
    const childIds = getDescendants(nodes, nodeId).map(node => node.id);
    const nodeIds = new Set([nodeId, ...childIds]);
    return deliveries.filter(delivery => nodeIds.has(delivery.nodeId));
  },
);

export const selectRedelivery = createSelector(
  [selectProjectDeliveries, selectId],
  (deliveries, deliveryId) => deliveries.find(other => other.previousDeliveryId === deliveryId),
);

export const selectTasksByNoteId = createSelector(
  [(state, projectId) => selectDocuments(state, 'tasks', projectId), selectId],
  getTasksByNoteId,
);

/** "Season 1 › Episode 3": the titles from below `scopeId` down to the delivery's node. */
export function selectNodePath(state, { projectId, nodeId }, scopeId = projectId) {
  const node = selectNode(state, projectId, nodeId);
  return [selectNode(state, projectId, node?.parentId), node]
    .filter(ancestor => ancestor && ancestor.id !== scopeId && nodeId !== scopeId)
    .map(ancestor => ancestor.title)
    .join(' › ');
}
