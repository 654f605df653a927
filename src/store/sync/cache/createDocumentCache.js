import { groupBy } from '@postreel/functions/domain/arrays';
import { canReadDocument } from '@postreel/functions/domain/collections';
import { getFilteredProjectIds } from '@postreel/functions/domain/filters';
import { hasProject, isAccessReduced } from '@postreel/functions/domain/permissions';
import { createTaskQueue } from '../../../utils/createTaskQueue';
import { memberReceived, selectServerMember } from '../../session/sessionSlice';
import { getGroupKey, isGroupedByProject, parseGroupKey, WHOLE_COLLECTION } from '../groups';
import { createGroupStore, MAX_CACHE_LENGTH } from './createGroupStore';
import { filterCursors } from './cursors';
import { getHistoryStartKey, getRestartedStart } from './history';
import { mergeDocuments, removeDocuments, removeUnlistedDocuments } from './mergeDocuments';

const FLUSH_DELAY_MS = 300;

/** The server's documents on this phone, and the cursors that say how current they are. */
export function createDocumentCache({ store, storage, scope, logError }) {
  const groupStore = createGroupStore({ store, storage, scope });
  const { index } = groupStore;
  const queueTask = createTaskQueue();
  let flushTimer = null;
  let isClosed = false;

  function queueUnlessClosed(task) {
    return queueTask(() => (isClosed ? undefined : task()));
  }

  /** Never rejects: the server has these documents, and an unwritten cursor reads them again. */
  function flushCache() {
    clearTimeout(flushTimer);
    flushTimer = null;
    return queueUnlessClosed(async () => {
      groupStore.evictGroups(MAX_CACHE_LENGTH);
      await groupStore.writeDirtyGroups().catch(error => {
        logError('Writing the document cache failed', error);
        groupStore.evictGroups(0);
      });
    });
  }

  function scheduleFlush() {
    flushTimer ??= setTimeout(flushCache, FLUSH_DELAY_MS);
  }

  /** The keys of the groups that a query with `filters` can match. */
  function getQueryGroupKeys(collection, filters) {
    const projectIds = isGroupedByProject(collection)
      ? getFilteredProjectIds(filters)
      : [WHOLE_COLLECTION];
    return projectIds
      ? projectIds.map(projectId => getGroupKey(collection, projectId))
      : groupStore.listGroupKeys().filter(groupKey => groupKey.startsWith(`${collection}/`));
  }

  function isQueryLoaded(collection, filters) {
    return getQueryGroupKeys(collection, filters).every(groupStore.isGroupLoaded);
  }

  /** Loads from storage into the Redux store every group that the query can match. */
  async function loadQuery(collection, filters = []) {
    if (!isQueryLoaded(collection, filters)) {
      await queueUnlessClosed(() => groupStore.loadGroups(getQueryGroupKeys(collection, filters)));
    }
  }

  /** Replaces each of `groupKeys` with `getNextGroup(group, groupKey)`. Returns the changed keys. */
  function updateGroups(groupKeys, getNextGroup) {
    const changedEntries = [...new Set(groupKeys)]
      .map(groupKey => [groupKey, getNextGroup(groupStore.getGroup(groupKey), groupKey)])
      .filter(([groupKey, group]) => group !== groupStore.getGroup(groupKey));
    groupStore.replaceGroups(Object.fromEntries(changedEntries));
    scheduleFlush();
    return changedEntries.map(([groupKey]) => groupKey);
  }

  function getRecordGroupKey({ collection, document }) {
    return getGroupKey(collection, document.projectId);
  }

  function mergeRecords(records) {
    const member = selectServerMember(store.getState());
    const readableRecords = records.filter(
      ({ collection, document }) => member && canReadDocument(member, collection, document),
    );
    const recordsByGroupKey = groupBy(readableRecords, getRecordGroupKey);
    updateGroups([...recordsByGroupKey.keys()], (group, groupKey) =>
      mergeDocuments(
        group,
        recordsByGroupKey.get(groupKey).map(record => record.document),
      ),
    );
  }

  /** Stores `records`, each `{ collection, document }`. The higher `revision` wins. */
  function storeRecords(records) {
    // The member comes first, because it may grant access to the other records.
    records
      .filter(({ collection, document }) => collection === 'members' && document.id === scope.uid)
      .forEach(({ document }) => store.dispatch(memberReceived(document)));
    return queueUnlessClosed(async () => {
      await groupStore.loadGroups(records.map(getRecordGroupKey));
      mergeRecords(records);
    });
  }

  /** Drops a history that `snapshot` does not overlap: it may lack messages and deletions. */
  function restartHistory({ groupKey, limit }, { documents }, cursorKey) {
    const start = getRestartedStart({ documents, limit, cursor: index.cursors[cursorKey] });
    if (start !== null) {
      index.cursors[getHistoryStartKey(groupKey)] = start;
      updateGroups([groupKey], group =>
        removeDocuments(group, ({ updatedAt }) => updatedAt < start),
      );
    }
  }

  function getHistoryStart(groupKey) {
    return index.cursors[getHistoryStartKey(groupKey)];
  }

  /** Moves a history's start back to `start`, unless it has restarted since it was `previousStart`. */
  function extendHistory(groupKey, { previousStart, start }) {
    return queueUnlessClosed(() => {
      if (getHistoryStart(groupKey) === previousStart) {
        index.cursors[getHistoryStartKey(groupKey)] = start;
        scheduleFlush();
      }
    });
  }

  /**
   * Stores a listener's `snapshot` and advances `cursorKeys` to `cursor` in one step.
   * With `replacedFilters`, it also removes the matching documents that the server no longer lists.
   * `history` is `{ groupKey, limit }` for a listener of mode `history`.
   */
  function storeSnapshot({
    collection,
    snapshot,
    replacedFilters,
    history,
    cursorKeys,
    cursor,
    isCurrent,
  }) {
    const records = snapshot.documents.map(document => ({ collection, document }));
    return queueUnlessClosed(async () => {
      await groupStore.loadGroups(records.map(getRecordGroupKey));
      if (!isCurrent()) {
        return;
      }
      if (history) {
        restartHistory(history, snapshot, cursorKeys[0]);
      }
      cursorKeys.forEach(cursorKey => {
        index.cursors[cursorKey] = Math.max(index.cursors[cursorKey] ?? 0, cursor);
      });
      mergeRecords(records);
      if (replacedFilters) {
        updateGroups(getQueryGroupKeys(collection, replacedFilters), group =>
          removeUnlistedDocuments(group, replacedFilters, snapshot),
        );
      }
    });
  }

  /** Purges every document and cursor that `member` may no longer read. */
  async function applyAccess(member) {
    const { role, sections, projectIds } = member;
    await queueUnlessClosed(async () => {
      if (index.access && isAccessReduced(index.access, member)) {
        await groupStore.loadGroups(groupStore.listGroupKeys());
        const purgedKeys = updateGroups(groupStore.listGroupKeys(), (group, groupKey) =>
          removeDocuments(
            group,
            document => !canReadDocument(member, parseGroupKey(groupKey).collection, document),
          ),
        );
        groupStore.invalidateGroups(purgedKeys);
        index.cursors = filterCursors(
          index.cursors,
          ({ projectId }) => projectId === WHOLE_COLLECTION || hasProject(member, projectId),
        );
      }
      index.access = { role, sections, projectIds };
    });
  }

  /** Resolves once no write is in progress. Unwritten documents are read again at the next launch. */
  function closeCache() {
    isClosed = true;
    clearTimeout(flushTimer);
    return queueTask(() => {});
  }

  return {
    open: () => queueUnlessClosed(groupStore.loadIndex),
    getCursor: cursorKey => index.cursors[cursorKey],
    hasCursors: () => Object.keys(index.cursors).length > 0,
    getHistoryStart,
    extendHistory,
    isQueryLoaded,
    loadQuery,
    storeRecords,
    storeSnapshot,
    applyAccess,
    flush: flushCache,
    close: closeCache,
  };
}
