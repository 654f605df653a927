import { createAction } from '@reduxjs/toolkit';
import { parseGroupKey } from './groups';
import { syncStopped } from './syncSlice';

/** The payload maps each group key to its documents by id, or to null to remove the group. */
export const groupsReplaced = createAction('documents/groupsReplaced');

/**
 * The server's documents, as `state[collection][groupId][id]`.
 * This is a plain reducer because Immer would traverse and freeze every loaded document.
 */
export function reduceDocuments(state = {}, action) {
  if (syncStopped.match(action)) {
    return {};
  }
  if (!groupsReplaced.match(action)) {
    return state;
  }
  const nextState = { ...state };
  Object.entries(action.payload).forEach(([groupKey, group]) => {
    const { collection, groupId } = parseGroupKey(groupKey);
    if (nextState[collection] === state[collection]) {
      nextState[collection] = { ...state[collection] };
    }
    if (group) {
      nextState[collection][groupId] = group;
    } else {
      delete nextState[collection][groupId];
    }
  });
  return nextState;
}
