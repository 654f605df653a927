import { ActivityScreen } from '../activity/ActivityScreen';
import { AttentionScreen } from './AttentionScreen';

export const attentionRoutes = [
  { name: 'Attention', component: AttentionScreen, path: 'attention' },
  { name: 'Activity', component: ActivityScreen, path: 'projects/:projectId/activity' },
];
