import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SheetProvider } from './components/sheets/SheetProvider';
import { ToastHost } from './components/toasts';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/profile/AppLockGate';
import { ServicesContext } from './services/ServicesContext';
import { createRuntime } from './store/createRuntime';
import { useFilePruning } from './store/media/useFilePruning';
import { useAppLifecycle } from './store/useAppLifecycle';
import { ThemeProvider } from './theme/ThemeProvider';

/** `services` holds everything that touches the phone or the network. The entry point builds it. */
export const App = ({ services }) => {
  const [runtime] = useState(() => createRuntime(services));
  useAppLifecycle(runtime.store);
  useFilePruning(runtime.store, services);

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <ServicesContext value={services}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <AppLockGate>
                  <SheetProvider>
                    <RootNavigator />
                  </SheetProvider>

                  <ToastHost />
                </AppLockGate>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};
