export const appLock = {};
