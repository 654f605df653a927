import { canCoordinate } from '@postreel/functions/domain/permissions';
import { RefusedChecklistScreen } from '../checklists/RefusedChecklistScreen';
import { RefusedNoteScreen } from '../notes/RefusedNoteScreen';
import { NodeFormScreen } from './NodeFormScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectTeamScreen } from './ProjectTeamScreen';

const PROJECT_PATH = {
  path: 'projects/:projectId',
  alias: ['projects/:projectId/:tab(Departments|Deliveries|Notes|Checklists|Chat)'],
};

export const projectsRoutes = [
  { name: 'Project', component: ProjectScreen, path: PROJECT_PATH },
  { name: 'ProjectForm', component: ProjectFormScreen, isPermitted: canCoordinate },
  { name: 'NodeForm', component: NodeFormScreen, isPermitted: canCoordinate },
  { name: 'ProjectTeam', component: ProjectTeamScreen, path: 'projects/:projectId/team' },
  { name: 'RefusedNote', component: RefusedNoteScreen },
  { name: 'RefusedChecklist', component: RefusedChecklistScreen, isPermitted: canCoordinate },
];
