import { firestore } from './firebase.js';
import { hashKey } from './hashKey.js';
import { runTransaction } from './runTransaction.js';

// Longer than a trigger's timeout, so that a lease ends only after its holder has stopped.
const LEASE_MS = 5 * 60 * 1000;
// Longer than the period in which Cloud Functions redelivers an event.
const RETENTION_MS = 8 * 24 * 60 * 60 * 1000;

/** Returns false if the task has completed. Throws while another run holds the lease. */
function acquireLease(reference, key) {
  return runTransaction(async transaction => {
    const run = (await transaction.get(reference)).data();
    if (run?.isComplete) {
      return false;
    }
    const now = Date.now();
    if (run?.leaseEnd > now) {
      throw new Error(`The task with key ${key} is leased until ${run.leaseEnd}`);
    }
    transaction.set(reference, { leaseEnd: now + LEASE_MS, purgeAt: new Date(now + RETENTION_MS) });
    return true;
  });
}

/** Runs `task` unless it has succeeded under `key`, because an event may arrive more than once. */
export async function runOnce(key, task) {
  const reference = firestore.collection('triggerRuns').doc(hashKey(key));
  if (!(await acquireLease(reference, key))) {
    return;
  }
  try {
    await task();
  } catch (error) {
    await reference.delete();
    throw error;
  }
  await reference.update({ isComplete: true });
}
