import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { FORMER_MEMBER_NAME } from '@postreel/functions/domain/labels';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { Placeholder } from '../../components/Placeholder';
import { ProjectCover } from '../../components/ProjectCover';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectWorkloads } from '../../store/tasks/selectors';

const WorkloadCard = ({ workload: { openCount, overdueCount }, note, ...rowProps }) => (
  <Card className="px-3.5 py-0.5">
    <Row
      subtitle={joinParts(formatCount(openCount, 'open task'), note)}
      trailing={
        <View className="flex-row items-center gap-1">
          {overdueCount > 0 && <Pill tone="danger" label={`${overdueCount} overdue`} />}
          <Icon name="chevron-right" size={22} color="muted" />
        </View>
      }
      {...rowProps}
    />
  </Card>
);

const MemberWorkload = ({ workload }) => {
  const navigation = useNavigation();
  const name = useSelector(state => selectMemberName(state, workload.id));
  return (
    <WorkloadCard
      workload={workload}
      title={name}
      note={name === FORMER_MEMBER_NAME && 'to reassign'}
      leading={<Avatar uid={workload.id} size={40} />}
      onPress={() => navigation.navigate('MemberTasks', { uid: workload.id })}
    />
  );
};

const ProjectWorkload = ({ workload }) => {
  const navigation = useNavigation();
  const project = useSelector(state => selectProject(state, workload.id));
  return (
    project && (
      <WorkloadCard
        workload={workload}
        title={project.name}
        leading={<ProjectCover project={project} />}
        onPress={() => navigation.navigate('ProjectTasks', { projectId: project.id })}
      />
    )
  );
};

const GROUPINGS = {
  assigneeUid: { title: 'By person', Workload: MemberWorkload },
  projectId: { title: 'By project', Workload: ProjectWorkload },
};

/** The team's open tasks, counted by person or by project. */
export const WorkloadList = ({ status }) => {
  const [field, setField] = useState('assigneeUid');
  const workloads = useSelector(state => selectWorkloads(state, field));
  const { title, Workload } = GROUPINGS[field];
  const otherField = field === 'projectId' ? 'assigneeUid' : 'projectId';
  const switchAction = {
    label: `Show ${GROUPINGS[otherField].title.toLowerCase()}`,
    onPress: () => setField(otherField),
  };
  return (
    <List
      key={field}
      items={workloads}
      header={workloads.length > 0 && <SectionHeader title={title} action={switchAction} />}
      renderItem={({ item }) => <Workload workload={item} />}
      placeholder={
        <Placeholder
          status={status}
          icon="groups"
          title="No open tasks"
          message="Assign a task to see who is working on what."
        />
      }
    />
  );
};
