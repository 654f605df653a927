import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useServices } from '../../services/ServicesContext';
import { selectNode } from '../../store/projects/nodeSelectors';
import { selectProject } from '../../store/projects/selectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';
import { submitMutation } from '../../store/sync/thunks';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ProjectTabs } from './ProjectTabs';

/** The detail of a project or, with `nodeId`, of one of its branches or episodes. */
export const ProjectScreen = ({ route: { params } }) => {
  const { projectId } = params;
  const nodeId = params.nodeId ?? projectId;
  const dispatch = useDispatch();
  const { logError } = useServices();
  const project = useSelector(state => selectProject(state, projectId));
  const node = useSelector(state => selectNode(state, projectId, nodeId));
  const hasProject = Boolean(project);
  const projectsStatus = useCoreStatus('projects');
  // The core subscriptions leave out archived projects.
  const isArchived = project?.status === 'archived';
  const archiveStatus = useProjectRecords(isArchived ? projectId : null, 'nodes', 'deliveries');
  const nodesStatus = useCoreStatus('nodes');
  // The tabs mount lazily, and must open offline even if they were not visited.
  useProjectRecords(projectId, 'departmentProgress', 'notes', 'checklistItems');

  useEffect(() => {
    if (hasProject) {
      dispatch(submitMutation('openProject', { projectId })).catch(error =>
        logError(`Recording project ${projectId} as recent failed`, error),
      );
    }
  }, [dispatch, logError, hasProject, projectId]);

  if (!project) {
    return <UnavailableScreen status={projectsStatus} />;
  }
  const status = isArchived ? archiveStatus : nodesStatus;
  if (nodeId !== projectId && !node) {
    return <UnavailableScreen status={status} />;
  }
  return (
    <ProjectTabs key={nodeId} project={project} node={node} nodesStatus={status} params={params} />
  );
};
