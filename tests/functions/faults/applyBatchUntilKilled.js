// A child process that applies a batch as the function does, and stalls after `committedCount` requests.
import '../../../dev/useEmulators.js';
import { once } from 'node:events';
import { applyMutationBatch } from '../../../functions/src/mutations/applyMutationBatch.js';
import { runOrganizationTransaction } from '../../../functions/src/mutations/runOrganizationTransaction.js';

const { orgId, uid, requests, committedCount } = JSON.parse(process.argv[2]);
let transactionCount = 0;

async function runTransaction(callback) {
  const result = await runOrganizationTransaction(orgId, callback);
  transactionCount += 1;
  if (transactionCount === committedCount) {
    process.send('stalled');
    await once(process, 'disconnect');
    process.exit(1);
  }
  return result;
}

await applyMutationBatch({ uid, requests, runTransaction, logError: console.error });
