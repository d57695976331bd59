import {buildPhoto} from '../../test/builders';
import {createSyncedHarness} from '../../test/EngineHarness';
import {MemoryFileStore} from '../../test/fakes/MemoryFileStore';
import {buildLogDraft} from '../../test/logBuilders';
import {getFileName} from '../platform/fileRules';
import {buildQueuedUpload, getLogDrafts, getPhotoUploads} from './logStorage';
import {getPhotoPath, PhotoCache} from './PhotoCache';

const LARGE_FILE = {base64: '', byteCount: 60 * 1024 * 1024};

async function createCache() {
  const {engine, client, deviceClock} = await createSyncedHarness();
  const files = new MemoryFileStore(deviceClock);
  files.handleDownload = async () => {
    deviceClock.advanceTime(1000);
    return {...LARGE_FILE, status: 200, mediaType: 'image/jpeg'};
  };
  return {
    engine,
    files,
    cache: new PhotoCache(engine, client, files),
    listNames: () => files.listPaths().map(getFileName),
  };
}

test('downloads a photo only once', async () => {
  const {cache, files} = await createCache();

  await cache.loadUri('a', 'full');
  await cache.loadUri('a', 'full');

  expect(files.downloadRequests).toMatchObject([
    {url: 'https://api.standboard.test/photos/a?size=full'},
  ]);
});

test('evicts the oldest download beyond 150 MB', async () => {
  const {cache, listNames} = await createCache();

  for (const photoId of ['a', 'b', 'c']) {
    await cache.loadUri(photoId, 'full');
  }

  expect(listNames()).toEqual(['b.jpg', 'c.jpg']);
});

test('never evicts a photo that is queued or in a draft', async () => {
  const {engine, cache, files, listNames} = await createCache();
  for (const photoId of ['newest', 'queued', 'drafted', 'uploaded']) {
    files.writeFile(
      getPhotoPath(engine.scope, photoId, 'original'),
      LARGE_FILE,
    );
  }
  await getPhotoUploads(engine).saveRows([
    buildQueuedUpload(buildPhoto({id: 'queued'}), 'log-id'),
  ]);
  await getLogDrafts(engine).saveRows([
    buildLogDraft({addedPhotos: [buildPhoto({id: 'drafted'})]}),
  ]);

  await cache.loadUri('a', 'full');

  expect(listNames()).toEqual([
    'newest.jpg',
    'queued.jpg',
    'drafted.jpg',
    'a.jpg',
  ]);
});

test('leaves no file when the club is erased during a download', async () => {
  const {engine, cache, files, listNames} = await createCache();
  const {handleDownload} = files;
  files.handleDownload = request =>
    engine.erase().then(() => handleDownload(request));

  await expect(cache.loadUri('a', 'full')).rejects.toThrow('erased');

  expect(listNames()).toEqual([]);
});
