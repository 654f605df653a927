import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '@postreel/functions/domain/arrays';
import { buildProgressTable } from '@postreel/functions/domain/projects/progressTable';
import { selectDocuments } from '../sync/selectors';
import { selectSortedNodes } from './nodeSelectors';
import { selectProject } from './selectors';

const EMPTY_TABLE = { departments: [], rows: [] };

const selectProgressRecords = (state, projectId) =>
  selectDocuments(state, 'departmentProgress', projectId);

export const selectProgressTable = createSelector(
  [selectProject, (state, projectId, nodeId) => nodeId, selectSortedNodes, selectProgressRecords],
  (project, nodeId, nodes, progressRecords) =>
    project ? buildProgressTable({ project, nodeId, nodes, progressRecords }) : EMPTY_TABLE,
);

/** The records that a copy of a project's structure reads, or null if the project is not stored. */
export const selectStructureSource = createSelector(
  [
    selectProject,
    selectSortedNodes,
    (state, projectId) => selectDocuments(state, 'deliveries', projectId),
    (state, projectId) => selectDocuments(state, 'checklistItems', projectId),
  ],
  (project, nodes, deliveries, checklistItems) =>
    project && { project, nodes, deliveries, checklistItems },
);

export const selectRecordsByLeadUid = createSelector([selectProgressRecords], records =>
  groupBy(records, record => record.leadUid),
);
