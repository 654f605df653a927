import { createId } from '../../functions/domain/ids.js';
import {
  addDelivery,
  buildDeliveryPayload,
  buildMatrixPayload,
  TRANSITIONS,
} from '../support/deliveries.js';
import { describeMutationAccess } from './describeMutationAccess.js';

function describeCoordinatorAccess(name, buildPayload) {
  describeMutationAccess(name, { minimumRole: 'coordinator', buildPayload });
}

function describeDeliveryAccess(name, status, buildFields) {
  describeCoordinatorAccess(name, async ({ studio, project }) => ({
    ...(await addDelivery(studio.admin, project.id, { status })),
    ...buildFields(studio),
  }));
}

function describeSelectionAccess(name, fields) {
  describeCoordinatorAccess(name, async ({ studio, project }) => {
    const { projectId, deliveryId } = await addDelivery(studio.admin, project.id);
    return { projectId, deliveryIds: [deliveryId], ...fields };
  });
}

describeCoordinatorAccess('createDelivery', ({ project }) => buildDeliveryPayload(project.id));
describeCoordinatorAccess('createDeliveryMatrix', ({ project }) =>
  buildMatrixPayload(project.id, { languages: [] }),
);
describeDeliveryAccess('updateDelivery', 'pending', () => ({ fields: { title: 'Textless' } }));
describeDeliveryAccess('deleteDelivery', 'pending', () => ({}));
describeDeliveryAccess('setDeliveryStatus', 'pending', () => ({ transition: TRANSITIONS.sent }));
describeDeliveryAccess('updateRejection', 'rejected', () => ({ reason: 'Too loud', qcNotes: [] }));
describeDeliveryAccess('createRedelivery', 'accepted', () => ({
  redeliveryId: createId(),
  dueDate: '2027-03-01',
}));
describeDeliveryAccess('createTasksFromNotes', 'rejected', studio => ({
  idPrefix: createId(),
  noteIds: ['audio'],
  assigneeUid: studio.admin.uid,
  dueDate: null,
  priority: 'high',
}));
describeSelectionAccess('setDeliveriesStatus', { transition: TRANSITIONS.sent });
describeSelectionAccess('updateDeliveries', { fields: { dueDate: '2027-03-01' } });
describeSelectionAccess('deleteDeliveries', {});
