import {
  buildBooking,
  buildHuntLog,
  buildPhoto,
  NOW,
  OTHER_USER_ID,
} from '../../test/builders';
import {createSyncedHarness, EngineHarness} from '../../test/EngineHarness';
import {NETWORK_FAULTS} from '../../test/networkFaults';
import {buildBookingCreate, buildLogSave} from '../../test/syncBuilders';
import {buildQueuedUpload, getPhotoUploads} from './logStorage';
import type {OperationInput} from './operations';

describe('an operation', () => {
  test('is shown as pending before it is sent, also after a restart', async () => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations([buildBookingCreate()]);

    await harness.restartEngine();

    expect(harness.records.bookings).toMatchObject([{isPending: true}]);
    expect(harness.requests).toEqual([]);
  });

  test('leaves the outbox and storage after its result and a pull', async () => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations([buildBookingCreate()]);

    await harness.engine.sync();

    expect(harness.state.outbox).toEqual([]);
    expect(harness.records.bookings).toMatchObject([{id: 'new-booking'}]);
    expect(await harness.engine.storage.listNames('outbox/')).toEqual([
      'outbox/index',
    ]);
  });

  test('stays in the outbox while the pull after its result fails', async () => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations([buildBookingCreate()]);
    harness.adaptersByPath['/changes'] = NETWORK_FAULTS['a timeout'];

    await harness.engine.sync();

    expect(harness.state.outbox).toMatchObject([{result: {status: 'applied'}}]);
    expect(harness.records.bookings).toMatchObject([{isPending: false}]);
  });

  test('stays shown when a pull that began before it completes', async () => {
    const harness = await createSyncedHarness();
    const sync = harness.engine.sync();
    const releaseResponse = await harness.holdNextResponse('/changes');
    await harness.engine.enqueueOperations([buildBookingCreate()]);
    const bookingCounts = new Set();
    harness.engine.store.subscribe(() =>
      bookingCounts.add(harness.records.bookings.length),
    );

    harness.engine.sync();
    releaseResponse();
    await sync;

    expect(bookingCounts).toEqual(new Set([1]));
    expect(harness.state.outbox).toEqual([]);
  });
});

describe('a rejected operation', () => {
  async function rejectOperation(input: OperationInput) {
    const harness = await createSyncedHarness({
      logs: [buildHuntLog({id: 'log'})],
    });
    harness.api.rejectionCode = 'forbidden';
    await harness.engine.enqueueOperations([input]);
    await harness.engine.sync();
    return harness;
  }

  test('loses the booking that it added', async () => {
    const harness = await rejectOperation(buildBookingCreate());

    expect(harness.records.bookings).toEqual([]);
  });

  test('restores the log that it deleted', async () => {
    const harness = await rejectOperation({
      type: 'log.delete',
      payload: {id: 'log'},
    });

    expect(harness.records.logs).toMatchObject([{id: 'log'}]);
  });

  test('stays in the outbox after a restart', async () => {
    const harness = await rejectOperation(buildBookingCreate());

    await harness.restartEngine();

    expect(harness.state.outbox).toMatchObject([
      {result: {errorCode: 'forbidden'}},
    ]);
  });

  test('leaves the outbox when it is dismissed', async () => {
    const harness = await rejectOperation(buildBookingCreate());

    await harness.engine.dismissRejections([harness.state.outbox[0].id]);

    expect(harness.state.outbox).toEqual([]);
  });
});

describe('a paged log history', () => {
  /** Starts the first sync of four logs, and holds the response with the second page. */
  async function pullFirstPage() {
    const harness = new EngineHarness({
      logs: Array.from({length: 4}, () => buildHuntLog()),
    });
    harness.enableLogPaging();
    harness.engine.sync();
    const releaseFirstPage = await harness.holdNextResponse('/changes');
    releaseFirstPage();
    const releaseSecondPage = await harness.holdNextResponse('/changes');
    harness.requests = [];
    return {harness, releaseSecondPage};
  }

  test('shows the stands and its progress after the first page', async () => {
    const {harness} = await pullFirstPage();

    expect(harness.records.stands).toHaveLength(2);
    expect(harness.state.historyProgress).toBe(0.25);
  });

  test('resumes from the stored page after a restart', async () => {
    const {harness} = await pullFirstPage();

    await harness.restartEngine();
    await harness.engine.sync();

    expect(harness.requests.map(({params}) => params.logsSince)).toEqual([
      1, 2, 3,
    ]);
    expect(harness.records.logs).toHaveLength(4);
    expect(harness.state.historyProgress).toBeNull();
  });

  test('sends an operation between pages', async () => {
    const {harness, releaseSecondPage} = await pullFirstPage();
    await harness.engine.enqueueOperations([buildLogSave()]);

    releaseSecondPage();
    await harness.holdNextResponse('/changes');

    expect(harness.listRequestPaths()).toEqual(['/sync', '/changes']);
  });

  test('keeps an applied operation until the last page', async () => {
    const {harness, releaseSecondPage} = await pullFirstPage();
    await harness.engine.enqueueOperations([buildLogSave()]);

    releaseSecondPage();
    const releaseThirdPage = await harness.holdNextResponse('/changes');
    releaseThirdPage();
    await harness.holdNextResponse('/changes');

    expect(harness.state.outbox).toMatchObject([{result: {status: 'applied'}}]);
  });
});

