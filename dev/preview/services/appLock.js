/** The browser's confirmation dialog stands in for the phone's passcode prompt. */
export const appLock = {
  hasPasscode: async () => true,
  enable: async () => {},
  // eslint-disable-next-line no-alert -- The dialog is the stand-in.
  authenticate: async () => window.confirm('Unlock Postreel? OK stands for the right passcode.'),
};
