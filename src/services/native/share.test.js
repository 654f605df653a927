import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: jest.fn(), unlink: jest.fn(), mkdir: jest.fn() },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { url: 'https://media.example/report', fileName: 'க & B.csv', mimeType: 'text/csv' };

function mockDownload(status) {
  const fetchFile = jest.fn(async () => ({ info: () => ({ status }) }));
  BlobUtil.config.mockReturnValue({ fetch: fetchFile });
  return fetchFile;
}

beforeEach(() => jest.resetAllMocks());

test('downloads the file into the cache under its own name', async () => {
  const fetchFile = mockDownload(200);
  await share.shareFile(FILE);
  expect(BlobUtil.config).toHaveBeenCalledWith({ path: '/cache/shared/க & B.csv' });
  expect(fetchFile).toHaveBeenCalledWith('GET', FILE.url);
});

test('opens the share sheet with an encoded file URL', async () => {
  mockDownload(200);
  await share.shareFile(FILE);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/%E0%AE%95%20%26%20B.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('removes the file that was shared before', async () => {
  mockDownload(200);
  BlobUtil.fs.exists.mockResolvedValue(true);
  await share.shareFile(FILE);
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared');
});

test('does not share the body of an error response', async () => {
  mockDownload(403);
  await expect(share.shareFile(FILE)).rejects.toThrow('HTTP status 403');
  expect(Share.open).not.toHaveBeenCalled();
});
