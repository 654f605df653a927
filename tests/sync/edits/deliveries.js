import {
  buildDeliveryPayload,
  buildMatrixPayload,
  QC_NOTES,
  TRANSITIONS,
} from '../../support/deliveries.js';

const NEXT_STATUSES = {
  pending: ['sent'],
  sent: ['accepted', 'rejected'],
  accepted: ['sent'],
  rejected: ['pending'],
};

function getKey({ id, projectId }) {
  return { projectId, deliveryId: id };
}

/** The second delivery may be of another project, which the mutation treats as deleted. */
function buildSelection(delivery, pickDocument) {
  return {
    projectId: delivery.projectId,
    deliveryIds: [delivery.id, pickDocument('deliveries').id],
  };
}

export const edits = {
  createDelivery: ({ pickDocument, pickOne, createId }) => {
    const { id, memberIds } = pickDocument('projects');
    return buildDeliveryPayload(id, { deliveryId: createId(), assigneeUid: pickOne(memberIds) });
  },
  createDeliveryMatrix: ({ pickDocument, pickOne, createId }) => {
    const { id: nodeId, projectId } = pickDocument(pickOne(['projects', 'nodes']));
    const values = {
      languages: [pickOne(['Hindi', 'Tamil'])],
      durations: [30, 15],
      aspectRatios: [],
    };
    return buildMatrixPayload(projectId, { nodeId, idPrefix: createId(), ...values });
  },
  updateDelivery: ({ pickDocument, pickOne, pickInteger }) => ({
    ...getKey(pickDocument('deliveries')),
    fields: pickOne([
      { title: `Reel ${pickInteger(1, 9)}` },
      { dueTime: `1${pickInteger(0, 9)}:00` },
    ]),
  }),
  deleteDelivery: ({ pickDocument }) => getKey(pickDocument('deliveries')),
  setDeliveryStatus: ({ pickDocument, pickOne }) => {
    const delivery = pickDocument('deliveries');
    return {
      ...getKey(delivery),
      transition: TRANSITIONS[pickOne(NEXT_STATUSES[delivery.status])],
    };
  },
  updateRejection: ({ pickDocument, pickOne }) => ({
    ...getKey(pickDocument('deliveries')),
    reason: 'Too loud',
    qcNotes: [pickOne(QC_NOTES)],
  }),
  createRedelivery: ({ pickDocument, createId }) => ({
    ...getKey(pickDocument('deliveries')),
    redeliveryId: createId(),
    dueDate: '2027-03-01',
  }),
  createTasksFromNotes: ({ pickDocument, createId, member }) => ({
    ...getKey(pickDocument('deliveries')),
    idPrefix: createId(),
    noteIds: QC_NOTES.map(note => note.id),
    assigneeUid: member.uid,
    dueDate: null,
    priority: 'high',
  }),
  setDeliveriesStatus: ({ pickDocument, pickOne }) => ({
    ...buildSelection(pickDocument('deliveries'), pickDocument),
    transition: pickOne([TRANSITIONS.sent, TRANSITIONS.accepted]),
  }),
  updateDeliveries: ({ pickDocument, pickInteger }) => ({
    ...buildSelection(pickDocument('deliveries'), pickDocument),
    fields: { dueDate: `2027-03-0${pickInteger(1, 9)}` },
  }),
  deleteDeliveries: ({ pickDocument }) => buildSelection(pickDocument('deliveries'), pickDocument),
};

export const invariants = {
  'the history of a delivery ends in its status and version': server => {
    server
      .queryDocuments('deliveries')
      .filter(delivery => !delivery.deletedAt)
      .forEach(({ history, status, version }) =>
        expect(history.at(-1)).toMatchObject({ status, version }),
      );
  },
};
