import { useSelector } from 'react-redux';
import { selectProject } from '../projects/selectors';
import { buildProjectRequest } from '../sync/subscriptions/coreRequests';
import { useCoreStatus, useSubscription } from '../sync/useSubscription';
import { selectDelivery } from './selectors';

/** The core subscriptions leave out archived projects, so those are subscribed while shown. */
export function useDeliveriesStatus(projectId) {
  const isArchived = useSelector(state => selectProject(state, projectId)?.status === 'archived');
  const coreStatus = useCoreStatus('deliveries');
  const archiveStatus = useSubscription(
    ...['deliveries', 'nodes', 'tasks'].map(
      collection => isArchived && buildProjectRequest(collection, projectId),
    ),
  );
  return isArchived ? archiveStatus : coreStatus;
}

export function useDelivery({ projectId, deliveryId }) {
  const status = useDeliveriesStatus(projectId);
  const delivery = useSelector(state => selectDelivery(state, projectId, deliveryId));
  return { delivery, status };
}
