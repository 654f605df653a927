import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { groupBy } from '@postreel/functions/domain/arrays';
import { applyChange, isLiveDocument } from '@postreel/functions/domain/changes';
import {
  getGroupId,
  getGroupKey,
  isGroupedByProject,
  parseGroupKey,
  WHOLE_COLLECTION,
} from './groups';
import { selectPendingEntries } from './outboxSlice';

// These selectors return the server's documents with the outbox's pending changes on top. A result
// keeps its identity until its own group changes, so derived values can be memoized per project.

const EMPTY_OBJECT = {};

const getEntryChanges = weakMapMemoize(entry =>
  entry.changes.map(change => ({ ...change, occurredAt: entry.occurredAt })),
);

const selectChangesByGroupKey = createSelector([selectPendingEntries], entries =>
  groupBy(
    entries.flatMap(entry => getEntryChanges(entry)),
    change => getGroupKey(change.collection, change.projectId),
  ),
);

function applyPendingChange(current, change) {
  const isApplicable =
    change.type === 'upsert' || isLiveDocument(current) !== (change.type === 'create');
  if (!isApplicable) {
    return current;
  }
  const document = applyChange(current, change, { orgId: current?.orgId, now: change.occurredAt });
  // `revision` stays the server's, so that 0 identifies a document that exists only on this phone.
  return { ...document, revision: current?.revision ?? 0 };
}

const applyChanges = weakMapMemoize((group, ...changes) => {
  const documentsById = { ...group };
  changes.forEach(change => {
    documentsById[change.id] = applyPendingChange(documentsById[change.id], change);
  });
  return documentsById;
});

// Every group gets a new `changes` array with each edit, so the result is memoized by its items too.
const applyPendingChanges = weakMapMemoize((group, changes) => applyChanges(group, ...changes));

const listLiveDocuments = weakMapMemoize(group => Object.values(group).filter(isLiveDocument));

export const selectServerGroups = (state, collection) =>
  state.documents[collection] ?? EMPTY_OBJECT;

/** One group's documents by id, without pending changes and with tombstones. */
export const selectServerGroup = (state, collection, projectId) =>
  selectServerGroups(state, collection)[getGroupId(collection, projectId)] ?? EMPTY_OBJECT;

function getGroup(serverGroups, changesByGroupKey, collection, projectId) {
  const group = serverGroups[getGroupId(collection, projectId)] ?? EMPTY_OBJECT;
  const changes = changesByGroupKey.get(getGroupKey(collection, projectId));
  return changes ? applyPendingChanges(group, changes) : group;
}

/** One group's documents by id, with tombstones. */
export const selectGroup = (state, collection, projectId) =>
  getGroup(
    selectServerGroups(state, collection),
    selectChangesByGroupKey(state),
    collection,
    projectId,
  );

/** Returns null if the document is deleted or not stored. Small collections need no `projectId`. */
export function selectDocument(state, collection, id, projectId) {
  const document = selectGroup(state, collection, projectId)[id];
  return isLiveDocument(document) ? document : null;
}

const filterByProject = weakMapMemoize((documents, projectId) =>
  documents.filter(document => document.projectId === projectId),
);

/** One project's documents. Without `projectId`, all of a collection that is not grouped by project. */
export function selectDocuments(state, collection, projectId) {
  const documents = listLiveDocuments(selectGroup(state, collection, projectId));
  const isWholeGroup =
    isGroupedByProject(collection) || !projectId || projectId === WHOLE_COLLECTION;
  return isWholeGroup ? documents : filterByProject(documents, projectId);
}

const selectGroupIds = createSelector(
  [selectServerGroups, selectChangesByGroupKey, (state, collection) => collection],
  (serverGroups, changesByGroupKey, collection) => {
    const pendingGroupIds = [...changesByGroupKey.keys()]
      .map(parseGroupKey)
      .filter(group => group.collection === collection)
      .map(group => group.groupId);
    return [...new Set([...Object.keys(serverGroups), ...pendingGroupIds])];
  },
);

const listGroups = weakMapMemoize((serverGroups, changesByGroupKey, collection, projectIds) =>
  projectIds.map(projectId =>
    listLiveDocuments(getGroup(serverGroups, changesByGroupKey, collection, projectId)),
  ),
);

/** The documents of each of `projectIds`, in order, for a collection that is grouped by project. */
export const selectDocumentLists = (state, collection, projectIds) =>
  listGroups(
    selectServerGroups(state, collection),
    selectChangesByGroupKey(state),
    collection,
    projectIds,
  );

// Holds a result for each of the few collections that are read across projects at one time.
const joinLists = lruMemoize(lists => lists.flat(), { maxSize: 12, equalityCheck: shallowEqual });

/** The documents of several projects, for a collection that is grouped by project. */
export const selectProjectsDocuments = (state, collection, projectIds) =>
  joinLists(selectDocumentLists(state, collection, projectIds));

/** Every loaded document of a collection, those of archived projects included. */
export const selectAllDocuments = (state, collection) =>
  selectProjectsDocuments(state, collection, selectGroupIds(state, collection));
