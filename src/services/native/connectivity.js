import NetInfo from '@react-native-community/netinfo';

// The library's own reachability test would request a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** An unknown state counts as online, so that a request is tried. */
  subscribe: onChange => NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
};
