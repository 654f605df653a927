import { createId } from '../../functions/domain/ids.js';

export const QC_NOTES = [
  { id: 'audio', timecode: '00:12:41:08', text: 'Audio drop-out' },
  { id: 'warning', timecode: '31:02', text: 'Tobacco warning missing' },
];

export const TRANSITIONS = {
  sent: { status: 'sent' },
  accepted: { status: 'accepted' },
  rejected: { status: 'rejected', reason: 'Failed QC', qcNotes: QC_NOTES },
  pending: { status: 'pending', dueDate: '2027-02-22' },
};

const STATUS_PATHS = {
  pending: [],
  sent: ['sent'],
  accepted: ['sent', 'accepted'],
  rejected: ['sent', 'rejected'],
};

export function buildDeliveryPayload(projectId, overrides = {}) {
  return {
    projectId,
    deliveryId: createId(),
    nodeId: projectId,
    title: 'IMF master',
    format: 'IMF App 2E',
    recipient: 'Platform QC',
    recipientType: 'client',
    dueDate: '2027-02-15',
    dueTime: null,
    assigneeUid: null,
    link: '',
    ...overrides,
  };
}

/** The 72 deliveries of a TVC. */
export function buildMatrixPayload(projectId, overrides = {}) {
  return {
    projectId,
    nodeId: projectId,
    idPrefix: createId(),
    name: '',
    languages: ['Hindi', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Bengali'],
    durations: [30, 20, 15, 6],
    aspectRatios: ['16:9', '9:16', '1:1'],
    format: 'H.264',
    recipient: 'Northlight Agency',
    dueDate: '2027-02-15',
    ...overrides,
  };
}

/** Creates a delivery as `user` and moves it to `status`. Returns `{ projectId, deliveryId }`. */
export async function addDelivery(user, projectId, { status = 'pending', ...overrides } = {}) {
  const payload = buildDeliveryPayload(projectId, overrides);
  const key = { projectId, deliveryId: payload.deliveryId };
  await user.applyMutation('createDelivery', payload);
  for (const nextStatus of STATUS_PATHS[status]) {
    await user.applyMutation('setDeliveryStatus', { ...key, transition: TRANSITIONS[nextStatus] });
  }
  return key;
}
