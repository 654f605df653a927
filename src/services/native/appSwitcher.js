import { NativeModules } from 'react-native';

/** `{ setContentHidden(isHidden) }`, from AppSwitcherModule.kt. It is null on iOS. */
export const appSwitcher = NativeModules.AppSwitcher ?? null;
