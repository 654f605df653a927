import { AttentionScreen } from './AttentionScreen';

export const attentionRoutes = [
  { name: 'Attention', component: AttentionScreen, path: 'attention' },
];
