import {MemoryFileStore} from '../../test/fakes/MemoryFileStore';
import {
  FAILING_HANDLERS,
  IMAGE_RESPONSE,
  NOT_FOUND_RESPONSE,
} from '../../test/fakes/tileResponses';
import {createApiClient} from '../services/client';
import {TileCache} from './TileCache';

const TILE = {z: 17, x: 41, y: 20};
const PARENT_TILE = {z: 16, x: 20, y: 10};

function createCache(files = new MemoryFileStore()) {
  const client = createApiClient({
    baseUrl: 'https://api.standboard.test',
    token: 'token-1',
  });
  return {files, cache: new TileCache(files, client, 'tiles')};
}

test('downloads a tile with the bearer token and returns a data URL', async () => {
  const {cache, files} = createCache();

  const result = await cache.loadTile(TILE, 'api');

  expect(result).toEqual({
    status: 'loaded',
    tile: TILE,
    dataUrl: 'data:image/png;base64,AAAA',
  });
  expect(files.downloadRequests).toMatchObject([
    {
      url: 'https://api.standboard.test/tiles/17/41/20',
      headers: {Authorization: 'Bearer token-1'},
    },
  ]);
});

test('serves the nearest stored ancestor after a restart, without a request', async () => {
  const {cache, files} = createCache();
  await cache.downloadTile(PARENT_TILE);

  const result = await createCache(files).cache.loadTile(TILE, 'cache');

  expect(result).toMatchObject({status: 'loaded', tile: PARENT_TILE});
  expect(files.downloadRequests).toHaveLength(1);
});

test('falls back to the parent of a tile that the API lacks, and requests each once', async () => {
  const {cache, files} = createCache();
  files.handleDownload = async ({url}) =>
    url.includes('/17/') ? NOT_FOUND_RESPONSE : IMAGE_RESPONSE;
  await cache.loadTile(TILE, 'api');

  const result = await cache.loadTile(TILE, 'api');

  expect(result).toMatchObject({status: 'loaded', tile: PARENT_TILE});
  expect(files.downloadRequests).toHaveLength(2);
});

test('shares one request between concurrent downloads of a tile', async () => {
  const {cache, files} = createCache();

  await Promise.all([cache.downloadTile(TILE), cache.downloadTile(TILE)]);

  expect(files.downloadRequests).toHaveLength(1);
});

test.each(FAILING_HANDLERS)(
  'reports %s as a failure and stores nothing',
  async (_name, handler) => {
    const {cache, files} = createCache();
    files.handleDownload = handler;

    const result = await cache.loadTile(TILE, 'api');

    expect(result).toEqual({status: 'failed'});
    expect(files.listPaths()).toEqual([]);
  },
);

test('leaves no file when a download finishes after an abort', async () => {
  const {cache, files} = createCache();
  files.handleDownload = async () => {
    cache.abortDownloads();
    return IMAGE_RESPONSE;
  };

  await expect(cache.downloadTile(TILE)).rejects.toThrow('aborted');

  expect(files.listPaths()).toEqual([]);
});
