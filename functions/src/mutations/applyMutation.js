import { canReadDocument, OWNER_WRITTEN_COLLECTIONS } from '../../domain/collections.js';
import { createReader } from '../../domain/createReader.js';
import { createForbiddenRefusal, Refusal } from '../../domain/Refusal.js';
import { runMutation } from '../../domain/runMutation.js';
import { buildActivityChange, writeChanges } from './writeChanges.js';

function isOwnerWrite({ type, collection }) {
  // A deletion may cascade to owner documents, such as the notes of a deleted episode.
  return OWNER_WRITTEN_COLLECTIONS.includes(collection) && type !== 'delete';
}

async function writeMutation(source, request, { member, outcomeId }) {
  // A phone's clock is trusted for the past, because edits are made offline, but not for the future.
  const occurredAt = Math.min(request.occurredAt, Date.now());
  const reader = createReader(source);
  const { changes, activity } = await runMutation({ ...request, occurredAt }, { member, reader });
  if (changes.some(isOwnerWrite)) {
    throw createForbiddenRefusal();
  }
  const origin = { id: outcomeId, action: request.name, actorUid: member.uid, occurredAt };
  const activityChanges = activity ? [buildActivityChange(activity, origin)] : [];
  const records = await writeChanges(source, [...changes, ...activityChanges]);
  return records.filter(({ collection }) => collection !== 'activity');
}

function buildAppliedResult(member, records) {
  // The mutation may have extended the caller's own access.
  const ownRecord = records.find(
    ({ collection, document }) => collection === 'members' && document.id === member.uid,
  );
  const currentMember = ownRecord?.document ?? member;
  return {
    status: 'applied',
    records: records.filter(({ collection, document }) =>
      canReadDocument(currentMember, collection, document),
    ),
  };
}

async function replayOutcome(source, member, { refusal, keys }) {
  if (refusal) {
    return { status: 'refused', refusal };
  }
  const documents = await source.readDocuments(keys);
  const records = keys.map(({ collection }, index) => ({ collection, document: documents[index] }));
  return buildAppliedResult(
    member,
    records.filter(({ document }) => document),
  );
}

/**
 * Applies one mutation request of user `uid` in the transaction of `source`, and records the
 * outcome, so that a repeated request returns the same outcome and changes nothing.
 */
export async function applyMutation(source, uid, request) {
  const outcomeId = `${uid}_${request.mutationId}`;
  const [member, outcome] = await source.readDocuments([
    { collection: 'members', id: uid },
    { collection: 'mutationOutcomes', id: outcomeId },
  ]);
  if (member?.status !== 'active') {
    throw new Refusal('not_a_member', 'You are no longer a member of this studio.');
  }
  if (outcome) {
    return replayOutcome(source, member, outcome);
  }
  try {
    const records = await writeMutation(source, request, { member, outcomeId });
    const keys = records.map(({ collection, document: { id, projectId } }) => ({
      collection,
      id,
      projectId,
    }));
    source.writeDocument('mutationOutcomes', { id: outcomeId, keys });
    return buildAppliedResult(member, records);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    source.writeDocument('mutationOutcomes', { id: outcomeId, refusal: error.toJSON() });
    return { status: 'refused', refusal: error.toJSON() };
  }
}
