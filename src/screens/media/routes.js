import { PhotoViewerScreen } from './PhotoViewerScreen';

export const mediaRoutes = [{ name: 'PhotoViewer', component: PhotoViewerScreen }];
