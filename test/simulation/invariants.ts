import {indexById} from '../../src/domain/collections';
import type {ClubRecords} from '../../src/domain/records';
import {getSlotKey} from '../../src/domain/slots';
import type {Changes, Operation} from '../../src/services/sync';
import {isRejected} from '../../src/sync/Outbox';
import {listOperationEffects, listStoredEffects} from './effects';
import {sortById} from './Random';
import type {Outcome} from './runSimulation';

function sortTables(records: ClubRecords | Changes) {
  return {
    club: records.club,
    role: records.role,
    boundary: records.boundary,
    members: sortById(records.members),
    stands: sortById(records.stands),
    bookings: sortById(records.bookings),
    checkIns: sortById(records.checkIns),
    logs: sortById(records.logs),
  };
}

function listConfirmedBookings({bookings}: Changes) {
  return bookings.filter(booking => booking.status === 'confirmed');
}

/** Returns each operation with that result once, in the order of its first arrival. */
function listOperationsByStatus(
  {deliveries}: Outcome,
  status: 'applied' | 'rejected',
): Operation[] {
  const operations = deliveries
    .filter(({result}) => result.status === status)
    .map(({operation}) => operation);
  return [...indexById(operations).values()];
}

function listDuplicates(keys: string[]) {
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

function listStandAndLogIds({stands, logs}: ClubRecords | Changes) {
  return [...stands, ...logs.filter(log => !log.deleted)].map(row => row.id);
}

/** Each invariant throws if `outcome` violates it. */
export const INVARIANTS = {
  "every replica converges on the server's records": ({devices}) => {
    for (const {records, snapshot} of devices) {
      expect(sortTables(records)).toEqual(
        sortTables({
          ...snapshot,
          bookings: listConfirmedBookings(snapshot),
          logs: snapshot.logs.filter(log => !log.deleted),
        }),
      );
    }
  },

  'a restart shows the same records': ({devices}) => {
    for (const {records, recordsAfterRestart} of devices) {
      expect(sortTables(recordsAfterRestart)).toEqual(sortTables(records));
    }
  },

  'no stand has two confirmed bookings in a slot': ({devices}) => {
    const keys = listConfirmedBookings(devices[0].snapshot).map(
      booking => `${booking.standId}/${getSlotKey(booking)}`,
    );
    expect(listDuplicates(keys)).toEqual([]);
  },

  'no member has two confirmed bookings in a slot': ({devices}) => {
    const keys = listConfirmedBookings(devices[0].snapshot).map(
      booking => `${booking.userId}/${getSlotKey(booking)}`,
    );
    expect(listDuplicates(keys)).toEqual([]);
  },

  'no member has two open check-ins': ({devices}) => {
    const userIds = devices[0].snapshot.checkIns
      .filter(checkIn => checkIn.endedAt === null)
      .map(checkIn => checkIn.userId);
    expect(listDuplicates(userIds)).toEqual([]);
  },

  "every saved write reaches the server, in its device's order": outcome => {
    const arrivals = indexById(
      outcome.deliveries.map(({operation}) => operation),
    );
    for (const {device} of outcome.devices) {
      const savedById = indexById(device.savedOperations);
      expect(
        [...arrivals.values()].filter(({id}) => savedById.has(id)),
      ).toEqual(device.savedOperations);
    }
  },

  'only saved writes reach the server': ({devices, deliveries}) => {
    const savedById = indexById(
      devices.flatMap(({device}) => device.savedOperations),
    );
    expect(
      deliveries.filter(({operation}) => !savedById.has(operation.id)),
    ).toEqual([]);
  },

  'every replay of a write gets the same result': ({deliveries}) => {
    const results = deliveries.map(({result}) => result);
    const lastResultsById = indexById(results);
    expect(results.map(({id}) => lastResultsById.get(id))).toEqual(results);
  },

  'every applied write takes effect once': outcome => {
    const expectedEffects = new Map(
      listOperationsByStatus(outcome, 'applied').flatMap(listOperationEffects),
    );
    const storedEffects = new Map(
      listStoredEffects(outcome.devices[0].snapshot),
    );
    expect(
      [...expectedEffects.keys()].map(key => [key, storedEffects.get(key)]),
    ).toEqual([...expectedEffects]);
  },

  'exactly the rejected writes are shown as rejected': outcome => {
    const shownIds = outcome.devices.flatMap(({device}) => [
      ...device.shownRejectionIds,
    ]);
    const rejectedIds = listOperationsByStatus(outcome, 'rejected').map(
      ({id}) => id,
    );
    expect(shownIds.toSorted()).toEqual(rejectedIds.toSorted());
  },

  'every outbox ends with nothing but rejections': ({devices}) => {
    const entries = devices.flatMap(({outbox}) => outbox);
    expect(entries.filter(entry => !isRejected(entry))).toEqual([]);
  },

  'a shown stand or log disappears only after a deletion': ({devices}) => {
    for (const {device, snapshot} of devices) {
      const shownIdLists = [...device.shownRecords].map(listStandAndLogIds);
      const disappearedIds = listStandAndLogIds(snapshot).filter(id =>
        shownIdLists.some(
          (ids, index) =>
            !ids.includes(id) && shownIdLists[index - 1]?.includes(id),
        ),
      );
      // The device's own deletion hides a log until the server rejects it.
      const deletedIds = device.savedOperations.flatMap(({type, payload}) =>
        type === 'log.delete' ? payload.id : [],
      );
      expect(disappearedIds.filter(id => !deletedIds.includes(id))).toEqual([]);
    }
  },

  "every corrected clock ends within 1 s of the server's": ({devices}) => {
    for (const {clockErrorMs} of devices) {
      expect(Math.abs(clockErrorMs)).toBeLessThanOrEqual(1000);
    }
  },
} satisfies Record<string, (outcome: Outcome) => void>;

export type InvariantName = keyof typeof INVARIANTS;
