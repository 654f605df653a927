import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '@postreel/functions/domain/dates';
import { selectIsAppLockEnabled } from '../../store/session/appLock';
import { selectIsSyncReady } from '../../store/sync/syncSlice';

const LOCK_DELAY_MS = MINUTE_MS;

/** `lockState` is `unlocked`, `locked_at_launch` or `locked`. `isCovered` holds outside the foreground. */
export function useLockState() {
  const isEnabled = useSelector(selectIsAppLockEnabled);
  const isSettingLoaded = useSelector(selectIsSyncReady);
  const [lockState, setLockState] = useState('locked_at_launch');
  const [isForeground, setIsForeground] = useState(true);

  const unlock = useCallback(() => setLockState('unlocked'), []);

  if (isSettingLoaded && !isEnabled && lockState !== 'unlocked') {
    setLockState('unlocked');
  }

  useEffect(() => {
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', appState => {
      setIsForeground(appState === 'active');
      if (appState === 'background') {
        backgroundedAt ??= Date.now();
      } else if (appState === 'active' && backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        backgroundedAt = null;
        // A negative duration means that the phone's clock was set back.
        if (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) {
          setLockState(previousState => (previousState === 'unlocked' ? 'locked' : previousState));
        }
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    lockState: isEnabled ? lockState : 'unlocked',
    isCovered: isEnabled && !isForeground,
    unlock,
  };
}
