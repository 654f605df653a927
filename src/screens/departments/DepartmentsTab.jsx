import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Placeholder } from '../../components/Placeholder';
import { ScrollContent } from '../../components/ScrollContent';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { selectProgressTable } from '../../store/projects/progressSelectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';
import { DepartmentsSection } from './DepartmentsSection';
import { NodesSection } from './NodesSection';
import { NodeSummary } from './NodeSummary';
import { PercentSheet } from './PercentSheet';

/** `node` is null at project level. */
export const DepartmentsTab = ({ project, node, nodesStatus }) => {
  const nodeId = node?.id ?? project.id;
  const progressStatus = useProjectRecords(project.id, 'departmentProgress');
  const { departments, rows } = useSelector(state =>
    selectProgressTable(state, project.id, nodeId),
  );
  const canManage = useSelector(state => selectCanManageProject(state, project.id));
  const [editedRecord, setEditedRecord] = useState(null);
  const status = nodesStatus === 'ready' ? progressStatus : nodesStatus;
  const isMissing = status !== 'ready' && departments.length === 0 && project.revision > 0;
  const sectionProps = { project, node, departments, canManage, onEditPercent: setEditedRecord };

  return (
    <>
      <ScrollContent gap={4}>
        {node && <NodeSummary node={node} />}
        {isMissing ? (
          <Placeholder status={status} />
        ) : (
          <>
            {rows.length > 0 && <NodesSection {...sectionProps} rows={rows} />}
            <DepartmentsSection {...sectionProps} />
            {rows.length === 0 && node?.type !== 'episode' && canManage && (
              <NodesSection {...sectionProps} rows={rows} />
            )}
          </>
        )}
      </ScrollContent>
      {editedRecord && <PercentSheet record={editedRecord} onClose={() => setEditedRecord(null)} />}
    </>
  );
};
