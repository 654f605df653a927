import { MAX_PHOTO_EDGE_PIXELS } from '@postreel/functions/domain/media/uploads';
import { Refusal } from '@postreel/functions/domain/Refusal';

function chooseFiles(maxCount) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
    input.addEventListener('change', () => resolve([...input.files].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Drawing applies the EXIF orientation and drops all metadata. */
async function encodePhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Refusal('invalid', 'This kind of file can’t be sent. Choose a photo.');
  });
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return { blob, size: blob.size, contentType: blob.type };
}

/** Both sources open a file chooser. `localStorage.photoAccess = 'denied'` simulates a denial. */
export const photoPicker = {
  async pickPhotos({ source, maxCount }) {
    if (localStorage.getItem('photoAccess') === 'denied') {
      return { photos: [], isDenied: true };
    }
    const chosenFiles = await chooseFiles(source === 'camera' ? 1 : maxCount);
    return { photos: await Promise.all(chosenFiles.map(encodePhoto)), isDenied: false };
  },

  /** Stands for the user allowing access in Settings. */
  openSettings: async () => localStorage.removeItem('photoAccess'),
};
