import { ConversationsScreen } from './ConversationsScreen';

export const chatRoutes = [
  { name: 'Conversations', path: 'chats', component: ConversationsScreen },
];
