import { sortBy } from '@postreel/functions/domain/arrays';
import { groupsReplaced } from '../documentsSlice';
import { parseGroupKey } from '../groups';
import { selectServerGroup } from '../selectors';
import { createCacheStorage } from './createCacheStorage';
import { removeExpiredCursors, removeGroupCursors } from './cursors';
import { getHistoryStartKey, getRestoredStart, isHistoryGroup, trimHistory } from './history';

export const MAX_CACHE_LENGTH = 18000000;

function indexById(documents) {
  const documentsById = {};
  documents.forEach(document => {
    documentsById[document.id] = document;
  });
  return documentsById;
}

/** Moves groups of documents between storage and the Redux store. Calls must not overlap. */
export function createGroupStore({ store, storage, scope }) {
  const cacheStorage = createCacheStorage(storage, scope);
  const loadedKeys = new Set();
  const dirtyKeys = new Set();
  const index = { access: null, cursors: {}, groups: {} };

  async function loadIndex() {
    Object.assign(index, await cacheStorage.readIndex());
    index.cursors = removeExpiredCursors(index.cursors);
  }

  function getGroup(groupKey) {
    const { collection, groupId } = parseGroupKey(groupKey);
    return selectServerGroup(store.getState(), collection, groupId);
  }

  /** `groupsByKey` maps each group key to its documents by id. */
  function replaceGroups(groupsByKey) {
    const groupKeys = Object.keys(groupsByKey);
    if (groupKeys.length > 0) {
      groupKeys.forEach(groupKey => dirtyKeys.add(groupKey));
      store.dispatch(groupsReplaced(groupsByKey));
    }
  }

  function invalidateGroups(groupKeys) {
    index.cursors = removeGroupCursors(index.cursors, groupKeys);
    groupKeys.forEach(groupKey => dirtyKeys.add(groupKey));
  }

  function restoreHistoryStart(groupKey, storedDocuments) {
    const startKey = getHistoryStartKey(groupKey);
    if (startKey in index.cursors) {
      index.cursors[startKey] = getRestoredStart(index.cursors[startKey], storedDocuments);
    }
  }

  function listStoredDocuments(groupKey) {
    const documents = Object.values(getGroup(groupKey));
    return isHistoryGroup(groupKey) ? trimHistory(documents) : documents;
  }

  async function loadGroups(groupKeys) {
    const unloadedKeys = [...new Set(groupKeys)].filter(groupKey => !loadedKeys.has(groupKey));
    const storedKeys = unloadedKeys.filter(groupKey => index.groups[groupKey]);
    if (storedKeys.length > 0) {
      const documentLists = await cacheStorage.readGroups(index, storedKeys);
      const groupsByKey = {};
      storedKeys.forEach((groupKey, keyIndex) => {
        index.groups[groupKey].usedAt = Date.now();
        groupsByKey[groupKey] = indexById(documentLists[keyIndex] ?? []);
        if (!documentLists[keyIndex]) {
          invalidateGroups([groupKey]);
        }
        restoreHistoryStart(groupKey, documentLists[keyIndex]);
      });
      store.dispatch(groupsReplaced(groupsByKey));
    }
    unloadedKeys.forEach(groupKey => loadedKeys.add(groupKey));
  }

  async function writeDirtyGroups() {
    const documentsByGroupKey = new Map(
      [...dirtyKeys].map(groupKey => [groupKey, listStoredDocuments(groupKey)]),
    );
    index.groups = await cacheStorage.writeGroups(index, documentsByGroupKey);
    dirtyKeys.clear();
  }

  /** Drops the least recently used groups that this launch has not loaded, down to `maxLength`. */
  function evictGroups(maxLength) {
    let length = Object.values(index.groups).reduce((sum, group) => sum + group.length, 0);
    const unloadedKeys = Object.keys(index.groups).filter(groupKey => !loadedKeys.has(groupKey));
    for (const groupKey of sortBy(unloadedKeys, key => index.groups[key].usedAt)) {
      if (length <= maxLength) {
        break;
      }
      length -= index.groups[groupKey].length;
      loadedKeys.add(groupKey);
      invalidateGroups([groupKey]);
    }
  }

  /** The keys of the groups that are in storage or in the store. */
  function listGroupKeys() {
    return [...new Set([...Object.keys(index.groups), ...loadedKeys])];
  }

  function isGroupLoaded(groupKey) {
    return loadedKeys.has(groupKey) || !index.groups[groupKey];
  }

  return {
    index,
    loadIndex,
    getGroup,
    replaceGroups,
    invalidateGroups,
    loadGroups,
    writeDirtyGroups,
    evictGroups,
    listGroupKeys,
    isGroupLoaded,
  };
}
