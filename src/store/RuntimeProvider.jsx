import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { createRuntime } from './createRuntime';
import { useFilePruning } from './media/useFilePruning';
import { selectIsAppLockEnabled } from './session/appLock';
import { useAppLifecycle } from './useAppLifecycle';
import { watchState } from './watchState';

/** Only Android has `appSwitcher`. On iOS, `AppLockGate` covers the content in time. */
function useAppSwitcherPrivacy(store, appSwitcher) {
  useEffect(
    () =>
      watchState(store, selectIsAppLockEnabled, isEnabled =>
        appSwitcher?.setContentHidden(isEnabled),
      ),
    [store, appSwitcher],
  );
}

/** Runs a runtime while it is mounted. A failure to start goes to the enclosing error boundary. */
export const RuntimeProvider = ({ services, children }) => {
  const { showBoundary } = useErrorBoundary();
  const [runtime] = useState(() => createRuntime(services, { onEngineFailure: showBoundary }));
  useAppLifecycle(runtime.store);
  useFilePruning(runtime.store, services);
  useAppSwitcherPrivacy(runtime.store, services.appSwitcher);

  useEffect(() => {
    runtime.start().catch(showBoundary);
    return () => {
      runtime.stop();
    };
  }, [runtime, showBoundary]);

  return <Provider store={runtime.store}>{children}</Provider>;
};
