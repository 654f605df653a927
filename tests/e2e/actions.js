import { expect } from '@playwright/test';

/** Taps the button named exactly `name`, or matching it if it is a RegExp. `scope` is a page or locator. */
export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(scope, label, text) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens below the current one stay mounted, so text is looked up among the visible elements. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}

async function openPicker(page, label) {
  await page.getByRole('button', { name: `${label}:` }).click();
  return getSheet(page, label);
}

/** Sets a `DateField` to `YYYY-MM-DD`, or to `HH:mm` in time mode. */
export async function pickDate(page, label, value) {
  const sheet = await openPicker(page, label);
  await sheet.locator('input').fill(value);
  await tapButton(sheet, 'Done');
  await expect(sheet).toBeHidden();
}

/** Sets a `SelectField`. */
export async function pickOption(page, label, optionLabel) {
  const sheet = await openPicker(page, label);
  await sheet.getByRole('radio', { name: optionLabel }).click();
  await expect(sheet).toBeHidden();
}
