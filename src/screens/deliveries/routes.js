import { canCoordinate } from '@postreel/functions/domain/permissions';
import { DeliveryFormScreen } from './DeliveryFormScreen';
import { DeliveryMatrixScreen } from './DeliveryMatrixScreen';
import { DeliveryScreen } from './DeliveryScreen';
import { NoteTasksScreen } from './NoteTasksScreen';
import { RejectionScreen } from './RejectionScreen';

export const deliveriesRoutes = [
  {
    name: 'Delivery',
    component: DeliveryScreen,
    path: 'projects/:projectId/deliveries/:deliveryId',
  },
  {
    name: 'DeliveryForm',
    component: DeliveryFormScreen,
    path: 'deliveries/new',
    isPermitted: canCoordinate,
  },
  { name: 'DeliveryMatrix', component: DeliveryMatrixScreen, isPermitted: canCoordinate },
  { name: 'DeliveryRejection', component: RejectionScreen, isPermitted: canCoordinate },
  { name: 'NoteTasks', component: NoteTasksScreen, isPermitted: canCoordinate },
];
