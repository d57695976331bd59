/** Splits a club's tables into shards, so that every stored value stays below 500 KB. */

import {groupBy, splitIntoChunks} from '../domain/collections';
import type {ClubRecords} from '../domain/records';

type ShardedTables = Omit<ClubRecords, 'club' | 'role' | 'logs'>;

/** Rows by shard name, which has the form `table/index` or `table/date/index`. */
export type Shards = Map<string, unknown[]>;

// At the input limits, a stand's JSON takes up to 25 KB, and any other row's up to 1.3 KB.
const STANDS_PER_SHARD = 16;
const ROWS_PER_SHARD = 300;

function splitRows(
  namePrefix: string,
  rows: unknown[],
  maxRowCount = ROWS_PER_SHARD,
): [string, unknown[]][] {
  return splitIntoChunks(rows, maxRowCount).map((chunk, index) => [
    `${namePrefix}/${index}`,
    chunk,
  ]);
}

function splitRowsByDate(
  table: keyof ShardedTables,
  rows: {date: string}[],
): [string, unknown[]][] {
  return [...groupBy(rows, row => row.date)].flatMap(([date, dateRows]) =>
    splitRows(`${table}/${date}`, dateRows),
  );
}

export function splitIntoShards(tables: ShardedTables): Shards {
  return new Map([
    ...splitRows('boundary', [tables.boundary]),
    ...splitRows('members', tables.members),
    ...splitRows('stands', tables.stands, STANDS_PER_SHARD),
    ...splitRowsByDate('bookings', tables.bookings),
    ...splitRowsByDate('checkIns', tables.checkIns),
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
