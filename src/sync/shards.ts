/** Splits a club's tables into shards, so that every stored value stays below 500 KB. */

import {groupBy} from '../domain/collections';
import type {ClubRecords} from '../domain/records';
import {getSlotKey} from '../domain/slots';

type ShardedTables = Omit<ClubRecords, 'club' | 'role' | 'logs'>;

/** Rows by shard name, which has the form `table/partition`. */
export type Shards = Map<string, unknown[]>;

export function splitIntoShards(tables: ShardedTables): Shards {
  return new Map<string, unknown[]>([
    ['boundary/all', [tables.boundary]],
    ...groupBy(tables.members, member => `members/${member.id.slice(0, 1)}`),
    ...groupBy(tables.stands, stand => `stands/${stand.id.slice(0, 2)}`),
    ...groupBy(tables.bookings, booking => `bookings/${getSlotKey(booking)}`),
    ...groupBy(tables.checkIns, checkIn => `checkIns/${checkIn.date}`),
  ]);
}

export function joinShards(shards: Shards): ShardedTables {
  function listRows<Row>(table: keyof ShardedTables): Row[] {
    return [...shards].flatMap(([name, rows]) =>
      name.startsWith(`${table}/`) ? (rows as Row[]) : [],
    );
  }
  return {
    boundary: listRows<ShardedTables['boundary']>('boundary')[0],
    members: listRows('members'),
    stands: listRows('stands'),
    bookings: listRows('bookings'),
    checkIns: listRows('checkIns'),
  };
}

/** Compares rows by identity: merging a page replaces exactly the rows that changed. */
export function listChangedShards(
  previous: Shards,
  next: Shards,
): [string, unknown[]][] {
  return [...next].filter(([name, rows]) => {
    const previousRows = previous.get(name);
    return (
      previousRows?.length !== rows.length ||
      rows.some((row, index) => row !== previousRows[index])
    );
  });
}
