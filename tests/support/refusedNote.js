import { expect } from '@playwright/test';
import { fillField, getVisibleText, tapButton } from '../e2e/actions.js';
import { setAirplaneMode } from './devices.js';

export const NOTE_BODY = 'Reel 4 is locked at 42:10. Sound can start on Monday.';

/** `page` shows a project's Notes tab. */
export async function writeNote(page) {
  await tapButton(page, 'New note');
  await fillField(page, 'Note', NOTE_BODY);
  await tapButton(page, 'Save');
}

export async function addOfflineNote(page) {
  await expect(page.getByRole('button', { name: 'New note' })).toBeVisible();
  await setAirplaneMode(page, true);
  await writeNote(page);
  await expect(getVisibleText(page, 'Offline. 1 change will sync later.')).toBeVisible();
}

/** Writes a note offline while `admin` archives `project`, and opens the Not saved screen. */
export async function addRefusedNote(page, admin, project) {
  await addOfflineNote(page);
  await admin.applyMutation('archiveProject', { projectId: project.id });
  await setAirplaneMode(page, false);
  await expect(getVisibleText(page, '1 change not saved.')).toBeVisible();
  await tapButton(page, 'View');
}
