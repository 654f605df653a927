import { SearchScreen } from './SearchScreen';

export const searchRoutes = [{ name: 'Search', component: SearchScreen, path: 'search' }];
