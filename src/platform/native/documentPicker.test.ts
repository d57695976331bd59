import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const pickFiles = pick as jest.Mock;
const copyFiles = keepLocalCopy as jest.Mock;
const FILE = {
  uri: 'content://drive/7',
  name: 'lease.gpx',
  size: 420,
  type: null,
};

beforeEach(() => {
  jest.resetAllMocks();
  pickFiles.mockResolvedValue([FILE]);
});

test('uploads a local copy, with a media type even if the provider has none', async () => {
  copyFiles.mockResolvedValue([
    {status: 'success', localUri: 'file:///caches/lease.gpx'},
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    name: 'lease.gpx',
    byteCount: 420,
    uploadPart: {
      uri: 'file:///caches/lease.gpx',
      name: 'lease.gpx',
      type: 'application/octet-stream',
    },
  });
});

test('reports the size of an oversized file without copying it', async () => {
  pickFiles.mockResolvedValue([{...FILE, size: 2e9}]);

  expect(await documentPicker.pickDocument()).toMatchObject({byteCount: 2e9});
  expect(copyFiles).not.toHaveBeenCalled();
});

test('returns null when the user cancels', async () => {
  pickFiles.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('rejects when the copy fails', async () => {
  copyFiles.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(documentPicker.pickDocument()).rejects.toThrow(
    'Copy of fileName=lease.gpx failed: ENOSPC',
  );
});
