import { useEffect } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useMutation } from '../../components/useMutation';
import { selectCanCoordinate } from '../../store/members/selectors';
import { Breadcrumb } from './Breadcrumb';
import { ProjectHeader } from './ProjectHeader';
import { ProjectMenu } from './ProjectMenu';

/** Everything above the tabs. The header collapses into the title on a node and on the Chat tab. */
export const ProjectFrame = ({ project, node, activeTab, params, tabNavigation, children }) => {
  const applyMutation = useMutation();
  const canCoordinate = useSelector(selectCanCoordinate);
  const isCollapsed = Boolean(node) || activeTab === 'Chat';
  const restoreAction = {
    label: 'Restore',
    onPress: () => applyMutation('restoreProject', { projectId: project.id }),
  };

  // A notification or link can name a tab while this screen is open, which only changes `params`.
  useEffect(() => {
    if (tabNavigation.getState().routeNames.includes(params.tab)) {
      tabNavigation.navigate(params.tab);
    }
  }, [tabNavigation, params]);

  return (
    <Screen
      title={isCollapsed ? project.name : ''}
      titleContent={node && <Breadcrumb project={project} node={node} />}
      actions={<ProjectMenu project={project} node={node} />}
    >
      {!isCollapsed && <ProjectHeader project={project} />}
      {project.status === 'archived' && activeTab !== 'Chat' && (
        <View className="px-4 pb-1">
          <Notice
            tone="neutral"
            icon="inventory-2"
            message="Archived, so it is read-only."
            action={canCoordinate && restoreAction}
          />
        </View>
      )}
      {children}
    </Screen>
  );
};
