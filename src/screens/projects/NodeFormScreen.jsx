import { useSelector } from 'react-redux';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectNode } from '../../store/projects/nodeSelectors';
import { selectProject } from '../../store/projects/selectors';
import { EditNodeForm } from './EditNodeForm';
import { NewNodesForm } from './NewNodesForm';
import { useRefusedRecord } from './useRefusedRecord';

export const NodeFormScreen = ({ route }) => {
  const refusedRecord = useRefusedRecord(route.params.refusedEntryId);
  const { projectId, parentId = null, nodeId, type } = refusedRecord.payload ?? route.params;
  const project = useSelector(state => selectProject(state, projectId));
  const node = useSelector(state => selectNode(state, projectId, nodeId));
  if (!project || (nodeId && !node)) {
    return <UnavailableScreen />;
  }
  return node ? (
    <EditNodeForm node={node} refusedRecord={refusedRecord} />
  ) : (
    <NewNodesForm
      project={project}
      initialParentId={parentId}
      type={type}
      refusedRecord={refusedRecord}
    />
  );
};
