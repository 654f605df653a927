export function buildHistoryEntry({ member, occurredAt }, { status, version }, rejection = {}) {
  const { reason = '', qcNotes = [] } = rejection;
  return { status, version, uid: member.uid, at: occurredAt, reason, qcNotes };
}

/** A complete record. `fields` needs `id`, `projectId`, `nodeId`, `title` and `dueDate`. */
export function buildDelivery(context, fields) {
  const delivery = {
    format: '',
    recipient: '',
    recipientType: 'client',
    dueTime: null,
    status: 'pending',
    sentAt: null,
    assigneeUid: null,
    link: '',
    version: 1,
    previousDeliveryId: null,
    language: '',
    durationSeconds: null,
    aspectRatio: '',
    rejectionReason: '',
    qcNotes: [],
    ...fields,
  };
  return { ...delivery, history: [buildHistoryEntry(context, delivery)] };
}
