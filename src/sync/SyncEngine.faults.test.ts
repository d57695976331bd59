import {buildBooking, buildHuntLog} from '../../test/builders';
import {createSyncedHarness, EngineHarness} from '../../test/EngineHarness';
import {createStaticAdapter, NETWORK_FAULTS} from '../../test/networkFaults';
import {buildBookingCreate, buildLogSave} from '../../test/syncBuilders';
import {StorageWriteError} from './ScopedStorage';

function createErrorAdapter(status: number, code: string) {
  return createStaticAdapter(status, {code, detail: ''});
}

const TRANSIENT_FAULTS = Object.entries({
  ...NETWORK_FAULTS,
  'a 401': createErrorAdapter(401, 'unauthorized'),
  'a 429': createErrorAdapter(429, 'rate_limited'),
  "the API's 404 for an unknown route": createErrorAdapter(
    404,
    'unknown_route',
  ),
  "a proxy's 403": createStaticAdapter(403, 'Forbidden'),
  'a response with the results of other operations': createStaticAdapter(200, {
    results: [
      {id: 'other-1', status: 'applied'},
      {id: 'other-2', status: 'applied'},
    ],
  }),
});

async function createHarnessWithWrites() {
  const harness = await createSyncedHarness();
  await harness.engine.enqueueOperations([
    buildBookingCreate(),
    buildLogSave(),
  ]);
  return harness;
}

function expectWritesShownOnce({records}: EngineHarness) {
  expect(records.bookings).toMatchObject([{id: 'new-booking'}]);
  expect(records.logs).toMatchObject([{id: 'new-log'}]);
}

function expectWritesAppliedOnce(harness: EngineHarness) {
  expectWritesShownOnce(harness);
  expect(harness.api.appliedOperations).toMatchObject([
    {type: 'booking.create'},
    {type: 'log.save'},
  ]);
  expect(harness.state).toMatchObject({outbox: [], error: null});
}

describe.each(TRANSIENT_FAULTS)('%s', (_description, faultAdapter) => {
  test('is reported, and keeps the writes pending', async () => {
    const harness = await createHarnessWithWrites();
    harness.adaptersByPath['/sync'] = faultAdapter;

    await harness.engine.sync();

    expect(harness.state).toMatchObject({
      error: expect.any(Error),
      outbox: [{result: null}, {result: null}],
    });
  });

  test('in place of a lost response duplicates nothing', async () => {
    const harness = await createHarnessWithWrites();
    harness.adaptersByPath['/sync'] = async request => {
      await harness.api.adapter(request);
      return faultAdapter(request);
    };
    await harness.engine.sync();
    harness.adaptersByPath = {};

    await harness.engine.sync();

    expectWritesAppliedOnce(harness);
  });

  test('on a pull keeps the club', async () => {
    const harness = await createSyncedHarness();
    const {records} = harness;
    harness.adaptersByPath['/changes'] = faultAdapter;

    await harness.engine.sync();

    expect(harness.records).toBe(records);
    expect(harness.state).toMatchObject({
      error: expect.any(Error),
      isAccessLost: false,
    });
  });
});

test('a write is saved while a request hangs, and sent after it', async () => {
  const harness = await createSyncedHarness();
  await harness.engine.enqueueOperations([buildBookingCreate()]);
  const sync = harness.engine.sync();
  const releaseResponse = await harness.holdNextResponse('/sync');

  await harness.engine.enqueueOperations([buildLogSave()]);
  releaseResponse();
  await sync;

  expectWritesAppliedOnce(harness);
});

test('every request has a timeout of 20 s', async () => {
  const harness = await createHarnessWithWrites();

  await harness.engine.sync();

  expect(harness.requests).toMatchObject([
    {timeout: 20_000},
    {timeout: 20_000},
  ]);
});

test('no pull waits for a second timeout after /sync timed out', async () => {
  const harness = await createHarnessWithWrites();
  harness.adaptersByPath['/sync'] = NETWORK_FAULTS['a timeout'];

  await harness.engine.sync();

  expect(harness.listRequestPaths()).toEqual(['/sync']);
});

