import { tapButton } from './actions.js';

/** A PNG file with a gradient, for a file chooser. */
export async function drawPhoto(page, { width = 800, height = 600, hue = 210 } = {}) {
  const dataUrl = await page.evaluate(
    options => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: options.width, height: options.height });
      const context = canvas.getContext('2d');
      const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
      gradient.addColorStop(0, `hsl(${options.hue} 70% 30%)`);
      gradient.addColorStop(1, `hsl(${options.hue + 120} 80% 65%)`);
      context.fillStyle = gradient;
      context.fillRect(0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    },
    { width, height, hue },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: `photo-${hue}.png`, mimeType: 'image/png', buffer };
}

/** Picks `photoCount` photos from the library. The sheet of `usePhotoPicker` must be open. */
export async function pickPhotos(page, photoCount = 1, size = {}) {
  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) =>
      drawPhoto(page, { ...size, hue: 210 + index * 50 }),
    ),
  );
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Choose from library'),
  ]);
  await chooser.setFiles(photos);
}

export function denyPhotoAccess(page) {
  return page.evaluate(() => localStorage.setItem('photoAccess', 'denied'));
}

export function countStoredPhotos(page) {
  return page.evaluate(async () => (await (await caches.open('postreel-media')).keys()).length);
}
