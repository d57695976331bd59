import {
  buildBooking,
  buildClubRecords,
  buildHuntLog,
} from '../../test/builders';
import {MemoryStorage} from '../../test/fakes/MemoryStorage';
import {buildChanges} from '../../test/syncBuilders';
import type {Changes} from '../services/sync';
import {Replica} from './Replica';
import {ScopedStorage} from './ScopedStorage';

const BOOKING = buildBooking();
const LOG = buildHuntLog();

function savePage(replica: Replica, fields: Partial<Changes>) {
  const timing = {syncedAtMs: 0, clockOffsetMs: 0};
  return replica.savePage(
    buildChanges(fields),
    timing,
    replica.header === null,
  );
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

test('a launch reads no log', async () => {
  const {replica} = await loadStoredReplica();

  expect(replica.getRecords()).toMatchObject({bookings: [BOOKING], logs: []});
});

test('a launch scans no keys', async () => {
  const {storage} = await loadStoredReplica();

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
