import { hasSection } from '@postreel/functions/domain/permissions';
import { LogEntryFormScreen } from './LogEntryFormScreen';
import { TeamLogScreen } from './TeamLogScreen';

const isPermitted = member => hasSection(member, 'team_log');

export const teamLogRoutes = [
  { name: 'TeamLog', component: TeamLogScreen, path: 'team-log', isPermitted },
  { name: 'LogEntryForm', component: LogEntryFormScreen, isPermitted },
];
