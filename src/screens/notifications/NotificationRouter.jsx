import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { showToast } from '../../components/toasts';
import { useServices } from '../../services/ServicesContext';
import { claimTap } from '../../store/notifications/thunks';
import { selectOrgId, selectSessionId, selectUid } from '../../store/session/sessionSlice';
import { useNotificationActions } from './useNotificationActions';

/** Shows the session's pushes, and opens the target of a tapped one. Renders nothing. */
export const NotificationRouter = () => {
  const { notifier, pushGateway, logError } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const store = useStore();
  const uid = useSelector(selectUid);
  const sessionId = useSelector(selectSessionId);
  const { openNotification } = useNotificationActions();

  useEffect(() => {
    async function showPush(payload) {
      if (await notifier.hasPermission()) {
        await notifier.showNotification(payload);
      } else {
        // That screen offers to turn notifications on.
        const action = { label: 'View', onPress: () => navigation.navigate('Notifications') };
        showToast(payload.title, action);
      }
    }
    if (!sessionId) {
      return undefined;
    }
    return pushGateway.register({ uid, sessionId }, payload =>
      showPush(payload).catch(error => logError('Showing a push failed', error)),
    );
  }, [notifier, pushGateway, logError, navigation, uid, sessionId]);

  useEffect(
    () =>
      notifier.subscribeToTaps(payload => {
        if (dispatch(claimTap(payload))) {
          openNotification(payload);
        }
      }),
    [notifier, dispatch, openNotification],
  );

  // A studio's text must not stay in the system's tray after a sign-out or a removal.
  useEffect(
    () => () => {
      if (!selectOrgId(store.getState())) {
        notifier.clearNotifications();
      }
    },
    [notifier, store],
  );

  return null;
};
