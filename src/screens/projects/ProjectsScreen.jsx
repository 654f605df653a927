import { useSelector } from 'react-redux';
import { AddButton } from '../../components/AddButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { TabScreen } from '../../components/Screen';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectActiveProjects } from '../../store/projects/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ProjectCard } from './ProjectCard';

export const ProjectsScreen = ({ navigation }) => {
  const status = useCoreStatus('projects');
  const projects = useSelector(selectActiveProjects);
  const canCoordinate = useSelector(selectCanCoordinate);
  const createAction = { label: 'New project', onPress: () => navigation.navigate('ProjectForm') };

  return (
    <TabScreen title="Projects">
      <List
        items={projects}
        renderItem={({ item }) => <ProjectCard project={item} />}
        placeholder={
          <Placeholder
            status={status}
            icon="movie"
            title="No projects yet"
            message="Films, series, TVCs and animation that you work on appear here."
            action={canCoordinate && createAction}
          />
        }
      />
      {canCoordinate && projects.length > 0 && <AddButton {...createAction} />}
    </TabScreen>
  );
};
