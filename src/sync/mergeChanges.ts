import {upsertRows} from '../domain/collections';
import type {ClubRecords} from '../domain/records';
import {addDays} from '../domain/slots';
import type {Changes} from '../services/sync';

// The server sends 7 days of history. One more day covers any offset from UTC.
const RETENTION_DAYS = 8;

export type ClubTables = Omit<ClubRecords, 'logs'>;

function mergeRows<Row extends {id: string}>(
  rows: Row[],
  changedRows: Row[],
  shouldKeep: (row: Row) => boolean,
): Row[] {
  return changedRows.length === 0
    ? rows
    : upsertRows(rows, changedRows).filter(shouldKeep);
}

/** Merges a page into `tables`, or starts from the page when `tables` is null. */
export function mergeChanges(
  tables: ClubTables | null,
  changes: Changes,
): ClubTables {
  const club = changes.club ?? tables?.club;
  if (!club) {
    throw new Error('the first /changes page has club=null');
  }
  const minDate = addDays(changes.serverTime.slice(0, 10), -RETENTION_DAYS);
  return {
    club,
    role: changes.role,
    boundary: changes.boundary ?? tables?.boundary ?? null,
    members: upsertRows(tables?.members ?? [], changes.members),
    stands: upsertRows(tables?.stands ?? [], changes.stands),
    bookings: mergeRows(
      tables?.bookings ?? [],
      changes.bookings,
      booking => booking.status === 'confirmed' && booking.date >= minDate,
    ),
    checkIns: mergeRows(
      tables?.checkIns ?? [],
      changes.checkIns,
      checkIn => checkIn.checkedOutAt === null || checkIn.date >= minDate,
    ),
  };
}
