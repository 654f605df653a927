import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import {
  getProjectHighlight,
  isProjectInProgress,
} from '@postreel/functions/domain/attention/risks';
import { selectToday } from '../clock/clockSlice';
import { selectDocuments } from '../sync/selectors';
import { selectProject, selectProjectPercent, selectProjects } from './selectors';

/** Projects in progress with the next delivery first, then the others with the latest first. */
export const selectProjectsByDelivery = createSelector([selectProjects], projects => {
  const getDeliveryDate = project => project.deliveryDate;
  const finishedProjects = projects.filter(project => !isProjectInProgress(project));
  return [
    ...sortBy(projects.filter(isProjectInProgress), getDeliveryDate),
    ...sortBy(finishedProjects, getDeliveryDate, 'desc'),
  ];
});

export const selectProjectSummary = createSelector(
  [
    selectProject,
    selectProjectPercent,
    (state, projectId) => selectDocuments(state, 'nodes', projectId),
    (state, projectId) => selectDocuments(state, 'deliveries', projectId),
    selectToday,
  ],
  (project, percent, nodes, deliveries, today) => ({
    percent,
    highlight: project && getProjectHighlight({ project, percent, deliveries, today }),
    episodeCount: nodes.filter(node => node.type === 'episode').length,
    deliveryCount: deliveries.length,
    acceptedCount: deliveries.filter(delivery => delivery.status === 'accepted').length,
  }),
);
