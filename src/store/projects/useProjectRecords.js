import { useSelector } from 'react-redux';
import { buildProjectRequest } from '../sync/subscriptions/coreRequests';
import { useSubscription } from '../sync/useSubscription';
import { selectProject } from './selectors';

/** Subscribes to `collections` of one project, if `projectId` is set, and returns their status. */
export function useProjectRecords(projectId, ...collections) {
  // A project that exists only on this phone has nothing to load, and the server would deny the query.
  const isOnServer = useSelector(state => selectProject(state, projectId)?.revision > 0);
  return useSubscription(
    ...collections.map(collection => isOnServer && buildProjectRequest(collection, projectId)),
  );
}
