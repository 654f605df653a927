import { useSelector } from 'react-redux';
import { selectRunningTimer } from './selectors';
import { useOwnHoursStatus } from './subscriptions';

/** The user's running `workHours` entry, whichever device started it, or null. */
export function useRunningTimer() {
  useOwnHoursStatus();
  return useSelector(selectRunningTimer);
}
