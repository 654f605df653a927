import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn(), unlink: jest.fn() } }));

const { fs } = ReactNativeBlobUtil;

function rejectPick(code) {
  pick.mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'deliveries.csv', size: 12 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///My%20Cache/document' }]);
});

test('reads the picked file from a local copy', async () => {
  fs.readFile.mockResolvedValue('YSxi');
  const { readBase64 } = await documentPicker.pickDocument();
  expect(await readBase64()).toBe('YSxi');
  expect(fs.readFile).toHaveBeenCalledWith('/My Cache/document', 'base64');
});

test('removes the copy although reading it fails', async () => {
  fs.readFile.mockRejectedValue(new Error('EIO'));
  const { readBase64 } = await documentPicker.pickDocument();
  await expect(readBase64()).rejects.toThrow('EIO');
  expect(fs.unlink).toHaveBeenCalledWith('/My Cache/document');
});

test('rejects if the provider cannot supply the file', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  const { readBase64 } = await documentPicker.pickDocument();
  await expect(readBase64()).rejects.toThrow('content://drive/7: Offline');
});

test('a cancellation gives null', async () => {
  rejectPick('OPERATION_CANCELED');
  expect(await documentPicker.pickDocument()).toBeNull();
});

test('any other error is passed on', async () => {
  rejectPick('UNABLE_TO_OPEN_FILE_TYPE');
  await expect(documentPicker.pickDocument()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
});
