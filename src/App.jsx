import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetProvider } from './components/sheets/SheetProvider';
import { ToastHost } from './components/toasts';
import { RootNavigator } from './navigation/RootNavigator';
import { AppLockGate } from './screens/profile/AppLockGate';
import { RenderFailureScreen, StartFailureScreen } from './screens/recovery/RecoveryScreens';
import { ServicesContext } from './services/ServicesContext';
import { RuntimeProvider } from './store/RuntimeProvider';
import { ThemeProvider } from './theme/ThemeProvider';

/**
 * A retry of the outer boundary creates a new runtime. The inner one leaves the runtime running, so
 * the outbox is sent even while no screen renders.
 */
const AppContent = ({ services }) => (
  <ErrorBoundary
    FallbackComponent={StartFailureScreen}
    onError={error => services.logError('Starting the runtime failed', error)}
  >
    <RuntimeProvider services={services}>
      <ErrorBoundary
        FallbackComponent={RenderFailureScreen}
        onError={error => services.logError('Rendering failed', error)}
      >
        <AppLockGate>
          <SheetProvider>
            <RootNavigator />
          </SheetProvider>
          <ToastHost />
        </AppLockGate>
      </ErrorBoundary>
    </RuntimeProvider>
  </ErrorBoundary>
);

/** `services` holds everything that touches the phone or the network. The entry point builds it. */
export const App = ({ services }) => (
  <ServicesContext value={services}>
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <AppContent services={services} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </ServicesContext>
);
