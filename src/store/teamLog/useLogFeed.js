import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../clock/clockSlice';
import { selectPermittedProjectIds } from '../projects/selectors';
import { selectAllDocuments } from '../sync/selectors';
import { selectIsOnline } from '../sync/syncSlice';
import { useSubscription } from '../sync/useSubscription';
import { buildFeedRows, getFirstDate, getWindowRequest, MAX_WINDOW_COUNT } from './feed';

const PAGE_ROW_COUNT = 20;

/**
 * The log's rows for `filter`. It adds earlier date windows until it has a page of rows, and
 * `loadMore` asks for another page. The caller remounts it when `filter` changes.
 */
export function useLogFeed(filter) {
  const today = useSelector(selectToday);
  const isOnline = useSelector(selectIsOnline);
  const permittedProjectIds = useSelector(selectPermittedProjectIds);
  const entries = useSelector(state => selectAllDocuments(state, 'logEntries'));
  const [windowCount, setWindowCount] = useState(1);
  const [targetRowCount, setTargetRowCount] = useState(PAGE_ROW_COUNT);

  const windowStatus = useSubscription(
    ...Array.from({ length: windowCount }, (_, windowIndex) =>
      getWindowRequest({ filter, permittedProjectIds, today, windowIndex }),
    ),
  );
  const hasEarlierWindow = !filter.date && windowCount < MAX_WINDOW_COUNT;
  // Stored entries show at once, whichever window loaded them; the windows only keep them current.
  const rows = useMemo(() => buildFeedRows(entries, filter), [entries, filter]);
  const firstDate = getFirstDate(today, windowCount);
  const isTargetCovered = rows[targetRowCount - 1]?.entry.date >= firstDate;
  const needsEarlierWindow = hasEarlierWindow && !isTargetCovered;

  useEffect(() => {
    if (needsEarlierWindow && windowStatus === 'ready') {
      setWindowCount(windowCount + 1);
    }
  }, [needsEarlierWindow, windowStatus, windowCount]);

  const isExtending = needsEarlierWindow && windowStatus === 'ready' && isOnline;
  return {
    rows: useMemo(() => rows.slice(0, targetRowCount), [rows, targetRowCount]),
    status: isExtending ? 'loading' : windowStatus,
    loadMore: () =>
      rows.length >= targetRowCount && setTargetRowCount(targetRowCount + PAGE_ROW_COUNT),
  };
}
