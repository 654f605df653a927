import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AddButton } from '../../components/AddButton';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectActiveProjectIds } from '../../store/projects/selectors';

/** Shows for a coordinator who has a project that takes tasks: `projectId`, or any without it. */
export const AddTaskButton = ({ projectId, initialValues }) => {
  const navigation = useNavigation();
  const canCoordinate = useSelector(selectCanCoordinate);
  const projectIds = useSelector(selectActiveProjectIds);
  const hasProject = projectId ? projectIds.includes(projectId) : projectIds.length > 0;
  return (
    canCoordinate &&
    hasProject && (
      <AddButton
        label="New task"
        onPress={() => navigation.navigate('TaskForm', { projectId, initialValues })}
      />
    )
  );
};
