import { createReader } from '../../domain/createReader.js';
import { createId } from '../../domain/ids.js';
import { countOutcomes } from '../../domain/imports/outcomes.js';
import { planImport } from '../../domain/imports/planImport.js';
import { Refusal } from '../../domain/Refusal.js';
import { hashKey } from '../hashKey.js';
import { buildActivityChange, writeChanges } from '../mutations/writeChanges.js';

async function buildPlan(source, { payload, member, rows }) {
  const occurredAt = Date.now();
  const context = {
    payload,
    member,
    reader: createReader(source),
    mutationId: createId(),
    occurredAt,
    hashKey,
  };
  const { outcomes, plans } = await planImport(context, rows);
  const summaries = outcomes.map(({ changes, ...summary }) => summary);
  const preview = {
    outcomes: summaries,
    counts: countOutcomes(outcomes),
    newEpisodeCount: plans.reduce((sum, plan) => sum + plan.newEpisodeCount, 0),
    fingerprint: hashKey(JSON.stringify(summaries)),
  };
  return { plans, preview, occurredAt };
}

/** `request` is `{ payload, member, rows }`. */
export async function previewRows(source, request) {
  return (await buildPlan(source, request)).preview;
}

/**
 * Writes the import in the transaction of `source`, if it still does what the preview with
 * `payload.fingerprint` showed. A repeated request finds nothing left to change, and succeeds.
 */
export async function writeRows(source, request) {
  const { payload, member } = request;
  const { plans, preview, occurredAt } = await buildPlan(source, request);
  if (plans.length > 0 && preview.fingerprint !== payload.fingerprint) {
    throw new Refusal(
      'preview_changed',
      'Someone changed these meanwhile. Check the preview, and import again.',
    );
  }
  const origin = { action: 'applyImport', actorUid: member.uid, occurredAt };
  await writeChanges(
    source,
    plans.flatMap(({ id, changes, activity }) => [
      ...changes,
      buildActivityChange(activity, { ...origin, id }),
    ]),
  );
  return { counts: preview.counts };
}
