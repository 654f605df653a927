import { canCoordinate, hasSection } from '@postreel/functions/domain/permissions';
import { BookingFormScreen } from './BookingFormScreen';
import { BookingScreen } from './BookingScreen';
import { ResourcesScreen } from './ResourcesScreen';
import { SchedulesScreen } from './SchedulesScreen';

const hasSchedules = member => hasSection(member, 'schedules');

export const schedulesRoutes = [
  { name: 'Schedules', component: SchedulesScreen, path: 'schedules', isPermitted: hasSchedules },
  {
    name: 'Booking',
    component: BookingScreen,
    path: 'bookings/:projectId/:bookingId',
    isPermitted: hasSchedules,
  },
  {
    name: 'BookingForm',
    component: BookingFormScreen,
    isPermitted: member => hasSchedules(member) && canCoordinate(member),
  },
  { name: 'Resources', component: ResourcesScreen, path: 'rooms', isPermitted: hasSchedules },
];
