import {MemoryFileStore} from '../../test/fakes/MemoryFileStore';
import {MemoryStorage} from '../../test/fakes/MemoryStorage';
import {
  FAILING_HANDLERS,
  IMAGE_RESPONSE,
  NOT_FOUND_RESPONSE,
} from '../../test/fakes/tileResponses';
import {createApiClient} from '../services/client';
import {ScopedStorage} from '../sync/ScopedStorage';
import {OfflineDownloader} from './OfflineDownloader';
import {TileCache} from './TileCache';
import {getTileKey, listTiles} from './tileGrid';

const TILES = listTiles({z: 17, minX: 0, maxX: 39, minY: 0, maxY: 0});
const PLAN = {
  tilesets: [],
  hasArea: true,
  isCapped: false,
  tilesByKey: new Map(TILES.map(tile => [getTileKey(tile), tile])),
};

let files: MemoryFileStore;
let storage: MemoryStorage;

beforeEach(() => {
  files = new MemoryFileStore();
  files.handleDownload = async () => IMAGE_RESPONSE;
  storage = new MemoryStorage();
});

/** Each call simulates a launch of the app on the same device. */
function createDownloader() {
  const cache = new TileCache(
    files,
    createApiClient({baseUrl: 'https://api.standboard.test'}),
    'tiles',
  );
  return new OfflineDownloader(
    cache,
    files,
    new ScopedStorage(storage, 'club/'),
  );
}

async function runDownload(planChanges = {}) {
  const downloader = createDownloader();
  await downloader.startDownload({...PLAN, ...planChanges});
  return downloader;
}

function disconnectAfter(requestCount: number) {
  let remainingCount = requestCount;
  files.handleDownload = async () =>
    remainingCount-- > 0
      ? IMAGE_RESPONSE
      : Promise.reject(new Error('Network request failed'));
}

function overrideFirstTile(response: typeof IMAGE_RESPONSE) {
  files.handleDownload = async ({url}) =>
    url.endsWith('/17/0/0') ? response : IMAGE_RESPONSE;
}

test('reports progress, and is ready only when every tile is stored', async () => {
  const downloader = createDownloader();
  const states: string[] = [];
  downloader.store.subscribe(({status, percent}) =>
    states.push(`${status} ${percent}`),
  );

  await downloader.startDownload(PLAN);

  expect(states).toEqual([
    'downloading 0',
    'downloading 30',
    'downloading 60',
    'downloading 90',
    'ready 100',
  ]);
  expect(files.listPaths()).toHaveLength(40);
});

test.each(FAILING_HANDLERS)('pauses on %s', async (_name, handler) => {
  files.handleDownload = handler;

  const {store} = await runDownload();

  expect(store.getState()).toEqual({
    status: 'paused',
    percent: 0,
    byteCount: 0,
  });
});

test('requests only the remaining tiles after a restart', async () => {
  disconnectAfter(10);
  await runDownload();
  disconnectAfter(30);

  const {store} = await runDownload();

  expect(store.getState()).toEqual({
    status: 'ready',
    percent: 100,
    byteCount: 40_000,
  });
});

test('downloads the other tiles when one keeps failing, and is not ready', async () => {
  overrideFirstTile({...NOT_FOUND_RESPONSE, status: 503});

  const {store} = await runDownload();

  expect(store.getState()).toEqual({
    status: 'paused',
    percent: 97,
    byteCount: 39_000,
  });
});

test('stays ready after an offline restart although the server lacks a tile', async () => {
  overrideFirstTile(NOT_FOUND_RESPONSE);
  await runDownload();
  disconnectAfter(0);

  const {store} = await runDownload();

  expect(store.getState().status).toBe('ready');
});

test('requests a missing tile again when the tilesets change', async () => {
  overrideFirstTile(NOT_FOUND_RESPONSE);
  await runDownload();
  overrideFirstTile(IMAGE_RESPONSE);

  await runDownload({tilesets: [{minZoom: 17, maxZoom: 17}]});

  expect(files.listPaths()).toContain('tiles/17-0-0');
});

test('is not ready after an offline restart if a file has been lost', async () => {
  await runDownload();
  await files.removePath('tiles/17-5-0');
  disconnectAfter(0);

  const {store} = await runDownload();

  expect(store.getState()).toMatchObject({status: 'paused', percent: 97});
});

test('reports no imagery when the server lacks every tile', async () => {
  files.handleDownload = async () => NOT_FOUND_RESPONSE;

  const {store} = await runDownload();

  expect(store.getState().status).toBe('noImagery');
});

test('leaves the last 100 MB of the disk free', async () => {
  files.freeByteCount = 99e6;

  const {store} = await runDownload();

  expect(store.getState().status).toBe('storageFull');
  expect(files.downloadRequests).toEqual([]);
});

test('completes when a full disk has space again', async () => {
  files.isFull = true;
  const downloader = await runDownload();
  files.isFull = false;

  await downloader.resumeDownload();

  expect(downloader.store.getState().status).toBe('ready');
});

test('stops at the size cap', async () => {
  files.handleDownload = async () => ({...IMAGE_RESPONSE, byteCount: 50e6});

  const {store} = await runDownload();

  expect(store.getState()).toMatchObject({status: 'capped', byteCount: 250e6});
  expect(files.listPaths()).toHaveLength(5);
});

test('evicts the oldest viewed tiles beyond 30 MB, and no tile of the plan', async () => {
  ['17-0-0', '9-1-1', '9-2-2'].forEach(key =>
    files.writeFile(`tiles/${key}`, {base64: '', byteCount: 20e6}),
  );

  await runDownload();

  expect(files.listPaths().slice(0, 2)).toEqual([
    'tiles/17-0-0',
    'tiles/9-2-2',
  ]);
});

test('does not download a removed map after a restart', async () => {
  await (await runDownload()).removeDownload();

  const {store} = await runDownload();

  expect(store.getState().status).toBe('removed');
  expect(files.listPaths()).toEqual([]);
});

test('leaves no file when the map is removed during the download', async () => {
  const downloader = createDownloader();
  files.handleDownload = async ({url}) => {
    if (url.endsWith('/17/15/0')) {
      await downloader.removeDownload();
    }
    return IMAGE_RESPONSE;
  };

  await downloader.startDownload(PLAN);

  expect(downloader.store.getState().status).toBe('removed');
  expect(files.listPaths()).toEqual([]);
});

test('downloads a removed map again on request', async () => {
  const downloader = await runDownload();
  await downloader.removeDownload();

  await downloader.restoreDownload();

  expect(downloader.store.getState().status).toBe('ready');
  expect(files.listPaths()).toHaveLength(40);
});
