import { addProject } from '../../dev/studio/addProject.js';
import { getVisibleText, tapButton } from './actions.js';
import { getChatPath } from './chat.js';
import { expect, test } from './fixtures.js';
import { countStoredPhotos, pickPhotos } from './photos.js';

/** Returns the page of a `member` who has sent two photos to a project's chat. */
async function sendTwoPhotos({ studio, openDevice }) {
  const member = await studio.addMember();
  const page = await openDevice(member, getChatPath(await addProject(studio, { team: [member] })));
  await tapButton(page, 'Add photos');
  await pickPhotos(page, 2);
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(2);
  await tapButton(page, 'Send');
  await expect(page.getByText(/· Sent/)).toBeVisible();
  return { member, page };
}

test('the viewer steps through the photos and zooms', async ({ studio, openDevice }) => {
  const { page } = await sendTwoPhotos({ studio, openDevice });
  await page
    .getByRole('article')
    .getByRole('button', { name: /photo 1/i })
    .click();

  await tapButton(page, 'Next photo');
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  const photo = page.locator('img[alt="Photo 2 of 2"]');
  await expect(photo).toBeInViewport();
  const { width, height } = page.viewportSize();
  await page.mouse.dblclick(width / 2, height / 2);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(width * 1.5);
});

test('losing a project removes its photos from the phone', async ({ studio, openDevice }) => {
  const { member, page } = await sendTwoPhotos({ studio, openDevice });
  expect(await countStoredPhotos(page)).toBe(2);

  await studio.writeDocument('members', { id: member.uid, projectIds: [] });

  await expect.poll(() => countStoredPhotos(page)).toBe(0);
});
