export const MESSAGE_TIMEOUT_MS = 30000;

export function hasTimeout(entry) {
  return entry.name === 'sendMessage';
}

/** The time that a message has left. A clock that was set back must not extend it. */
export function getRemainingMs(entry) {
  return MESSAGE_TIMEOUT_MS - Math.abs(Date.now() - entry.attemptedAt);
}

export function isTimedOut(entry) {
  return hasTimeout(entry) && getRemainingMs(entry) <= 0;
}
