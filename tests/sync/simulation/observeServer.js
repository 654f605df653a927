/** Wraps a memory server to count how often each `mutationId` is applied, and to inject failures. */
export function observeServer(server) {
  const appliedCounts = new Map();
  const effectiveIds = new Set();
  const unexpectedErrors = [];
  let shouldFail = false;

  function countWrite(collection, document) {
    const isAppliedOutcome = collection === 'mutationOutcomes' && !document.refusal;
    const mutationId = isAppliedOutcome ? document.id.split('_').at(-1) : document.mutationId;
    appliedCounts.set(mutationId, (appliedCounts.get(mutationId) ?? 0) + 1);
    if (document.keys?.length !== 0) {
      effectiveIds.add(mutationId);
    }
  }

  function runTransaction(callback) {
    if (shouldFail) {
      shouldFail = false;
      return Promise.reject(new Error('The transaction was aborted'));
    }
    return server
      .runTransaction(source =>
        callback({
          ...source,
          writeDocument(collection, document) {
            countWrite(collection, document);
            source.writeDocument(collection, document);
          },
        }),
      )
      .catch(error => {
        // A Refusal and a denial have a code. Anything else is a fault in a mutation.
        if (!error.code) {
          unexpectedErrors.push(error);
        }
        throw error;
      });
  }

  return {
    ...server,
    runTransaction,
    unexpectedErrors,
    getAppliedCount: mutationId => appliedCounts.get(mutationId) ?? 0,
    hasChangedDocuments: mutationId => effectiveIds.has(mutationId),
    failNextTransaction: () => {
      shouldFail = true;
    },
  };
}
