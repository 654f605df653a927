import { canOpenNotification } from '@postreel/functions/domain/notifications/describeNotification';
import { selectMember } from '../members/selectors';
import { selectLocalValue } from '../sync/syncSlice';
import { storeLocalValue } from '../sync/thunks';

const LAST_TAP_KEY = 'lastTappedPushId';

/**
 * Returns whether the tap on push `payload` should open its target. The system can report one tap
 * twice: as an event and as the launch notification, or again at a launch from the app switcher.
 */
export function claimTap(payload) {
  return (dispatch, getState, { services }) => {
    const member = selectMember(getState());
    const isNew = selectLocalValue(getState(), LAST_TAP_KEY) !== payload.id;
    if (!isNew || payload.uid !== member.uid || !canOpenNotification(member, payload)) {
      return false;
    }
    dispatch(storeLocalValue(LAST_TAP_KEY, payload.id)).catch(error =>
      services.logError('Storing the last tapped push failed', error),
    );
    return true;
  };
}
