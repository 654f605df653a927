import { hasSection } from '@postreel/functions/domain/permissions';
import { PostReportScreen } from './PostReportScreen';

export const postReportRoutes = [
  {
    name: 'PostReport',
    component: PostReportScreen,
    path: 'post-report/:projectId?',
    isPermitted: member => hasSection(member, 'post_report'),
  },
];
