import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';

/** Uses neither the store nor the navigator, since either may be what failed. */
const RecoveryScreen = ({ onRetry, ...props }) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      contentContainerClassName="grow"
    >
      <EmptyState
        tone="danger"
        {...props}
        action={{ label: 'Try again', onPress: () => onRetry() }}
      />
    </ScrollView>
  );
};

export const RenderFailureScreen = ({ resetErrorBoundary }) => (
  <RecoveryScreen
    icon="error-outline"
    title="Something went wrong"
    message="Postreel couldn’t show this screen. The changes you saved are safe, and will still be sent."
    onRetry={resetErrorBoundary}
  />
);

export const StartFailureScreen = ({ resetErrorBoundary }) => (
  <RecoveryScreen
    icon="storage"
    title="Couldn’t open your data"
    message="Check that this phone has free space, then try again. Don’t reinstall Postreel: that removes changes that haven’t been sent."
    onRetry={resetErrorBoundary}
  />
);
