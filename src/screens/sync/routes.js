import { UnsavedChangesScreen } from './UnsavedChangesScreen';

export const syncRoutes = [
  { name: 'UnsavedChanges', path: 'unsaved', component: UnsavedChangesScreen },
];
