import '../useEmulators.js';
import { runOrganizationTransaction } from '../../functions/src/mutations/runOrganizationTransaction.js';

const ABORTED_CODE = 10;
const MAX_ATTEMPT_COUNT = 5;

/**
 * Repeats an aborted transaction, as the outbox does. The emulator's locks time out under load and
 * span organizations, so contention can outlast the Admin SDK's own attempts.
 */
export async function runStudioTransaction(orgId, callback) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runOrganizationTransaction(orgId, callback);
    } catch (error) {
      if (error.code !== ABORTED_CODE || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
