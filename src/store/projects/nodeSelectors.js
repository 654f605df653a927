import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { sortNodes } from '@postreel/functions/domain/projects/nodes';
import { selectCanCoordinate } from '../members/selectors';
import { selectDocument, selectDocuments } from '../sync/selectors';
import { selectProject } from './selectors';

const selectNodeId = (state, projectId, nodeId) => nodeId;

/** Null for the project's own id. */
export const selectNode = (state, projectId, nodeId) =>
  selectDocument(state, 'nodes', nodeId, projectId);

/** A project's nodes in display order, each branch followed by its episodes. */
export const selectSortedNodes = createSelector(
  [(state, projectId) => selectDocuments(state, 'nodes', projectId)],
  sortNodes,
);

export const selectIsProjectActive = (state, projectId) =>
  (selectProject(state, projectId)?.status ?? 'archived') !== 'archived';

export const selectCanManageProject = (state, projectId) =>
  selectCanCoordinate(state) && selectIsProjectActive(state, projectId);

export const selectNotes = createSelector(
  [(state, projectId) => selectDocuments(state, 'notes', projectId), selectNodeId],
  (notes, nodeId) =>
    sortBy(
      notes.filter(note => note.nodeId === nodeId),
      note => note.createdAt,
      'desc',
    ),
);

export const selectChecklistItems = createSelector(
  [(state, projectId) => selectDocuments(state, 'checklistItems', projectId), selectNodeId],
  (items, nodeId) =>
    sortBy(
      items.filter(item => item.nodeId === nodeId),
      item => item.position,
    ),
);
