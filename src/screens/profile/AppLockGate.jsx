export const AppLockGate = ({ children }) => children;
