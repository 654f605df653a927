import { selectFailedEntries } from '../sync/outboxSlice';
import { discardEntry, retryEntry, submitMutation } from '../sync/thunks';
import { removeLocalPhotos } from './watchDeletedPhotos';

export function retryFailedMessages() {
  return (dispatch, getState) =>
    Promise.all(selectFailedEntries(getState()).map(entry => dispatch(retryEntry(entry.id))));
}

/** Queues a deletion as well, because an attempt without a response may have reached the server. */
export function discardMessage(entry) {
  return async (dispatch, getState, { getEngine, services }) => {
    const { projectId, messageId, photoKeys } = entry.payload;
    await dispatch(submitMutation('deleteMessage', { projectId, messageId }));
    await dispatch(discardEntry(entry.id));
    removeLocalPhotos(getEngine(), photoKeys);
    // Offline this leaves uploaded objects that no message refers to, which only costs space.
    photoKeys.forEach(key => services.mediaStore.remove(key).catch(() => {}));
  };
}
