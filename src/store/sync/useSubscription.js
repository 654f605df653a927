import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCoreRequests } from './subscriptions/coreRequests';
import { selectIsOnline } from './syncSlice';
import { getSyncEngine } from './thunks';

const STATUS_PRIORITY = ['failed', 'restoring', 'loading', 'ready'];

export function useSyncEngine() {
  const dispatch = useDispatch();
  return useMemo(() => dispatch(getSyncEngine()), [dispatch]);
}

function useRequestStatus(requests) {
  const { subscriptions } = useSyncEngine();
  const isOnline = useSelector(selectIsOnline);
  return useSyncExternalStore(subscriptions.observeStatus, () => {
    const statuses = requests.map(subscriptions.getStatus);
    const worstStatus = STATUS_PRIORITY.find(candidate => statuses.includes(candidate)) ?? 'ready';
    if (worstStatus === 'restoring') {
      return 'loading';
    }
    return worstStatus !== 'ready' && !isOnline ? 'offline' : worstStatus;
  });
}

/**
 * Keeps the cache current for `requests` while the component is mounted; falsy ones are skipped.
 * Returns `ready`, or why the documents have never been stored: `loading`, `offline` or `failed`.
 */
export function useSubscription(...requests) {
  const { subscriptions } = useSyncEngine();
  const serializedRequests = JSON.stringify(requests.filter(Boolean));
  const stableRequests = useMemo(() => JSON.parse(serializedRequests), [serializedRequests]);

  useEffect(() => {
    const unsubscribeFunctions = stableRequests.map(subscriptions.subscribe);
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }, [subscriptions, stableRequests]);

  return useRequestStatus(stableRequests);
}

/** The status of collections that are always subscribed, such as `projects` and `tasks`. */
export function useCoreStatus(...collections) {
  const coreRequests = useSelector(selectCoreRequests);
  // The other requests name the projects, so they are complete only once those are loaded.
  return useRequestStatus(['projects', ...collections].map(collection => coreRequests[collection]));
}
