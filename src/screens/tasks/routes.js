import { canCoordinate } from '@postreel/functions/domain/permissions';
import { MemberTasksScreen } from './MemberTasksScreen';
import { ProjectTasksScreen } from './ProjectTasksScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';

export const tasksRoutes = [
  { name: 'Task', component: TaskScreen, path: 'projects/:projectId/tasks/:taskId' },
  { name: 'TaskForm', component: TaskFormScreen, path: 'tasks/new', isPermitted: canCoordinate },
  { name: 'ProjectTasks', component: ProjectTasksScreen, path: 'projects/:projectId/tasks' },
  { name: 'MyTasks', component: MemberTasksScreen },
  { name: 'MemberTasks', component: MemberTasksScreen, isPermitted: canCoordinate },
];
