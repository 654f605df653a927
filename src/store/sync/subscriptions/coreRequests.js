import { createSelector } from '@reduxjs/toolkit';
import { MAX_RECENT_PROJECT_COUNT } from '@postreel/functions/domain/projects/openProject';
import { selectActiveProjectIds, selectPermittedProjectIds } from '../../projects/selectors';
import { selectUid } from '../../session/sessionSlice';

const NOTIFICATION_COUNT = 50;

export function buildProjectRequest(collection, projectId) {
  return { collection, mode: 'delta', projectIds: [projectId] };
}

/** The subscriptions that stay open while the user is signed in, by collection. */
export const selectCoreRequests = createSelector(
  [selectUid, selectPermittedProjectIds, selectActiveProjectIds],
  (uid, permittedProjectIds, activeProjectIds) => {
    const filters = [['uid', '==', uid]];
    const requests = [
      { collection: 'projects', mode: 'delta', projectIds: permittedProjectIds },
      {
        collection: 'recentProjects',
        mode: 'snapshot',
        filters,
        changeFilters: filters,
        orderBy: ['openedAt', 'desc'],
        limit: MAX_RECENT_PROJECT_COUNT,
      },
      { collection: 'members', mode: 'delta' },
      { collection: 'conversations', mode: 'delta', projectIds: permittedProjectIds },
      { collection: 'receipts', mode: 'delta', filters },
      {
        collection: 'notifications',
        mode: 'snapshot',
        filters,
        changeFilters: filters,
        orderBy: ['createdAt', 'desc'],
        limit: NOTIFICATION_COUNT,
      },
      { collection: 'nodes', mode: 'delta', projectIds: activeProjectIds },
      { collection: 'tasks', mode: 'delta', projectIds: activeProjectIds },
      { collection: 'deliveries', mode: 'delta', projectIds: activeProjectIds },
    ];
    return Object.fromEntries(requests.map(request => [request.collection, request]));
  },
);