test('pulls continue while /sync fails with a 500', async () => {
  const harness = await createHarnessWithWrites();
  harness.adaptersByPath['/sync'] = createStaticAdapter(500, 'Server Error');
  harness.api.records.bookings = [buildBooking({id: 'pulled', slot: 'pm'})];

  await harness.engine.sync();

  expect(harness.records.bookings).toMatchObject([
    {id: 'pulled'},
    {id: 'new-booking'},
  ]);
});

test.each([
  ['/sync', false],
  ['/changes', true],
] as const)(
  "the API's not_found from %s sets isAccessLost=%s",
  async (path, expectedValue) => {
    const harness = await createHarnessWithWrites();
    harness.adaptersByPath[path] = createErrorAdapter(404, 'not_found');

    await harness.engine.sync();

    expect(harness.state.isAccessLost).toBe(expectedValue);
  },
);

describe('on a full disk', () => {
  test('a write is refused, and is neither shown nor sent', async () => {
    const harness = await createSyncedHarness();
    harness.storage.isFull = true;

    const error = await harness.engine
      .enqueueOperations([buildBookingCreate()])
      .catch(cause => cause);
    harness.storage.isFull = false;
    await harness.engine.sync();

    expect(error).toBeInstanceOf(StorageWriteError);
    expect(harness.records.bookings).toEqual([]);
    expect(harness.api.appliedOperations).toEqual([]);
  });

  test('results that cannot be stored are requested again', async () => {
    const harness = await createHarnessWithWrites();
    harness.storage.isFull = true;
    await harness.engine.sync();
    const {error} = harness.state;
    harness.storage.isFull = false;

    await harness.engine.sync();

    expect(error).toBeInstanceOf(StorageWriteError);
    expectWritesAppliedOnce(harness);
  });

  test('a page that cannot be stored is pulled again', async () => {
    const harness = new EngineHarness({logs: [buildHuntLog()]});
    harness.storage.isFull = true;
    await harness.engine.sync();
    harness.storage.isFull = false;

    await harness.engine.sync();
    await harness.restartEngine();

    expect(harness.requests[1].params).toMatchObject({since: 0, logsSince: 0});
    expect(harness.records).toEqual(harness.api.records);
  });
});

test('a force-quit during a save stores none of its operations', async () => {
  const harness = await createSyncedHarness();
  harness.storage.remainingWriteCount = 0;
  const save = harness.engine.enqueueOperations([
    buildBookingCreate(),
    buildLogSave(),
  ]);
  await expect(save).rejects.toThrow(StorageWriteError);

  await harness.restartEngine();

  expect(harness.state.outbox).toEqual([]);
});

test.each(['/sync', '/changes'] as const)(
  'a force-quit while %s hangs loses and duplicates nothing',
  async path => {
    const harness = await createHarnessWithWrites();
    harness.engine.sync();
    await harness.holdNextResponse(path);

    await harness.restartEngine();
    await harness.engine.sync();

    expectWritesAppliedOnce(harness);
  },
);

test.each([
  ['the results', 0],
  ['the pulled page', 1],
  ['the emptied outbox index', 2],
  ['the removal of the entries', 3],
])(
  'a force-quit before storing %s loses and duplicates nothing',
  async (_step, writeCount) => {
    const harness = await createHarnessWithWrites();
    harness.storage.remainingWriteCount = writeCount;
    await harness.engine.sync();
    expect(harness.storage.isTerminated).toBe(true);

    await harness.restartEngine();
    expectWritesShownOnce(harness);
    await harness.engine.sync();

    expectWritesAppliedOnce(harness);
  },
);

test('a failed read is an error, and is not taken for an empty outbox', async () => {
  const {storage} = await createHarnessWithWrites();
  const harness = new EngineHarness({}, storage);
  const getItem = jest.spyOn(harness.storage, 'getItem');
  getItem.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  const write = harness.engine.enqueueOperations([buildLogSave({id: 'log-2'})]);
  await expect(write).rejects.toThrow('SQLITE_IOERR');
  await harness.engine.sync();

  expectWritesAppliedOnce(harness);
});
