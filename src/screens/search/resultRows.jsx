import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS, TASK_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { isTaskOpen } from '@postreel/functions/domain/tasks/rules';
import { IconTile } from '../../components/IconTile';
import { ProjectCover } from '../../components/ProjectCover';
import { Row } from '../../components/Row';
import { selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectDocument } from '../../store/sync/selectors';

// The index holds ids, and each row reads its current document, which may be gone.

export const ProjectResult = ({ id }) => {
  const navigation = useNavigation();
  const project = useSelector(state => selectProject(state, id));
  return (
    project && (
      <Row
        title={project.name}
        subtitle={joinParts(project.kind, project.client, PROJECT_STATUS_LABELS[project.status])}
        leading={<ProjectCover project={project} />}
        onPress={() => navigation.navigate('Project', { projectId: id })}
      />
    )
  );
};

export const NodeResult = ({ id, projectId }) => {
  const navigation = useNavigation();
  const projectName = useSelector(state => selectProject(state, projectId)?.name);
  const node = useSelector(state => selectDocument(state, 'nodes', id, projectId));
  const parent = useSelector(state => selectDocument(state, 'nodes', node?.parentId, projectId));
  return (
    node && (
      <Row
        title={node.title}
        subtitle={joinParts(projectName, parent?.title)}
        leading={
          <IconTile
            icon={node.type === 'branch' ? 'account-tree' : 'video-library'}
            tone="review"
          />
        }
        onPress={() => navigation.navigate('Project', { projectId, nodeId: id })}
      />
    )
  );
};

export const TaskResult = ({ id, projectId }) => {
  const navigation = useNavigation();
  const projectName = useSelector(state => selectProject(state, projectId)?.name);
  const task = useSelector(state => selectDocument(state, 'tasks', id, projectId));
  const assigneeName = useSelector(state => selectMemberName(state, task?.assigneeUid));
  return (
    task && (
      <Row
        title={task.title}
        subtitle={joinParts(projectName, assigneeName, TASK_STATUS_LABELS[task.status])}
        leading={<IconTile icon="task-alt" tone={isTaskOpen(task) ? 'neutral' : 'success'} />}
        onPress={() => navigation.navigate('Task', { projectId, taskId: id })}
      />
    )
  );
};
