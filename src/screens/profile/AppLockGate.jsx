import { View } from 'react-native';
import { LaunchScreen } from '../signIn/LaunchScreen';
import { LockScreen } from './LockScreen';
import { useLockState } from './useLockState';

/**
 * At launch the app mounts only once unlocked, so a tapped notification opens afterwards. A later
 * lock covers it instead, so that a half-filled form survives.
 */
export const AppLockGate = ({ children }) => {
  const { lockState, isCovered, unlock } = useLockState();
  const isLocked = lockState !== 'unlocked';
  return (
    <>
      <View className="flex-1" aria-hidden={isLocked}>
        {lockState !== 'locked_at_launch' && children}
      </View>
      {(isLocked || isCovered) && (
        <View className="absolute inset-0 bg-background">
          {isLocked ? <LockScreen onUnlocked={unlock} /> : <LaunchScreen />}
        </View>
      )}
    </>
  );
};
