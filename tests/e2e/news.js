import { fillField, getSheet, tapButton } from './actions.js';

export const STORY_TITLE = '‘Aakhri Local’ begins filming in Bhopal';

export function selectChip(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the brief from the feed. A row of Home's card has the same headline without the summary. */
export function openBrief(page) {
  return tapButton(page, /Aakhri Local.*Ira Vaswani/);
}

/** Goes from the feed through the brief to the Shortlist tab. */
export async function shortlistStory(page, note) {
  await openBrief(page);
  await tapButton(page, 'Shortlist');
  const sheet = getSheet(page, 'Shortlist this story');
  await fillField(sheet, 'Note', note);
  await tapButton(sheet, 'Add to shortlist');
  await sheet.waitFor({ state: 'hidden' });
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Shortlist' }).click();
}
