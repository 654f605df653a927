import { useSyncEngine } from '../store/sync/useSubscription';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Stands where a list has no rows. `status` comes from `useSubscription`; the other props describe
 * the empty state, which shows only once the list is known to be empty.
 */
export const Placeholder = ({ status, ...emptyStateProps }) => {
  const { subscriptions } = useSyncEngine();
  if (status === 'loading') {
    return <Skeleton />;
  }
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Not on this phone yet"
        message="Connect once to load this. After that it opens offline too."
      />
    );
  }
  if (status === 'failed') {
    const action = { label: 'Retry', onPress: subscriptions.retryFailedListeners };
    return (
      <EmptyState
        icon="error-outline"
        tone="danger"
        title="Couldn’t load this"
        message="Postreel didn’t answer as expected."
        action={action}
      />
    );
  }
  return <EmptyState {...emptyStateProps} />;
};
