import * as fs from '@dr.pogodin/react-native-fs';
import {fileStore, removePartialDownloads} from './fileStore';

const mockFiles = new Map<string, string>();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const listTree = (root: string) =>
    [...mockFiles.keys()].filter(path => `${path}/`.startsWith(`${root}/`));
  return {
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    mkdir: jest.fn(),
    readDir: jest.fn(),
    exists: async (path: string) => listTree(path).length > 0,
    // As on iOS, `unlink` needs an existing path and `moveFile` does not overwrite.
    async unlink(root: string) {
      if (listTree(root).length === 0) {
        throw new Error('ENOENT');
      }
      listTree(root).forEach(path => mockFiles.delete(path));
    },
    async moveFile(source: string, destination: string) {
      const content = mockFiles.get(source);
      if (!content || mockFiles.has(destination)) {
        throw new Error(content ? 'EEXIST' : 'ENOENT');
      }
      mockFiles.set(destination, content).delete(source);
    },
  };
});

const TILE_REQUEST = {
  url: 'https://api.standboard.test/tiles/1/2/3',
  headers: {},
  path: 'tiles/club/1-2-3',
  mediaTypePrefix: 'image/',
};

function mockDownload(
  handleRequest: (
    options: fs.DownloadFileOptionsT,
  ) => Promise<fs.DownloadResultT>,
) {
  jest.mocked(fs.downloadFile).mockImplementation(options => {
    mockFiles.set(options.toFile, 'body');
    return {jobId: 1, promise: handleRequest(options)};
  });
}

function mockResponse(statusCode: number, headers: Record<string, string>) {
  mockDownload(async () => ({jobId: 1, statusCode, headers, bytesWritten: 4}));
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

describe('downloadFile', () => {
  test.each(['Content-Type', 'content-type'])(
    'stores an image whose header is spelled %s',
    async headerName => {
      mockResponse(200, {[headerName]: 'image/png'});

      const result = await fileStore.downloadFile(TILE_REQUEST);

      expect(result).toEqual({
        isStored: true,
        status: 200,
        mediaType: 'image/png',
        byteCount: 4,
      });
      expect([...mockFiles]).toEqual([['/documents/tiles/club/1-2-3', 'body']]);
    },
  );

  test('replaces an existing file', async () => {
    mockFiles.set('/documents/tiles/club/1-2-3', 'previous');
    mockResponse(200, {'content-type': 'image/png'});

    await fileStore.downloadFile(TILE_REQUEST);

    expect([...mockFiles.values()]).toEqual(['body']);
  });

  test('excludes the directory from iOS backups', async () => {
    mockResponse(200, {'content-type': 'image/png'});

    await fileStore.downloadFile(TILE_REQUEST);

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/tiles/club', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test.each([
    [200, 'text/html'],
    [404, 'image/png'],
  ])(
    'keeps the existing file after a %d %s response',
    async (status, mediaType) => {
      mockFiles.set('/documents/tiles/club/1-2-3', 'previous');
      mockResponse(status, {'content-type': mediaType});

      const result = await fileStore.downloadFile(TILE_REQUEST);

      expect(result).toMatchObject({isStored: false, status});
      expect([...mockFiles.values()]).toEqual(['previous']);
    },
  );

  test('leaves no partial file after a network error', async () => {
    mockDownload(() => Promise.reject(new Error('timeout')));

    await expect(fileStore.downloadFile(TILE_REQUEST)).rejects.toThrow(
      'timeout',
    );
    expect(mockFiles.size).toBe(0);
  });

  test('rejects when iOS reports only that the download is resumable', async () => {
    mockDownload(({resumable}) => new Promise(() => resumable?.({jobId: 1})));

    await expect(fileStore.downloadFile(TILE_REQUEST)).rejects.toThrow(
      'was interrupted',
    );
  });
});

test('importFile moves the file at a percent-encoded URI', async () => {
  mockFiles.set('/caches/My Photo.jpg', 'photo');

  await fileStore.importFile('file:///caches/My%20Photo.jpg', 'photos/1.jpg');

  expect([...mockFiles]).toEqual([['/documents/photos/1.jpg', 'photo']]);
});

test('getUploadPart encodes reserved characters in the URI', async () => {
  mockFiles.set('/documents/exports/Lease #2.csv', 'rows');

  expect(
    await fileStore.getUploadPart('exports/Lease #2.csv', 'text/csv'),
  ).toEqual({
    uri: 'file:///documents/exports/Lease%20%232.csv',
    name: 'Lease #2.csv',
    type: 'text/csv',
  });
});

test('getFileUri rejects a missing file', async () => {
  await expect(fileStore.getFileUri('photos/1.jpg')).rejects.toThrow(
    'path=photos/1.jpg does not exist',
  );
});

test('listFiles omits subdirectories', async () => {
  mockFiles.set('/documents/tiles/1-2-3', 'tile');
  jest.mocked(fs.readDir).mockResolvedValue([
    {name: '1-2-3', size: 4, mtime: new Date(5_000), isFile: () => true},
    {name: 'club', size: 64, mtime: new Date(6_000), isFile: () => false},
  ] as fs.ReadDirResItemT[]);

  expect(await fileStore.listFiles('tiles')).toEqual([
    {name: '1-2-3', byteCount: 4, modifiedAtMs: 5_000},
  ]);
});

test('listFiles treats a missing directory as empty', async () => {
  expect(await fileStore.listFiles('tiles')).toEqual([]);
});

test('removePath accepts a missing path', async () => {
  await expect(fileStore.removePath('tiles')).resolves.toBeUndefined();
});

test('removePartialDownloads keeps stored files', async () => {
  mockFiles
    .set('/documents/partial-downloads/1', 'partial')
    .set('/documents/tiles/1-2-3', 'tile');

  await removePartialDownloads();

  expect([...mockFiles.values()]).toEqual(['tile']);
});
