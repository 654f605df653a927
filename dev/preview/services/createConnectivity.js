import { isAirplaneModeOn } from '../../page/airplaneMode';

/** Follows the dev page's airplane-mode switch, which is shared through local storage. */
export function createConnectivity() {
  return {
    subscribe(onChange) {
      const reportState = () => onChange(!isAirplaneModeOn());
      window.addEventListener('storage', reportState);
      reportState();
      return () => window.removeEventListener('storage', reportState);
    },
  };
}
