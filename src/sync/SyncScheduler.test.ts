import {createSyncedHarness, EngineHarness} from '../../test/EngineHarness';
import {buildBookingCreate} from '../../test/syncBuilders';
import {SyncScheduler} from './SyncScheduler';

jest.mock('./backoff', () => ({
  getRetryDelayMs: (failureCount: number) => failureCount * 1000,
}));

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

async function createScheduler() {
  const harness = await createSyncedHarness();
  const pullTimesMs: number[] = [];
  harness.adaptersByPath['/changes'] = request => {
    pullTimesMs.push(Date.now());
    return harness.api.adapter(request);
  };
  return {harness, pullTimesMs, scheduler: new SyncScheduler(harness.engine)};
}

test('a started scheduler pulls at once and then every 30 s', async () => {
  const {scheduler, pullTimesMs} = await createScheduler();

  scheduler.start();
  await jest.advanceTimersByTimeAsync(89_000);

  expect(pullTimesMs).toEqual([0, 30_000, 60_000]);
});

test('another pull postpones the poll', async () => {
  const {harness, scheduler, pullTimesMs} = await createScheduler();
  scheduler.start();
  await jest.advanceTimersByTimeAsync(20_000);

  await harness.engine.sync();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(pullTimesMs).toEqual([0, 20_000, 50_000]);
});

test('failures back off', async () => {
  const {harness, scheduler, pullTimesMs} = await createScheduler();
  harness.api.isUnavailable = true;

  scheduler.start();
  await jest.advanceTimersByTimeAsync(6000);

  expect(pullTimesMs).toEqual([0, 1000, 3000, 6000]);
});

test('a successful retry returns to the poll', async () => {
  const {harness, scheduler, pullTimesMs} = await createScheduler();
  harness.api.isUnavailable = true;
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);

  harness.api.isUnavailable = false;
  await jest.advanceTimersByTimeAsync(40_000);

  expect(pullTimesMs).toEqual([0, 1000, 31_000]);
});

test('a stopped scheduler does not poll', async () => {
  const {scheduler, pullTimesMs} = await createScheduler();
  scheduler.start();
  await jest.advanceTimersByTimeAsync(1000);

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(pullTimesMs).toEqual([0]);
});

test('a sync that fails after the scheduler stopped is not retried', async () => {
  const {harness, scheduler, pullTimesMs} = await createScheduler();
  harness.api.isUnavailable = true;

  scheduler.start();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(pullTimesMs).toEqual([0]);
});

test('a new operation is sent at once, even by a stopped scheduler', async () => {
  const {harness} = await createScheduler();

  await harness.engine.enqueueOperations([buildBookingCreate()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(harness.listRequestPaths()).toEqual(['/sync', '/changes']);
});

test('a launch with a stored operation pulls once', async () => {
  const previousLaunch = await createSyncedHarness();
  await previousLaunch.engine.enqueueOperations([buildBookingCreate()]);
  const harness = new EngineHarness({}, previousLaunch.storage);

  new SyncScheduler(harness.engine).start();
  await jest.advanceTimersByTimeAsync(0);

  expect(harness.listRequestPaths()).toEqual(['/sync', '/changes']);
});
