import { useState } from 'react';
import { useStore } from 'react-redux';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { selectNode } from '../../store/projects/nodeSelectors';

function replaceDeletedNodes(state, payload) {
  const isDeleted = nodeId => nodeId && !selectNode(state, payload.projectId, nodeId);
  return {
    ...payload,
    ...(isDeleted(payload.nodeId) && { nodeId: payload.projectId }),
    ...(isDeleted(payload.parentId) && { parentId: null }),
  };
}

/**
 * `useRefusedEntry` for a record of a project. `payload` names the project in place of
 * a deleted episode or branch.
 */
export function useRefusedRecord(refusedEntryId) {
  const store = useStore();
  const { payload: entryPayload, discardRefusedEntry } = useRefusedEntry(refusedEntryId);
  const [payload] = useState(
    () => entryPayload && replaceDeletedNodes(store.getState(), entryPayload),
  );
  return { payload, discardRefusedEntry };
}
