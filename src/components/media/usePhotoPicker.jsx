import { useState } from 'react';
import { createId } from '@postreel/functions/domain/ids';
import { photoFileSchema } from '@postreel/functions/domain/media/uploads';
import { parseOrRefuse } from '@postreel/functions/domain/schemas';
import { useServices } from '../../services/ServicesContext';
import { createStorageRefusal } from '../../store/errors';
import { useConfirm } from '../sheets/SheetProvider';
import { showError } from '../toasts';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const DENIAL_QUESTIONS = {
  camera: {
    title: 'Camera access is off',
    message: 'Postreel needs the camera to take a photo. You can allow it in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Postreel needs your photos so that you can choose one. You can allow it in Settings.',
  },
};

/**
 * `pickPhotos(maxCount)` resolves with the media keys of the chosen photos, which are then in
 * `services.files`, or with none after a cancellation, denial or error. The caller renders `sheet`.
 */
export function usePhotoPicker({ keyPrefix }) {
  const { files, photoPicker } = useServices();
  const confirm = useConfirm();
  const [request, setRequest] = useState(null);

  async function storePhoto(photo) {
    const key = `${keyPrefix.replace(/\/$/, '')}/${createId()}`;
    await files.storeFile(key, photo).catch(() => {
      throw createStorageRefusal();
    });
    return key;
  }

  async function pickFromSource(source) {
    const { photos, isDenied } = await photoPicker.pickPhotos({
      source,
      maxCount: request.maxCount,
    });
    const labels = { confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (isDenied && (await confirm({ ...DENIAL_QUESTIONS[source], ...labels }))) {
      await photoPicker.openSettings();
    }
    photos.forEach(photo => parseOrRefuse(photoFileSchema, photo));
    return Promise.all(photos.map(storePhoto));
  }

  async function handleSource(source) {
    setRequest(null);
    try {
      request.resolve(source ? await pickFromSource(source) : []);
    } catch (error) {
      showError(error);
      request.resolve([]);
    }
  }

  return {
    pickPhotos: (maxCount = 1) => new Promise(resolve => setRequest({ maxCount, resolve })),
    sheet: request && <PhotoSourceSheet maxCount={request.maxCount} onSelect={handleSource} />,
  };
}
