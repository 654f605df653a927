export function createProfileServices() {
  return {
    appLock: {
      hasPasscode: jest.fn(async () => true),
      enable: jest.fn(),
      authenticate: jest.fn(async () => true),
    },
  };
}
