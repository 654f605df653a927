import { useState } from 'react';
import { useSelector } from 'react-redux';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { ACTIVE_STATUSES } from '@postreel/functions/domain/projects/status';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useMutation } from '../../components/useMutation';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { useLinkActions, useNodeActions, useProjectActions } from './menuActions';

const STATUS_OPTIONS = ACTIVE_STATUSES.map(value => ({
  value,
  label: PROJECT_STATUS_LABELS[value],
}));

export const ProjectMenu = ({ project, node }) => {
  const applyMutation = useMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const canManage = useSelector(state => selectCanManageProject(state, project.id));
  const linkActions = useLinkActions(project);
  const projectActions = useProjectActions(project, () => setOpenSheet('status'));
  const nodeActions = useNodeActions(node);
  const manageActions = node ? nodeActions : projectActions;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton icon="more-vert" label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={node?.title ?? project.name}
          actions={[...linkActions, ...(canManage ? manageActions : [])]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          value={project.status}
          onSelect={status => applyMutation('setProjectStatus', { projectId: project.id, status })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
