import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { selectNode } from '../store/projects/nodeSelectors';
import { selectProject } from '../store/projects/selectors';
import { ProjectCover } from './ProjectCover';
import { Row } from './Row';

/** Opens the project that a record belongs to, or its episode or branch `nodeId`, on `tab`. */
export const ProjectLinkRow = ({ projectId, nodeId, tab }) => {
  const navigation = useNavigation();
  const project = useSelector(state => selectProject(state, projectId));
  const node = useSelector(state => selectNode(state, projectId, nodeId));
  return (
    project && (
      <Row
        title={project.name}
        subtitle={joinParts(project.kind, node?.title)}
        leading={<ProjectCover project={project} />}
        onPress={() => navigation.navigate('Project', { projectId, nodeId: node?.id, tab })}
      />
    )
  );
};
