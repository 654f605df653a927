import { PhotoViewerScreen } from '../media/PhotoViewerScreen';

export const notificationsRoutes = [{ name: 'PhotoViewer', component: PhotoViewerScreen }];
