import { GrpcStatus } from 'firebase-admin/firestore';
import { firestore } from './firebase.js';

function isClosedTransactionError(error) {
  return (
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    /transaction.*(invalid or closed|no longer valid)/i.test(error.message)
  );
}

/**
 * `firestore.runTransaction`, with one more retried error. After contention has aborted a
 * transaction, the SDK can repeat a read in it, and would treat that read's error as permanent.
 */
export function runTransaction(callback) {
  return firestore.runTransaction(async transaction => {
    try {
      return await callback(transaction);
    } catch (error) {
      throw isClosedTransactionError(error)
        ? Object.assign(error, { code: GrpcStatus.ABORTED })
        : error;
    }
  });
}
