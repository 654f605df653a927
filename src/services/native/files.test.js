import ReactNativeBlobUtil from 'react-native-blob-util';
import { createMediaStore } from '../createMediaStore';
import { files } from './files';

jest.mock('react-native-blob-util', () => {
  const sizesByPath = new Map();
  const listPaths = directory => [...sizesByPath.keys()].filter(path => path.startsWith(directory));
  const fs = {
    dirs: { DocumentDir: '/My Documents', CacheDir: '/cache' },
    mkdir: () => Promise.reject(new Error('EEXIST')),
    exists: async path => listPaths(path).length > 0,
    stat: async path => ({ size: sizesByPath.get(path) }),
    unlink: async path => sizesByPath.delete(path),
    // Android reports both numbers as strings.
    lstat: async directory =>
      listPaths(directory).map(path => ({
        filename: path.split('/').at(-1),
        size: String(sizesByPath.get(path)),
        lastModified: '7000',
      })),
    async mv(source, destination) {
      sizesByPath.set(destination, sizesByPath.get(source));
      sizesByPath.delete(source);
    },
  };
  return { sizesByPath, fs, wrap: path => `wrapped:${path}`, fetch: jest.fn(), config: jest.fn() };
});

const { sizesByPath } = ReactNativeBlobUtil;
const KEY = 'org/projects/monsoon-tapes/asha/a1';
const SIGNED_URL = 'https://media.example/signed';
const backend = { callFunction: async () => ({ result: { url: SIGNED_URL } }) };
const mediaStore = createMediaStore({ backend, files });

async function storePickedPhoto() {
  sizesByPath.set('/picker/photo.png', 400);
  await files.storeFile(KEY, { uri: 'file:///picker/photo.png', contentType: 'image/png' });
  return files.getFile(KEY);
}

function mockUpload(status) {
  ReactNativeBlobUtil.fetch.mockImplementation(() =>
    Object.assign(Promise.resolve({ info: () => ({ status }) }), {
      uploadProgress: onProgress => onProgress(100, 400),
    }),
  );
}

function mockDownload(status) {
  ReactNativeBlobUtil.config.mockImplementation(({ path }) => ({
    async fetch() {
      sizesByPath.set(path, 900);
      return { info: () => ({ status }) };
    },
  }));
}

beforeEach(() => {
  sizesByPath.clear();
  jest.resetAllMocks();
});

test('moves a picked photo out of the picker’s temporary directory', async () => {
  expect(await storePickedPhoto()).toEqual({
    uri: 'file:///My%20Documents/media/org~projects~monsoon-tapes~asha~a1.png',
    size: 400,
    contentType: 'image/png',
  });
});

test('lists photos by media key', async () => {
  await storePickedPhoto();
  expect(await files.listFiles()).toEqual([{ key: KEY, size: 400, storedAt: 7000 }]);
});

test('removes a photo, and accepts a repeated removal', async () => {
  await storePickedPhoto();
  await files.removeFile(KEY);
  await files.removeFile(KEY);
  expect(await files.listFiles()).toEqual([]);
});

test('uploads with the signed headers and reports progress', async () => {
  const onProgress = jest.fn();
  mockUpload(200);
  await mediaStore.put(KEY, await storePickedPhoto(), { onProgress });
  expect(ReactNativeBlobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    SIGNED_URL,
    { 'Content-Type': 'image/png', 'If-None-Match': '*' },
    'wrapped:/My Documents/media/org~projects~monsoon-tapes~asha~a1.png',
  );
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test('a put of a key that is already stored succeeds', async () => {
  mockUpload(412);
  await expect(mediaStore.put(KEY, await storePickedPhoto())).resolves.toBeUndefined();
});

test('a put that the server rejects fails', async () => {
  mockUpload(500);
  await expect(mediaStore.put(KEY, await storePickedPhoto())).rejects.toThrow('status 500');
});

test('an abort cancels the upload', async () => {
  const controller = new AbortController();
  const task = { uploadProgress: jest.fn() };
  const response = new Promise((resolve, reject) => {
    task.cancel = () => reject(new Error('canceled'));
  });
  ReactNativeBlobUtil.fetch.mockReturnValue(Object.assign(response, task));
  const upload = files.uploadFile(await storePickedPhoto(), { signal: controller.signal });
  controller.abort();
  await expect(upload).rejects.toThrow('canceled');
});

test('concurrent downloads of a key share one request', async () => {
  mockDownload(200);
  const [file] = await Promise.all([mediaStore.downloadMedia(KEY), mediaStore.downloadMedia(KEY)]);
  expect(file.size).toBe(900);
  expect(ReactNativeBlobUtil.config).toHaveBeenCalledTimes(1);
});

test('does not keep an error response as the photo', async () => {
  mockDownload(404);
  await expect(mediaStore.downloadMedia(KEY)).rejects.toThrow('status 404');
  expect(sizesByPath.size).toBe(0);
});
