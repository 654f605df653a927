import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectHoursEntries } from './selectors';
import { useTeamHoursStatus } from './subscriptions';

/** Everyone's entries in the range, running timers included, with the subscription's `status`. */
export function useTeamEntries({ from, to, projectId }) {
  const status = useTeamHoursStatus({ from, to }, projectId);
  const loadedEntries = useSelector(state => selectHoursEntries(state, projectId));
  // Before the range has loaded, the cache holds only a part of it, such as the user's own entries.
  const entries = useMemo(
    () =>
      status === 'ready' ? loadedEntries.filter(({ date }) => date >= from && date <= to) : [],
    [status, loadedEntries, from, to],
  );
  return { entries, status };
}
