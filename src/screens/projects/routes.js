import { canCoordinate } from '@postreel/functions/domain/permissions';
import { ProjectFormScreen } from './ProjectFormScreen';

export const projectsRoutes = [
  { name: 'ProjectForm', component: ProjectFormScreen, isPermitted: canCoordinate },
];
