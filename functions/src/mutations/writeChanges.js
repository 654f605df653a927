import { applyChange, buildCreate, isLiveDocument } from '../../domain/changes.js';
import { NO_PROJECT } from '../../domain/permissions.js';
import { createNotFoundRefusal, Refusal } from '../../domain/Refusal.js';

function assertApplicable(current, change) {
  // Phones choose ids, so an id may name a document that the caller cannot see.
  const isInOtherProject = current && current.projectId !== change.projectId;
  if (isInOtherProject || (change.type === 'create' && isLiveDocument(current))) {
    throw new Refusal('already_exists', 'This was already saved.');
  }
  if (['update', 'delete'].includes(change.type) && !isLiveDocument(current)) {
    throw createNotFoundRefusal();
  }
}

/**
 * Writes `changes` in the transaction of `source`, which allows no read afterwards.
 * Nothing is written if a change is refused. Returns a list of `{ collection, document }`.
 */
export async function writeChanges(source, changes) {
  const storedDocuments = await source.readDocuments(changes);
  const options = { orgId: source.orgId, now: Date.now() };
  const recordsByKey = new Map();
  changes.forEach((change, index) => {
    const key = `${change.collection}/${change.id}`;
    const current = recordsByKey.get(key)?.document ?? storedDocuments[index];
    assertApplicable(current, change);
    const document = applyChange(current, change, options);
    recordsByKey.set(key, { collection: change.collection, document });
  });
  const records = [...recordsByKey.values()];
  records.forEach(({ collection, document }) => source.writeDocument(collection, document));
  return records;
}

/** `activity` is `{ summary, projectId?, nodeId?, section?, details? }`. */
export function buildActivityChange(activity, { id, action, actorUid, occurredAt }) {
  return buildCreate('activity', {
    projectId: NO_PROJECT,
    nodeId: null,
    section: 'project',
    details: {},
    ...activity,
    id,
    action,
    actorUid,
    occurredAt,
  });
}
