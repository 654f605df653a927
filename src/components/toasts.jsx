import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../store/errors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_BAR_CLEARANCE = 88;

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: 'message',
    text1: message,
    props: { icon: 'check-circle', action },
    visibilityTime: action ? 6000 : 3000,
  });
}

export function showError(error) {
  Toast.show({
    type: 'message',
    text1: getErrorMessage(error),
    props: { icon: 'error-outline' },
    visibilityTime: 5000,
  });
}

const ToastMessage = ({ text1: message, isVisible, hide, props: { icon, action } }) => {
  const handleAction = () => {
    hide();
    action.onPress();
  };
  return (
    isVisible && (
      <View className="w-full px-4">
        <View
          role="alert"
          className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-text px-4"
        >
          <Icon name={icon} size={20} color="background" />
          <Text color="background" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              onPress={handleAction}
              className="min-h-11 min-w-11 items-end justify-center"
            >
              <Text variant="strong" color="background" className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    )
  );
};

const TOAST_CONFIG = { message: props => <ToastMessage {...props} /> };

export const ToastHost = () => (
  <Toast
    config={TOAST_CONFIG}
    type="message"
    position="bottom"
    bottomOffset={useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE}
  />
);
