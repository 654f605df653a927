import { matchesFilters } from '@postreel/functions/domain/filters';

function isNewer(document, stored) {
  if (!stored || document.revision > stored.revision) {
    return true;
  }
  // An owner's write is cached with estimated timestamps until the server's copy replaces it.
  return (
    document.revision === stored.revision && Boolean(stored.isEstimate) && !document.isEstimate
  );
}

/** Returns `group` with the newer of `documents`, or `group` itself if none is newer. */
export function mergeDocuments(group, documents) {
  const newerDocuments = documents.filter(document => isNewer(document, group[document.id]));
  if (newerDocuments.length === 0) {
    return group;
  }
  const merged = { ...group };
  newerDocuments.forEach(document => {
    // A batch of mutation results can hold several revisions of one document.
    if (isNewer(document, merged[document.id])) {
      merged[document.id] = document;
    }
  });
  return merged;
}

/** Returns `group` without the documents that `shouldRemove` selects, or `group` itself. */
export function removeDocuments(group, shouldRemove) {
  const entries = Object.entries(group);
  const keptEntries = entries.filter(([, document]) => !shouldRemove(document));
  return keptEntries.length === entries.length ? group : Object.fromEntries(keptEntries);
}

/**
 * Removes the documents that left a query's result. One that no longer matches `filters` stays:
 * it is a newer revision, which another query or a mutation stored.
 */
export function removeUnlistedDocuments(group, filters, { isComplete, documents, removedIds }) {
  const listedIds = new Set(documents.map(document => document.id));
  const hasLeft = id => (isComplete ? !listedIds.has(id) : removedIds.includes(id));
  return removeDocuments(
    group,
    document => hasLeft(document.id) && matchesFilters(document, filters),
  );
}
