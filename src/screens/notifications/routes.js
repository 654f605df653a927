import { PhotoViewerScreen } from '../media/PhotoViewerScreen';
import { SupportScreen } from '../support/SupportScreen';
import { TicketFormScreen } from '../support/TicketFormScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsRoutes = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'PhotoViewer', component: PhotoViewerScreen },
  { name: 'Support', component: SupportScreen, path: 'support' },
  { name: 'TicketForm', component: TicketFormScreen, path: 'support/new' },
];
