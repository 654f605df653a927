import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { AddButton } from '../../components/AddButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectActiveMembers } from '../../store/members/selectors';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { selectProject } from '../../store/projects/selectors';
import { useProjectRecords } from '../../store/projects/useProjectRecords';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { AddPeopleSheet } from './AddPeopleSheet';
import { TeamMemberCard } from './TeamMemberCard';

export const ProjectTeamScreen = ({ route }) => {
  const { projectId } = route.params;
  const status = useCoreStatus('members');
  const project = useSelector(state => selectProject(state, projectId));
  const members = useSelector(selectActiveMembers);
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const [isAdding, setIsAdding] = useState(false);
  const team = useMemo(
    () => members.filter(member => project?.memberIds.includes(member.uid)),
    [members, project],
  );
  useProjectRecords(projectId, 'departmentProgress');

  if (!project) {
    return <UnavailableScreen status={status} />;
  }
  return (
    <Screen title="Team">
      <List
        items={team}
        header={
          <Text variant="caption" color="muted" className="pb-3">
            {`People on ${project.name} can open it, be mentioned, take tasks and lead departments.`}
          </Text>
        }
        renderItem={({ item }) => (
          <TeamMemberCard projectId={projectId} member={item} canRemove={canManage} />
        )}
        placeholder={
          <Placeholder
            status={status}
            icon="group"
            title="No one on the team"
            message="A coordinator can add people from the studio."
          />
        }
      />
      {canManage && (
        <AddButton label="Add people" icon="person-add" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <AddPeopleSheet project={project} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
};
