import {
  buildBooking,
  buildCheckIn,
  buildHuntLog,
  OTHER_USER_ID,
} from '../../test/builders';
import {
  createSyncedHarness,
  type EngineHarness,
} from '../../test/EngineHarness';
import {NETWORK_FAULTS} from '../../test/networkFaults';
import {buildBookingCreate} from '../../test/syncBuilders';
import type {ClubRecords} from '../domain/records';

const OWN_LOG = buildHuntLog({id: 'own-log', notes: 'Two does at dawn'});
const EARLIER_LOG = {
  ...OWN_LOG,
  notes: null,
  updatedAt: '2026-11-13T15:00:00Z',
};

function restoreBackup({api}: EngineHarness, records: Partial<ClubRecords>) {
  api.records = {...api.records, ...records};
  api.epoch += '-restored';
}

test('a new epoch replaces the replica', async () => {
  const harness = await createSyncedHarness({
    bookings: [buildBooking()],
    logs: [buildHuntLog({userId: OTHER_USER_ID})],
  });
  restoreBackup(harness, {bookings: [], logs: []});

  await harness.engine.sync();

  expect(harness.requests.map(({params}) => params.since)).toEqual([1, 0]);
  expect(harness.records).toMatchObject({bookings: [], logs: []});
});

test('a rebuild leaves no purged text in storage', async () => {
  const harness = await createSyncedHarness({
    logs: [buildHuntLog({userId: OTHER_USER_ID, notes: 'Purged text'})],
  });
  restoreBackup(harness, {logs: []});

  await harness.engine.sync();

  expect([...harness.storage.values.values()].join()).not.toContain('Purged');
});

test('a new role replaces the replica', async () => {
  const checkIn = buildCheckIn({userId: OTHER_USER_ID});
  const harness = await createSyncedHarness({
    role: 'admin',
    checkIns: [{...checkIn, lat: 38, lng: -79}],
  });
  Object.assign(harness.api.records, {role: 'member', checkIns: [checkIn]});

  await harness.engine.sync();

  expect(harness.requests.map(({params}) => params.since)).toEqual([1, 0]);
  expect(harness.records).toMatchObject({
    role: 'member',
    checkIns: [{lat: null}],
  });
});

test('a cursor below the stored one replaces the replica', async () => {
  const harness = await createSyncedHarness({bookings: [buildBooking()]});
  harness.api.records.bookings = [];
  // Without logs, the paged route's cursor is 0.
  harness.enableLogPaging();

  await harness.engine.sync();

  expect(harness.records.bookings).toEqual([]);
});

test('the old replica stays shown until the first new page is stored', async () => {
  const harness = await createSyncedHarness({logs: [OWN_LOG]});
  const {records} = harness;
  restoreBackup(harness, {logs: []});
  const sync = harness.engine.sync();
  const releaseResponse = await harness.holdNextResponse('/changes');

  harness.api.isUnavailable = true;
  releaseResponse();
  await sync;
  await harness.restartEngine();

  expect(harness.records).toEqual(records);
});

test('a rebuild keeps the unsent operations', async () => {
  const harness = await createSyncedHarness({
    bookings: [buildBooking({slot: 'pm'})],
  });
  await harness.engine.enqueueOperations([buildBookingCreate()]);
  harness.adaptersByPath['/sync'] = NETWORK_FAULTS['a 503'];
  restoreBackup(harness, {bookings: []});

  await harness.engine.sync();

  expect(harness.records.bookings).toMatchObject([{isPending: true}]);
});

test('a rebuild sends an applied operation again if its effect was never pulled', async () => {
  const harness = await createSyncedHarness();
  await harness.engine.enqueueOperations([buildBookingCreate()]);
  const sync = harness.engine.sync();
  const releaseResponse = await harness.holdNextResponse('/sync');

  restoreBackup(harness, {bookings: []});
  releaseResponse();
  await sync;

  expect(harness.listRequestPaths()).toEqual([
    '/sync',
    '/changes',
    '/sync',
    '/changes',
  ]);
  expect(harness.requests[2].data).toBe(harness.requests[0].data);
});

describe("recovery of the user's logs", () => {
  test.each([
    ['a log that the server lacks', []],
    ['an edit that the server lacks', [EARLIER_LOG]],
  ])('sends %s', async (_description, logs) => {
    const harness = await createSyncedHarness({logs: [OWN_LOG]});
    restoreBackup(harness, {logs});

    await harness.engine.sync();

    expect(harness.api.records.logs).toMatchObject([OWN_LOG]);
    expect(harness.state.outbox).toEqual([]);
  });

  test('sends a deletion that the server lacks', async () => {
    const harness = await createSyncedHarness({
      logs: [{...OWN_LOG, deleted: true}],
    });
    restoreBackup(harness, {logs: [OWN_LOG]});

    await harness.engine.sync();

    expect(harness.api.records.logs).toMatchObject([{deleted: true}]);
  });

  test.each([
    ['the same log', OWN_LOG, [OWN_LOG]],
    ['a later edit', EARLIER_LOG, [OWN_LOG]],
    ['a deletion', OWN_LOG, [{...EARLIER_LOG, deleted: true}]],
    ['no row of a deleted log', {...OWN_LOG, deleted: true}, []],
  ])(
    'sends nothing if the server has %s',
    async (_description, storedLog, logs) => {
      const harness = await createSyncedHarness({logs: [storedLog]});
      restoreBackup(harness, {logs});

      await harness.engine.sync();

      expect(harness.listRequestPaths()).toEqual(['/changes', '/changes']);
    },
  );

  test('skips a log whose deletion is in the outbox', async () => {
    const harness = await createSyncedHarness({logs: [OWN_LOG]});
    await harness.engine.enqueueOperations([
      {type: 'log.delete', payload: {id: 'own-log'}},
    ]);
    restoreBackup(harness, {logs: []});
    harness.api.rejectionCode = 'not_found';

    await harness.engine.sync();

    expect(harness.state.outbox).toMatchObject([
      {operation: {type: 'log.delete'}},
    ]);
  });

  test('waits for the last page', async () => {
    const harness = await createSyncedHarness({
      logs: [buildHuntLog(), OWN_LOG],
    });
    harness.enableLogPaging();
    restoreBackup(harness, {});

    await harness.engine.sync();

    expect(harness.listRequestPaths()).toEqual([
      '/changes',
      '/changes',
      '/changes',
    ]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'sends a log once despite a force-quit after %i storage writes',
    async writeCount => {
      const harness = await createSyncedHarness({logs: [OWN_LOG]});
      restoreBackup(harness, {logs: []});
      harness.storage.remainingWriteCount = writeCount;
      await harness.engine.sync();
      expect(harness.storage.isTerminated).toBe(true);

      await harness.restartEngine();
      // A pull completes before the queued log is sent.
      harness.adaptersByPath['/sync'] = NETWORK_FAULTS['a 503'];
      await harness.engine.sync();
      harness.adaptersByPath = {};
      await harness.engine.sync();

      expect(harness.api.appliedOperations).toHaveLength(1);
      expect(harness.records.logs).toMatchObject([OWN_LOG]);
      expect(await harness.engine.storage.listNames('logs/')).toEqual([
        'logs/2/own-log',
      ]);
    },
  );
});
