import { runOnline } from '../session/callFunction';
import { runRecordCommand } from '../session/thunks';

/** Uploads the stored photo `photoKey` and makes it the member's. Null removes the photo. */
export function setProfilePhoto(photoKey) {
  return async (dispatch, getState, { services: { files, mediaStore } }) => {
    if (photoKey) {
      await dispatch(
        runOnline(async () => mediaStore.put(photoKey, await files.getFile(photoKey))),
      );
    }
    await dispatch(runRecordCommand('setProfilePhoto', { photoKey }));
  };
}
