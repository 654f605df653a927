import { useSelector } from 'react-redux';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectProject } from '../../store/projects/selectors';
import { EditProjectForm } from './EditProjectForm';
import { NewProjectForm } from './NewProjectForm';

export const ProjectFormScreen = ({ route }) => {
  const { projectId, initialValues } = route.params ?? {};
  const project = useSelector(state => selectProject(state, projectId));
  if (!projectId) {
    return <NewProjectForm initialValues={initialValues} />;
  }
  return project ? <EditProjectForm project={project} /> : <UnavailableScreen />;
};
