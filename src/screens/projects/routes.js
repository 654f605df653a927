import { canCoordinate } from '@postreel/functions/domain/permissions';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';

const PROJECT_PATH = {
  path: 'projects/:projectId',
  alias: ['projects/:projectId/:tab(Departments|Deliveries|Notes|Checklists|Chat)'],
};

export const projectsRoutes = [
  { name: 'Project', component: ProjectScreen, path: PROJECT_PATH },
  { name: 'ProjectForm', component: ProjectFormScreen, isPermitted: canCoordinate },
];
