import { SecurityScreen } from './SecurityScreen';

export const profileRoutes = [{ name: 'Security', path: 'security', component: SecurityScreen }];
