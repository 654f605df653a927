import { fillField, getSheet, tapButton } from './actions.js';

/** `file` is a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseImportFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(file);
}

export async function pasteCells(page, rows) {
  await tapButton(page, 'Paste cells');
  const sheet = getSheet(page, 'Paste cells');
  await fillField(sheet, 'Cells', rows.map(cells => cells.join('\t')).join('\n'));
  await tapButton(sheet, 'Preview');
}
