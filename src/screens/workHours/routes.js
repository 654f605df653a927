import { canCoordinate, hasSection } from '@postreel/functions/domain/permissions';
import { HoursFormScreen } from './HoursFormScreen';
import { MemberHoursScreen } from './MemberHoursScreen';
import { TeamHoursScreen } from './TeamHoursScreen';
import { WorkHoursScreen } from './WorkHoursScreen';

const canLogHours = member => hasSection(member, 'work_hours');
const canReadTeamHours = member => canLogHours(member) && canCoordinate(member);

export const workHoursRoutes = [
  { name: 'WorkHours', component: WorkHoursScreen, path: 'hours', isPermitted: canLogHours },
  { name: 'HoursForm', component: HoursFormScreen, isPermitted: canLogHours },
  {
    name: 'TeamHours',
    component: TeamHoursScreen,
    path: 'hours/team',
    isPermitted: canReadTeamHours,
  },
  { name: 'MemberHours', component: MemberHoursScreen, isPermitted: canReadTeamHours },
];
