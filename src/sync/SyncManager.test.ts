import {
  buildHuntLog,
  buildPhoto,
  buildUser,
  CLUB_ID,
} from '../../test/builders';
import {EngineHarness} from '../../test/EngineHarness';
import {FakeWebSocket} from '../../test/fakes/FakeWebSocket';
import {MemoryFileStore} from '../../test/fakes/MemoryFileStore';
import {ProcessStorage} from '../../test/fakes/ProcessStorage';
import {createStaticAdapter} from '../../test/networkFaults';
import {buildLogSave} from '../../test/syncBuilders';
import {buildDraftFromLog} from '../domain/logDrafts';
import {buildQueuedUpload, getLogDrafts, getPhotoUploads} from './logStorage';
import {SyncManager} from './SyncManager';

const PHOTO_PATH = 'photos/user-1/club-1/photo.jpg';

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
});
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function createManager(storage = new ProcessStorage()) {
  const harness = new EngineHarness({logs: [buildHuntLog()]});
  const files = new MemoryFileStore();
  const onClubRemoved = jest.fn();
  const manager = new SyncManager({
    adapters: {
      apiUrl: harness.client.getUri(),
      clock: harness.deviceClock,
      files,
      storage,
    },
    client: harness.client,
    credentials: {token: 'token-1', user: buildUser()},
    onClubRemoved,
  });
  return {manager, harness, storage, files, onClubRemoved};
}

async function startManagerWithClub() {
  const context = createManager();
  const engine = context.manager.getEngine(CLUB_ID);
  context.files.writeFile(PHOTO_PATH);
  context.manager.start();
  await flushPromises();
  context.harness.requests = [];
  return {...context, engine, socket: FakeWebSocket.instances[0]};
}

function endMembership(harness: EngineHarness) {
  const adapter = createStaticAdapter(404, {code: 'not_found', detail: ''});
  harness.adaptersByPath = {'/sync': adapter, '/changes': adapter};
}

test('a launch sends the outbox of a club that no screen opens', async () => {
  const previousLaunch = await startManagerWithClub();
  previousLaunch.harness.api.isUnavailable = true;
  await previousLaunch.engine.enqueueOperations([buildLogSave()]);
  const {manager, harness} = createManager(
    previousLaunch.storage.restartProcess(),
  );

  manager.start();
  await flushPromises();

  expect(harness.api.appliedOperations).toMatchObject([{type: 'log.save'}]);
});

test('the socket causes a pull only for a new version', async () => {
  const {harness, socket} = await startManagerWithClub();

  socket.emitVersion(1);
  await flushPromises();
  socket.emitVersion(2);
  await flushPromises();

  expect(harness.listRequestPaths()).toEqual(['/changes']);
});

test('a stopped manager has no socket and does not poll', async () => {
  const {manager, harness} = await startManagerWithClub();

  manager.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(FakeWebSocket.instances).toMatchObject([{isClosed: true}]);
  expect(harness.requests).toEqual([]);
});

test("the socket's refusal alone does not erase the club", async () => {
  const {harness, socket, onClubRemoved} = await startManagerWithClub();

  socket.close(4404);
  await flushPromises();

  expect(harness.listRequestPaths()).toEqual(['/changes']);
  expect(onClubRemoved).not.toHaveBeenCalled();
});

describe('an ended membership', () => {
  test("erases the club's values and files", async () => {
    const {harness, socket, storage, files, onClubRemoved} =
      await startManagerWithClub();
    endMembership(harness);

    socket.close(4404);
    await flushPromises();

    expect(onClubRemoved.mock.calls).toEqual([[CLUB_ID]]);
    expect(await storage.getAllKeys()).toEqual(['v1/users/user-1/registry']);
    expect(await files.hasFile(PHOTO_PATH)).toBe(false);
  });

  test('stops the club permanently, even if the manager starts during the erase', async () => {
    const {manager, harness, engine, onClubRemoved} =
      await startManagerWithClub();
    onClubRemoved.mockImplementation(() => manager.start());
    endMembership(harness);

    await engine.sync();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(harness.listRequestPaths()).toEqual(['/changes']);
    expect(FakeWebSocket.instances).toMatchObject([{isClosed: true}]);
  });

  test('counts the erased drafts and queued photos in its notice', async () => {
    const {manager, harness, engine} = await startManagerWithClub();
    await getLogDrafts(engine).saveRows([buildDraftFromLog(buildHuntLog())]);
    await getPhotoUploads(engine).saveRows([
      buildQueuedUpload(buildPhoto(), 'log'),
      buildQueuedUpload(buildPhoto(), 'log'),
    ]);
    endMembership(harness);

    await engine.sync();
    await flushPromises();

    expect(manager.store.getState().removalNotices).toMatchObject([
      {draftCount: 1, photoCount: 2},
    ]);
  });

  test.each([0, 1, 2, 3])(
    'leaves one notice of the unsent work despite a force-quit after %i storage writes',
    async writeCount => {
      const previousLaunch = await startManagerWithClub();
      endMembership(previousLaunch.harness);
      await previousLaunch.engine.enqueueOperations([buildLogSave()]);
      previousLaunch.storage.remainingWriteCount = writeCount;
      await flushPromises();
      expect(previousLaunch.storage.isTerminated).toBe(true);

      const {manager, harness, storage} = createManager(
        previousLaunch.storage.restartProcess(),
      );
      endMembership(harness);
      manager.start();
      await flushPromises();

      expect(manager.store.getState()).toMatchObject({
        clubIds: [],
        removalNotices: [
          {clubName: 'Creek Lease', unsentOperationTypes: ['log.save']},
        ],
      });
      expect(await storage.getAllKeys()).toEqual(['v1/users/user-1/registry']);
    },
  );
});

test("erasing a user's data keeps other users' data", async () => {
  const {manager, storage, files} = await startManagerWithClub();
  await storage.setItem('v1/users/user-10/registry', '{}');

  await manager.eraseUserData();

  expect(await storage.getAllKeys()).toEqual(['v1/users/user-10/registry']);
  expect(await files.hasFile(PHOTO_PATH)).toBe(false);
});
