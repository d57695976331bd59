import {
  buildBooking,
  buildClubRecords,
  buildHuntLog,
  NOW,
} from '../../test/builders';
import {MemoryStorage} from '../../test/fakes/MemoryStorage';
import type {Changes} from '../services/sync';
import {Replica} from './Replica';
import {ScopedStorage} from './ScopedStorage';

const BOOKING = buildBooking();
const LOG = buildHuntLog();

function savePage(replica: Replica, fields: Partial<Changes>) {
  const changes: Changes = {
    ...buildClubRecords({boundary: null, members: [], stands: []}),
    epoch: 'epoch-1',
    cursor: 1,
    logsCursor: 1,
    hasMore: false,
    serverTime: NOW,
    ...fields,
  };
  const timing = {syncedAtMs: 0, clockOffsetMs: 0};
  return replica.savePage(changes, timing, replica.header === null);
}

/** Returns a replica as it is after a launch, before its logs are loaded. */
async function loadStoredReplica() {
  const storage = new MemoryStorage();
  await savePage(
    new Replica(new ScopedStorage(storage, '')),
    buildClubRecords({bookings: [BOOKING], logs: [LOG]}),
  );
  jest.spyOn(storage, 'getAllKeys');
  const replica = new Replica(new ScopedStorage(storage, ''));
  await replica.load();
  return {replica, storage};
}

test('a launch reads no log and scans no keys', async () => {
  const {replica, storage} = await loadStoredReplica();

  expect(replica.getRecords()).toMatchObject({bookings: [BOOKING], logs: []});
  expect(storage.getAllKeys).not.toHaveBeenCalled();
});

test('a page is stored in one write of its header and its changed values', async () => {
  const {replica, storage} = await loadStoredReplica();
  const setMany = jest.spyOn(storage, 'setMany');

  await savePage(replica, {
    bookings: [buildBooking({date: '2026-11-20'})],
    logs: [buildHuntLog({id: 'new-log'})],
  });

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['header', 'bookings/2026-11-20/0', 'logs/1/new-log'],
  ]);
});

test("cancelling a day's last booking removes its shard", async () => {
  const {replica, storage} = await loadStoredReplica();

  await savePage(replica, {bookings: [{...BOOKING, status: 'cancelled'}]});

  expect((await storage.getAllKeys()).join()).not.toContain('bookings/');
});

test('bookings older than 8 days are dropped', async () => {
  const {replica} = await loadStoredReplica();

  await savePage(replica, {
    bookings: [buildBooking({date: '2026-11-15'})],
    serverTime: '2026-11-23T12:00:00Z',
  });

  expect(replica.getRecords()?.bookings).toMatchObject([{date: '2026-11-15'}]);
});

test('a slow read of the logs does not restore a log that a pull deleted', async () => {
  const {replica, storage} = await loadStoredReplica();
  const outdatedValues = Object.fromEntries(storage.values);
  jest.spyOn(storage, 'getMany').mockImplementation(async () => {
    await savePage(replica, {logs: [{...LOG, deleted: true}]});
    return outdatedValues;
  });

  await replica.loadLogs();

  expect(storage.getMany).toHaveBeenCalledTimes(1);
  expect(replica.getRecords()?.logs).toEqual([]);
});
