import {buildPhoto, NOW} from '../../test/builders';
import {createSyncedHarness} from '../../test/EngineHarness';
import {MemoryFileStore} from '../../test/fakes/MemoryFileStore';
import {buildLogDraft} from '../../test/logBuilders';
import {HOUR_MS, MINUTE_MS} from '../domain/slots';
import {ApiError} from '../services/errors';
import {getPhotoUploads} from './logStorage';
import {saveLog} from './logWrites';
import {PhotoUploader} from './PhotoUploader';

const OUTAGE_ERROR = new ApiError(503, 'storage_unavailable', '');

/** Saves a log with one photo. `runUploads` syncs and uploads, as the app does. */
async function queuePhoto(rejectionCode: string | null = null) {
  const harness = await createSyncedHarness();
  const handleUpload = jest.fn().mockResolvedValue({});
  harness.api.routes['POST /photos'] = handleUpload;
  harness.api.rejectionCode = rejectionCode;
  await saveLog(
    harness.engine,
    buildLogDraft({addedPhotos: [buildPhoto()]}),
    null,
  );

  async function runUploads(elapsedMs = 0) {
    const {engine, client} = harness;
    jest
      .spyOn(engine, 'getTimeMs')
      .mockReturnValue(Date.parse(NOW) + elapsedMs);
    await engine.sync();
    await new PhotoUploader(
      engine,
      client,
      new MemoryFileStore(),
    ).uploadDuePhotos();
    return getPhotoUploads(engine).loadRows();
  }
  return {harness, handleUpload, runUploads};
}

test('uploads a photo after its log and then leaves the queue empty', async () => {
  const {harness, runUploads} = await queuePhoto();

  expect(await runUploads()).toEqual([]);
  expect(
    harness.listRequestPaths().filter(path => path !== '/changes'),
  ).toEqual(['/sync', '/photos']);
});

test('does not upload the photo of a rejected log', async () => {
  const {handleUpload, runUploads} = await queuePhoto('start_in_future');

  await runUploads();

  expect(handleUpload).not.toHaveBeenCalled();
});

test('retries after 1, 5 and 30 minutes across restarts, then fails', async () => {
  const {harness, handleUpload, runUploads} = await queuePhoto();
  handleUpload.mockRejectedValue(OUTAGE_ERROR);
  const attemptCounts = [];

  for (const elapsedMinutes of [0, 0.9, 1, 5.9, 6, 35.9, 36, 600]) {
    await runUploads(elapsedMinutes * MINUTE_MS);
    attemptCounts.push(handleUpload.mock.calls.length);
    await harness.restartEngine();
  }

  expect(attemptCounts).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
  expect(await runUploads()).toMatchObject([{uploadState: 'failed'}]);
});

test('counts no failure when the signal is lost during an upload', async () => {
  const {harness, handleUpload, runUploads} = await queuePhoto();
  handleUpload.mockImplementation(() => {
    harness.api.isUnavailable = true;
    throw new Error('Network Error');
  });

  await runUploads();

  expect(await runUploads(HOUR_MS)).toMatchObject([
    {uploadState: 'queued', failureCount: 0},
  ]);
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('resumes an upload that a force-quit interrupted', async () => {
  const {harness, handleUpload, runUploads} = await queuePhoto();
  await new Promise<void>(onUploadStarted => {
    handleUpload.mockImplementationOnce(
      () => new Promise(() => onUploadStarted()),
    );
    runUploads();
  });

  await harness.restartEngine();

  expect(await runUploads()).toEqual([]);
  expect(handleUpload).toHaveBeenCalledTimes(2);
});

test('does not retry a file that the server refuses', async () => {
  const {handleUpload, runUploads} = await queuePhoto();
  handleUpload.mockRejectedValue(new ApiError(422, 'invalid_image', ''));

  expect(await runUploads()).toMatchObject([
    {uploadState: 'failed', errorCode: 'invalid_image'},
  ]);
});

test('drops the photo of a log that another device deleted', async () => {
  const {handleUpload, runUploads} = await queuePhoto();
  handleUpload.mockRejectedValue(new ApiError(409, 'log_deleted', ''));

  expect(await runUploads()).toEqual([]);
});
