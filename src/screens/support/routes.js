import { SupportScreen } from './SupportScreen';
import { TicketFormScreen } from './TicketFormScreen';

export const supportRoutes = [
  { name: 'Support', component: SupportScreen, path: 'support' },
  { name: 'TicketForm', component: TicketFormScreen, path: 'support/new' },
];
