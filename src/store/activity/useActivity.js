import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { groupBy, sortBy } from '@postreel/functions/domain/arrays';
import { getActivitySections } from '@postreel/functions/domain/collections';
import { resolveMemberReferences } from '@postreel/functions/domain/members/references';
import { getLocalDate } from '../clock/clockSlice';
import { getMemberName, selectMember } from '../members/selectors';
import { selectDocuments, selectGroup } from '../sync/selectors';
import { useSubscription } from '../sync/useSubscription';

const FIRST_PAGE_SIZE = 40;

const selectRecords = (state, projectId) => selectDocuments(state, 'activity', projectId);

const selectMembersById = state => selectGroup(state, 'members');

/** Latest first. Only the first row of each day has a `date`. */
const selectRows = createSelector([selectRecords, selectMembersById], (records, membersById) => {
  const getName = uid => getMemberName(membersById[uid]);
  const sortedRecords = sortBy(records, record => record.occurredAt, 'desc');
  return [...groupBy(sortedRecords, record => getLocalDate(record.occurredAt))].flatMap(
    ([date, dayRecords]) =>
      dayRecords.map((record, index) => ({
        id: record.id,
        record: { ...record, summary: resolveMemberReferences(record.summary, getName) },
        date: index === 0 ? date : null,
      })),
  );
});

/** Returns `{ rows, status, loadOlderRows }` for a project's activity. */
export function useActivity(projectId) {
  const member = useSelector(selectMember);
  const rows = useSelector(state => selectRows(state, projectId));
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const status = useSubscription({
    collection: 'activity',
    mode: 'snapshot',
    projectIds: [projectId],
    filters: [['section', 'in', getActivitySections(member)]],
    orderBy: ['occurredAt', 'desc'],
    limit,
  });

  // A larger limit reads the earlier pages again, so it doubles to keep the total reads linear.
  function loadOlderRows() {
    if (rows.length >= limit) {
      setLimit(rows.length * 2);
    }
  }

  return { rows, status, loadOlderRows };
}
