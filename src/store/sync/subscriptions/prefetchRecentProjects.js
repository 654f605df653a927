import { hasProject } from '@postreel/functions/domain/permissions';
import { selectServerMember } from '../../session/sessionSlice';
import { selectCoreRequests } from './coreRequests';

/** Stores the projects that Home shows, with two queries whose size does not grow with the studio. */
export async function prefetchRecentProjects({ store, backend, cache, scope }) {
  const recentProjects = await backend.queryDocuments(
    scope,
    selectCoreRequests(store.getState()).recentProjects,
  );
  const projectIds = recentProjects
    .map(recentProject => recentProject.projectId)
    .filter(projectId => hasProject(selectServerMember(store.getState()), projectId));
  if (projectIds.length === 0) {
    return;
  }
  const projects = await backend.queryDocuments(scope, {
    collection: 'projects',
    filters: [['projectId', 'in', projectIds]],
  });
  await cache.storeRecords([
    ...recentProjects.map(document => ({ collection: 'recentProjects', document })),
    ...projects.map(document => ({ collection: 'projects', document })),
  ]);
}
