import { useEffect } from 'react';
import { AppState } from 'react-native';
import { clockTicked } from './clock/clockSlice';
import { resumeSession, suspendSession } from './session/thunks';

const TICK_INTERVAL_MS = 10000;

/** Keeps "today" right past midnight, and syncs when the app leaves or returns to the foreground. */
export function useAppLifecycle(store) {
  useEffect(() => {
    const timer = setInterval(
      () => store.dispatch(clockTicked({ phoneTime: Date.now() })),
      TICK_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', appState =>
      store.dispatch(appState === 'active' ? resumeSession() : suspendSession()),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [store]);
}
