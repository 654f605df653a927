import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const TOP_CLEARANCE = 24;
// A sideways drag belongs to the content, such as a slider.
const PAN_ACTIVATION_RANGE = [-4, 4];
const PAN_FAILURE_RANGE = [-8, 8];

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

const Backdrop = props => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

const InertBackdrop = props => <Backdrop {...props} pressBehavior="none" />;

const SheetBackground = () => <View className="absolute inset-0 rounded-t-3xl bg-surface" />;

const SheetHandle = () => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-9 rounded-full bg-border" />
  </View>
);

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it. With `isLocked`, a
 * swipe or a tap outside leaves it open. Its children render outside the screen's React contexts.
 */
export const Sheet = ({ title, isLocked = false, onClose, children }) => {
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  useAndroidBackButton(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The library also reports a dismissal after an unmount, when another sheet may have opened.
  const handleDismiss = () => isMountedRef.current && onClose();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={PAN_ACTIVATION_RANGE}
      failOffsetX={PAN_FAILURE_RANGE}
      enablePanDownToClose={!isLocked}
      maxDynamicContentSize={height - insets.top - TOP_CLEARANCE}
      backdropComponent={isLocked ? InertBackdrop : Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="px-4"
          style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + 16 }}
        >
          <View className="-mr-2.5 flex-row items-center pb-1">
            <Text variant="heading" role="heading" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};
