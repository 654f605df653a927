import { useSelector } from 'react-redux';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectNode } from '../../store/projects/nodeSelectors';
import { selectProject } from '../../store/projects/selectors';
import { EditNodeForm } from './EditNodeForm';
import { NewNodesForm } from './NewNodesForm';

export const NodeFormScreen = ({ route }) => {
  const { projectId, parentId = null, nodeId, type } = route.params;
  const project = useSelector(state => selectProject(state, projectId));
  const node = useSelector(state => selectNode(state, projectId, nodeId));
  if (!project || (nodeId && !node)) {
    return <UnavailableScreen />;
  }
  return node ? (
    <EditNodeForm node={node} />
  ) : (
    <NewNodesForm project={project} initialParentId={parentId} type={type} />
  );
};
