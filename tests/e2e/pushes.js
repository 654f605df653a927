import { expect } from '@playwright/test';
import '../../dev/useEmulators.js';
import { queryDocuments } from '../../functions/src/documents.js';

export { listPushes } from '../support/pushes.js';

/** A push reaches only a session that has registered, which the app does just after it opens. */
export function waitForPushRegistration(user) {
  const listSessions = () => queryDocuments(user, 'sessions', [['isPushRegistered', '==', true]]);
  return expect.poll(listSessions, { timeout: 30000 }).not.toEqual([]);
}

/** The banner that stands for a system notification. `text` is a string or a RegExp. */
export function getPushBanner(page, text) {
  return page.locator('#push-banner', { hasText: text });
}

export function tapPush(page, text) {
  return getPushBanner(page, text).click();
}
