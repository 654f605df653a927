import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { listAttentionItems } from '@postreel/functions/domain/attention/items';
import { getUtcOffsetMinutes, selectNow, selectToday } from '../clock/clockSlice';
import { selectMember } from '../members/selectors';
import { selectActiveProjectIds } from '../projects/selectors';
import { selectDocumentLists, selectGroup } from '../sync/selectors';

const listProjectItems = weakMapMemoize(
  (project, nodes, tasks, deliveries, member, today, utcOffsetMinutes) =>
    listAttentionItems({ project, nodes, tasks, deliveries }, member, { today, utcOffsetMinutes }),
);

export function mergeAttentionItems(...itemLists) {
  return sortBy(itemLists.flat(), item => item.sortKey);
}

const mergeProjectItems = lruMemoize(mergeAttentionItems);

const createListsSelector = collection => state =>
  selectDocumentLists(state, collection, selectActiveProjectIds(state));

/** The items of all active projects, most urgent first. A change recomputes only its project. */
export const selectAttentionItems = createSelector(
  [
    selectActiveProjectIds,
    state => selectGroup(state, 'projects'),
    createListsSelector('nodes'),
    createListsSelector('tasks'),
    createListsSelector('deliveries'),
    selectMember,
    selectToday,
    state => getUtcOffsetMinutes(selectNow(state)),
  ],
  (
    projectIds,
    projectsById,
    nodeLists,
    taskLists,
    deliveryLists,
    member,
    today,
    utcOffsetMinutes,
  ) =>
    mergeProjectItems(
      ...projectIds.map((projectId, index) =>
        listProjectItems(
          projectsById[projectId],
          nodeLists[index],
          taskLists[index],
          deliveryLists[index],
          member,
          today,
          utcOffsetMinutes,
        ),
      ),
    ),
);
