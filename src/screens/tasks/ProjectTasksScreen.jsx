import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectProject } from '../../store/projects/selectors';
import { selectDocuments } from '../../store/sync/selectors';
import { AddTaskButton } from './AddTaskButton';
import { FilteredTaskList } from './FilteredTaskList';
import { useProjectTaskStatus } from './useProjectTaskStatus';

export const ProjectTasksScreen = ({ route }) => {
  const { projectId, filter } = route.params;
  const status = useProjectTaskStatus(projectId);
  const project = useSelector(state => selectProject(state, projectId));
  const tasks = useSelector(state => selectDocuments(state, 'tasks', projectId));
  if (!project) {
    return <UnavailableScreen status={status} />;
  }
  return (
    <Screen title={joinParts('Tasks', project.name)}>
      <FilteredTaskList tasks={tasks} status={status} initialFilter={filter} isInProject />
      <AddTaskButton projectId={projectId} />
    </Screen>
  );
};
