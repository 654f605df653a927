import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { Placeholder } from '../../components/Placeholder';
import { ProjectCover } from '../../components/ProjectCover';
import { Row } from '../../components/Row';
import { FORMER_MEMBER_NAME, selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectWorkloads } from '../../store/tasks/selectors';

const WorkloadCard = ({ workload: { openCount, overdueCount }, note, ...rowProps }) => (
  <Card className="px-3.5 py-0.5">
    <Row
      subtitle={joinParts(formatCount(openCount, 'open task'), note)}
      trailing={
        overdueCount > 0 ? <Pill tone="danger" label={`${overdueCount} overdue`} /> : undefined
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

/** The team's open tasks, counted by `field`: `assigneeUid` or `projectId`. */
export const WorkloadList = ({ field, status }) => {
  const workloads = useSelector(state => selectWorkloads(state, field));
  const Workload = field === 'projectId' ? ProjectWorkload : MemberWorkload;
  return (
    <List
      key={field}
      items={workloads}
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
