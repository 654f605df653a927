import { INVITE_LIFETIME_DAYS } from './schemas.js';

export function formatInviteMessage({ code, organizationName }) {
  return [
    `Join ${organizationName} on Postreel.`,
    `Open the app, sign in, and enter this invite code: ${code}`,
    `Or open postreel://invite/${code} on your phone.`,
    `The code works once, within ${INVITE_LIFETIME_DAYS} days of being made.`,
  ].join('\n\n');
}
