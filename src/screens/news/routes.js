import { isAdmin } from '@postreel/functions/domain/permissions';
import { NewsBriefScreen } from './NewsBriefScreen';
import { NewsScreen } from './NewsScreen';

export const newsRoutes = [
  { name: 'News', component: NewsScreen, path: 'news', isPermitted: isAdmin },
  { name: 'NewsBrief', component: NewsBriefScreen, path: 'news/:newsId', isPermitted: isAdmin },
];
