import { activityRoutes } from '../screens/activity/routes';
import { adminRoutes } from '../screens/admin/routes';
import { attentionRoutes } from '../screens/attention/routes';
import { chatRoutes } from '../screens/chat/routes';
import { dataCentreRoutes } from '../screens/dataCentre/routes';
import { deliveriesRoutes } from '../screens/deliveries/routes';
import { importsRoutes } from '../screens/imports/routes';
import { mediaRoutes } from '../screens/media/routes';
import { newsRoutes } from '../screens/news/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { postReportRoutes } from '../screens/postReport/routes';
import { profileRoutes } from '../screens/profile/routes';
import { projectsRoutes } from '../screens/projects/routes';
import { reportsRoutes } from '../screens/reports/routes';
import { schedulesRoutes } from '../screens/schedules/routes';
import { searchRoutes } from '../screens/search/routes';
import { supportRoutes } from '../screens/support/routes';
import { syncRoutes } from '../screens/sync/routes';
import { tasksRoutes } from '../screens/tasks/routes';
import { teamLogRoutes } from '../screens/teamLog/routes';
import { workHoursRoutes } from '../screens/workHours/routes';

/**
 * The screens above the tabs, each `{ name, component, path?, isPermitted? }`. `path` follows
 * `postreel://`, and `isPermitted(member)` replaces the screen for a member who may not open it.
 */
export const routes = [
  ...activityRoutes,
  ...adminRoutes,
  ...attentionRoutes,
  ...chatRoutes,
  ...dataCentreRoutes,
  ...deliveriesRoutes,
  ...importsRoutes,
  ...mediaRoutes,
  ...newsRoutes,
  ...notificationsRoutes,
  ...postReportRoutes,
  ...profileRoutes,
  ...projectsRoutes,
  ...reportsRoutes,
  ...schedulesRoutes,
  ...searchRoutes,
  ...supportRoutes,
  ...syncRoutes,
  ...tasksRoutes,
  ...teamLogRoutes,
  ...workHoursRoutes,
];
