import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { groupBy } from '@postreel/functions/domain/arrays';
import { selectSortedNodes } from '../../store/projects/nodeSelectors';
import { selectDocuments } from '../../store/sync/selectors';

/** `{ id, node, items }` for each episode or branch below `nodeId` that has a checklist. */
export function useNodeChecklists(projectId, nodeId) {
  const nodes = useSelector(state => selectSortedNodes(state, projectId));
  const items = useSelector(state => selectDocuments(state, 'checklistItems', projectId));
  return useMemo(() => {
    const itemsByNodeId = groupBy(items, item => item.nodeId);
    return nodes
      .filter(node => nodeId === projectId || node.parentId === nodeId)
      .filter(node => itemsByNodeId.has(node.id))
      .map(node => ({ id: node.id, node, items: itemsByNodeId.get(node.id) }));
  }, [nodes, items, projectId, nodeId]);
}
