import { buildProjectRequest } from '../../store/sync/subscriptions/coreRequests';
import { useCoreStatus, useSubscription } from '../../store/sync/useSubscription';

/** Subscribes to one project's tasks and nodes, which the core requests omit once it is archived. */
export function useProjectTaskStatus(projectId) {
  const projectsStatus = useCoreStatus();
  const tasksStatus = useSubscription(
    projectId && buildProjectRequest('tasks', projectId),
    projectId && buildProjectRequest('nodes', projectId),
  );
  return projectsStatus === 'ready' ? tasksStatus : projectsStatus;
}
