import { PostReportList } from './PostReportList';
import { ProjectPostReport } from './ProjectPostReport';

export const PostReportScreen = ({ route }) => {
  const projectId = route.params?.projectId;
  return projectId ? <ProjectPostReport projectId={projectId} /> : <PostReportList />;
};
