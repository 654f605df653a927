/** The browser's confirmation dialog stands in for the phone's passcode prompt. */
export const appLock = {
  hasPasscode: async () => true,
  enableLock: async () => {},
  authenticateUser: async () =>
    // eslint-disable-next-line no-alert -- The dialog is the stand-in.
    window.confirm('Unlock Postreel? OK stands for the right passcode.'),
};
