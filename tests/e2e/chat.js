import { fillField, getSheet, tapButton } from './actions.js';

export function getChatPath({ id }, messageId) {
  return `/projects/${id}?tab=Chat${messageId ? `&messageId=${messageId}` : ''}`;
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** The rows whose text, or whose quote, contains `text`. */
export function getMessage(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

export function getHighlightedMessage(page) {
  return page.getByRole('article', { name: 'Highlighted message' });
}

export async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await tapButton(page, 'Send');
}

/** Long-presses the message with `text`, and returns its sheet of actions. */
export async function openMessageActions(page, text) {
  const sheet = getSheet(page);
  await getMessage(page, text).getByText(text).first().hover();
  await page.mouse.down();
  await sheet.waitFor();
  await page.mouse.up();
  return sheet;
}
