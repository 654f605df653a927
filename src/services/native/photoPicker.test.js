import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const GPS_HEADER = '\xff\xd8\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x88\x25';

function buildAsset({ header = '\xff\xd8\xff\xe0', ...fields } = {}) {
  const base64 = global.btoa(header);
  return { uri: 'file:///a.heic', fileSize: 900, width: 2048, height: 1536, base64, ...fields };
}

function pickFromLibrary(response) {
  launchImageLibrary.mockResolvedValue(response);
  return photoPicker.pickPhotos({ source: 'library', maxCount: 2 });
}

function takePhoto(permissionStatus) {
  request.mockResolvedValue(permissionStatus);
  launchCamera.mockResolvedValue({ assets: [buildAsset()] });
  return photoPicker.pickPhotos({ source: 'camera', maxCount: 1 });
}

beforeEach(() => jest.clearAllMocks());

test('asks the library for re-encoded photos of at most 2048 px', async () => {
  await pickFromLibrary({ assets: [] });
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8, selectionLimit: 2 }),
  );
});

test('takes the content type from the bytes, not the label', async () => {
  const { photos } = await pickFromLibrary({ assets: [buildAsset({ type: 'image/heic' })] });
  expect(photos).toEqual([{ uri: 'file:///a.heic', size: 900, contentType: 'image/jpeg' }]);
});

test('returns at most maxCount photos', async () => {
  const { photos } = await pickFromLibrary({ assets: [buildAsset(), buildAsset(), buildAsset()] });
  expect(photos).toHaveLength(2);
});

test.each([
  ['GPS data', { header: GPS_HEADER }],
  ['its full size', { width: 4000 }],
])('refuses a photo that still has %s', (description, fields) =>
  expect(pickFromLibrary({ assets: [buildAsset(fields)] })).rejects.toMatchObject({
    code: 'invalid',
  }),
);

test('a cancellation is not a denial', async () => {
  expect(await pickFromLibrary({ didCancel: true })).toEqual({ photos: [], isDenied: false });
});

test('opens the camera after the platform’s permission is granted', async () => {
  expect((await takePhoto(RESULTS.GRANTED)).photos).toHaveLength(1);
  expect(request).toHaveBeenCalledWith(PERMISSIONS[Platform.OS.toUpperCase()].CAMERA);
});

test('reports a blocked camera as a denial', async () => {
  expect(await takePhoto(RESULTS.BLOCKED)).toEqual({ photos: [], isDenied: true });
});

test('explains that a phone has no camera', () =>
  expect(takePhoto(RESULTS.UNAVAILABLE)).rejects.toMatchObject({ code: 'camera_unavailable' }));
