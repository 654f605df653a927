import { createMemoryFiles } from '../../support/memory/createMemoryFiles';

const TEST_PHOTO = {
  uri: 'file:///picker/photo.jpg',
  size: 1000,
  contentType: 'image/jpeg',
};

export function createMediaServices() {
  const files = createMemoryFiles();
  return {
    files,
    mediaStore: {
      put: jest.fn(async () => {}),
      getUrl: jest.fn(async key => `https://media.example/${key}`),
      remove: jest.fn(files.removeFile),
      downloadMedia: jest.fn(async key => {
        await files.storeFile(key, TEST_PHOTO);
        return files.getFile(key);
      }),
    },
    photoPicker: {
      pickPhotos: jest.fn(async () => ({ photos: [TEST_PHOTO], isDenied: false })),
      openSettings: jest.fn(async () => {}),
    },
  };
}
