import { selectToday } from '../clock/clockSlice';
import { selectNode } from '../projects/nodeSelectors';
import { selectProject } from '../projects/selectors';

/** What a new delivery of a node starts with: the client, and the nearest due date still ahead. */
export function selectDeliveryDefaults(state, projectId, nodeId = projectId) {
  const project = selectProject(state, projectId);
  const dueDates = [selectNode(state, projectId, nodeId)?.dueDate, project?.deliveryDate];
  return {
    nodeId,
    recipient: project?.client ?? '',
    dueDate: dueDates.find(date => date >= selectToday(state)) ?? null,
  };
}
