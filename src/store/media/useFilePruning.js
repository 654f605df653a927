import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { selectIdentity, selectServerMember, selectSessionNotice } from '../session/sessionSlice';
import { watchState } from '../watchState';
import { pruneFiles } from './pruneFiles';

/** Prunes the phone's photos at launch, when the user or their access changes, and in the background. */
export function useFilePruning(store, services) {
  useEffect(() => {
    const queueTask = createTaskQueue();

    function queuePruning(signedOutUid) {
      queueTask(() =>
        pruneFiles(services, { member: selectServerMember(store.getState()), signedOutUid }),
      ).catch(error => services.logError('Pruning the stored photos failed', error));
    }

    function handleIdentityChange(identity, previousIdentity) {
      // The first call precedes the restoration of the session, when every photo would look foreign.
      if (previousIdentity !== undefined) {
        const hasSignedOut = !identity && selectSessionNotice(store.getState()) !== 'revoked';
        queuePruning(hasSignedOut ? previousIdentity.uid : null);
      }
    }

    const stopWatching = watchState(store, selectIdentity, handleIdentityChange);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background' && selectIdentity(store.getState())) {
        queuePruning(null);
      }
    });
    return () => {
      stopWatching();
      subscription.remove();
    };
  }, [store, services]);
}
