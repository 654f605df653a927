import { ActivityScreen } from './ActivityScreen';

export const activityRoutes = [
  { name: 'Activity', component: ActivityScreen, path: 'projects/:projectId/activity' },
];
