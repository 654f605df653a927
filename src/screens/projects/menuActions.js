import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { hasSection } from '@postreel/functions/domain/permissions';
import { canUseReports } from '@postreel/functions/domain/reports/access';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showToast } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';
import { selectMember } from '../../store/members/selectors';

export function useLinkActions(project) {
  const navigation = useNavigation();
  const member = useSelector(selectMember);
  const buildLink = (label, icon, routeName) => ({
    label,
    icon,
    onPress: () => navigation.navigate(routeName, { projectId: project.id }),
  });
  return [
    buildLink('Tasks', 'task-alt', 'ProjectTasks'),
    buildLink('Team', 'group', 'ProjectTeam'),
    buildLink('Activity', 'history', 'Activity'),
    hasSection(member, 'post_report') && buildLink('Post Report', 'summarize', 'PostReport'),
    canUseReports(member) && buildLink('Reports', 'ios-share', 'Reports'),
  ];
}

export function useProjectActions(project, openStatusSheet) {
  const navigation = useNavigation();
  const applyMutation = useMutation();
  const confirm = useConfirm();
  const params = { projectId: project.id };

  const archiveProject = async () => {
    const isConfirmed = await confirm({
      title: `Archive ${project.name}?`,
      message: 'It becomes read-only and leaves Home and Tasks. You can restore it at any time.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await applyMutation('archiveProject', params);
    }
  };

  return [
    {
      label: 'Edit project',
      icon: 'edit',
      onPress: () => navigation.navigate('ProjectForm', params),
    },
    { label: 'Change status', icon: 'flag', onPress: openStatusSheet },
    { label: 'Archive project', icon: 'inventory-2', onPress: archiveProject },
  ];
}

/** Returns no action if `node` is null. */
export function useNodeActions(node) {
  const navigation = useNavigation();
  const applyMutation = useMutation();
  const confirm = useConfirm();
  if (!node) {
    return [];
  }
  const { type, title } = node;
  const params = { projectId: node.projectId, nodeId: node.id };

  const deleteNode = async () => {
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message: `Its ${type === 'branch' ? 'episodes, ' : ''}progress, deliveries, notes and checklists are deleted for everyone. Its tasks move to the project. This can’t be undone.`,
      confirmLabel: `Delete ${type}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaving first keeps this screen from reporting its own node as unavailable.
      navigation.goBack();
      if (await applyMutation('deleteNode', params)) {
        showToast(`${title} deleted`);
      }
    }
  };

  return [
    {
      label: `Edit ${type}`,
      icon: 'edit',
      onPress: () => navigation.navigate('NodeForm', { ...params, type }),
    },
    { label: `Delete ${type}`, icon: 'delete-outline', isDestructive: true, onPress: deleteNode },
  ];
}
