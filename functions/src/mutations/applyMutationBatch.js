import { Refusal } from '../../domain/Refusal.js';
import { applyMutation } from './applyMutation.js';

// Leaves the phone's 30 s timeout room for the last transaction. The phone resends the remainder.
const BATCH_DURATION_MS = 15000;
// The gRPC codes RESOURCE_EXHAUSTED, ABORTED and UNAVAILABLE: contention or an outage, not the request.
const TRANSIENT_ERROR_CODES = [8, 10, 14];

/**
 * Applies `requests` in order, one transaction each, and returns their results. The batch stops at
 * the first failure, so that a later request never overtakes one that will be retried.
 * A transient error is not reported as `failed`, which counts towards the phone's limit of attempts.
 */
export async function applyMutationBatch({ uid, requests, runTransaction, logError }) {
  const deadline = Date.now() + BATCH_DURATION_MS;
  const results = [];
  for (const request of requests) {
    try {
      results.push(await runTransaction(source => applyMutation(source, uid, request)));
    } catch (error) {
      const isTransient = TRANSIENT_ERROR_CODES.includes(error.code);
      if (isTransient && results.length > 0) {
        return results;
      }
      if (isTransient || error instanceof Refusal) {
        throw error;
      }
      logError(`Mutation ${request.name} with mutationId ${request.mutationId} failed`, error);
      return [...results, { status: 'failed' }];
    }
    if (Date.now() > deadline) {
      break;
    }
  }
  return results;
}
