import { setAirplaneMode } from '../support/devices.js';
import { listMails } from '../support/mail.js';
import { fillField, getSheet, getVisibleText, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';
import { pickPhotos } from './photos.js';

async function listTicketMails(subject) {
  const mails = await listMails('support@postreel.example');
  return mails.filter(mail => mail.subject.includes(subject));
}

async function readViewerPhotoSize(page) {
  await tapButton(page, 'View screenshot');
  const photo = page.locator('img[alt="Photo 1 of 1"]');
  await expect(photo).toHaveJSProperty('complete', true);
  return photo.evaluate(image => [image.naturalWidth, image.naturalHeight]);
}

test('a request written offline survives a restart, is mailed once and can be closed', async ({
  studio,
  openDevice,
}) => {
  const subject = `Export fails ${studio.orgId}`;
  const page = await openDevice(studio.admin, '/support');
  await expect(getVisibleText(page, 'How can we help?')).toBeVisible();
  await setAirplaneMode(page, true);

  await tapButton(page, 'New request');
  await fillField(page, 'Subject', subject);
  await fillField(page, 'Message', 'The hours report does not open.');
  await tapButton(page, 'Add screenshot');
  await pickPhotos(page, 1, { width: 3000, height: 1500 });
  await expect(page.getByRole('button', { name: 'Remove screenshot' })).toBeVisible();
  await tapButton(page, 'Send request');
  await expect(page.getByRole('img', { name: 'Waiting to sync' })).toBeVisible();
  await page.goto('/support');
  await expect(page.getByRole('img', { name: 'Screenshot', exact: true })).toBeVisible();
  await setAirplaneMode(page, false);
  await expect.poll(() => listTicketMails(subject), { timeout: 30000 }).toHaveLength(1);

  const otherPage = await openDevice(studio.admin, '/support');
  expect(await readViewerPhotoSize(otherPage)).toEqual([2048, 1024]);

  await tapButton(page, `Close request ${subject}`);
  await tapButton(getSheet(page, 'Close this request?'), 'Close request');
  await expect
    .poll(() => studio.listDocuments('supportTickets'))
    .toMatchObject([{ status: 'closed' }]);
  expect(await listTicketMails(subject)).toHaveLength(1);
});
