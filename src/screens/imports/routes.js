import { ImportScreen } from './ImportScreen';

export const importsRoutes = [{ name: 'Import', component: ImportScreen, path: 'import/:kind' }];
