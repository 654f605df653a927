export function createProfileServices() {
  return {
    appLock: {
      hasPasscode: jest.fn(async () => true),
      enableLock: jest.fn(),
      authenticateUser: jest.fn(async () => true),
    },
  };
}
