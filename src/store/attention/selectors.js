import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { listAttentionItems } from '@postreel/functions/domain/attention/items';
import { getUtcOffsetMinutes, selectNow, selectToday } from '../clock/clockSlice';
import { selectMember } from '../members/selectors';
import { selectActiveProjects } from '../projects/selectors';
import { selectDocuments } from '../sync/selectors';

const listProjectItems = weakMapMemoize(
  (project, nodes, tasks, deliveries, member, today, utcOffsetMinutes) =>
    listAttentionItems({ project, nodes, tasks, deliveries }, member, { today, utcOffsetMinutes }),
);

export function mergeAttentionItems(...itemLists) {
  return sortBy(itemLists.flat(), item => item.sortKey);
}

const mergeProjectItems = lruMemoize(mergeAttentionItems);

/** The items of all active projects, most urgent first. A change recomputes only its project. */
export function selectAttentionItems(state) {
  const member = selectMember(state);
  const today = selectToday(state);
  const utcOffsetMinutes = getUtcOffsetMinutes(selectNow(state));
  return mergeProjectItems(
    ...selectActiveProjects(state).map(project =>
      listProjectItems(
        project,
        selectDocuments(state, 'nodes', project.id),
        selectDocuments(state, 'tasks', project.id),
        selectDocuments(state, 'deliveries', project.id),
        member,
        today,
        utcOffsetMinutes,
      ),
    ),
  );
}