describe('pulls', () => {
  test('are shared by simultaneous sync calls', async () => {
    const harness = await createSyncedHarness();

    await Promise.all([harness.engine.sync(), harness.engine.sync()]);

    expect(harness.listRequestPaths()).toEqual(['/changes']);
  });

  test.each([
    ['/sync', ['/sync', '/changes']],
    ['/changes', ['/sync', '/changes', '/changes']],
  ] as const)(
    'follow a sync call during %s exactly once',
    async (path, expectedPaths) => {
      const harness = await createSyncedHarness();
      await harness.engine.enqueueOperations([buildBookingCreate()]);
      harness.engine.sync();
      const releaseResponse = await harness.holdNextResponse(path);

      const sync = harness.engine.sync();
      releaseResponse();
      await sync;

      expect(harness.listRequestPaths()).toEqual(expectedPaths);
    },
  );

  test.each([
    ['are skipped for the pulled version', 1, []],
    ['follow a later version', 2, ['/changes']],
  ])('%s', async (_description, version, expectedPaths) => {
    const harness = await createSyncedHarness();

    await harness.engine.syncToVersion(version);

    expect(harness.listRequestPaths()).toEqual(expectedPaths);
  });

  test('are skipped for the version that the running pull returns', async () => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations([buildBookingCreate()]);
    harness.engine.sync();
    const releaseResponse = await harness.holdNextResponse('/changes');

    const sync = harness.engine.syncToVersion(2);
    releaseResponse();
    await sync;

    expect(harness.listRequestPaths()).toEqual(['/sync', '/changes']);
  });

  test('follow the pulled version if the latest sync failed', async () => {
    const harness = await createSyncedHarness();
    harness.api.isUnavailable = true;
    await harness.engine.sync();
    harness.api.isUnavailable = false;

    await harness.engine.syncToVersion(1);

    expect(harness.state.error).toBeNull();
  });
});

describe('object identity', () => {
  test('of the records survives a pull of equal rows', async () => {
    const harness = await createSyncedHarness({logs: [buildHuntLog()]});
    const {records} = harness;
    harness.api.records.bookings = [buildBooking({status: 'rejected'})];

    await harness.engine.sync();

    expect(harness.records).toBe(records);
  });

  test('of the records survives a failed sync with a pending operation', async () => {
    const harness = await createSyncedHarness();
    await harness.engine.enqueueOperations([buildBookingCreate()]);
    const {records} = harness;
    harness.api.isUnavailable = true;

    await harness.engine.sync();

    expect(harness.records).toBe(records);
  });

  test('of a table survives a change to another table', async () => {
    const harness = await createSyncedHarness();
    const {stands} = harness.records;
    harness.api.records.bookings = [buildBooking({userId: OTHER_USER_ID})];

    await harness.engine.sync();

    expect(harness.records.bookings).toHaveLength(1);
    expect(harness.records.stands).toBe(stands);
  });
});

test("the time follows the server's clock, also after an offline restart", async () => {
  const harness = new EngineHarness();
  harness.deviceClock.setTime('2026-11-14T15:00:00Z');
  await harness.engine.sync();

  await harness.restartEngine();

  expect(harness.engine.getTimeMs()).toBe(Date.parse(NOW));
});

test('a pull that completes after an erase stores nothing', async () => {
  const harness = await createSyncedHarness({logs: [buildHuntLog()]});
  const sync = harness.engine.sync();
  const releaseResponse = await harness.holdNextResponse('/changes');

  await harness.engine.erase();
  releaseResponse();
  await sync;

  expect(await harness.storage.getAllKeys()).toEqual([]);
});

test('an interrupted erase leaves no list that could lack a row', async () => {
  const harness = await createSyncedHarness();
  await getPhotoUploads(harness.engine).saveRows([
    buildQueuedUpload(buildPhoto(), 'log'),
  ]);
  harness.storage.remainingWriteCount = 1;
  await expect(harness.engine.erase()).rejects.toThrow('force-quit');

  await harness.restartEngine();

  expect(await getPhotoUploads(harness.engine).loadRows()).toEqual([]);
});
