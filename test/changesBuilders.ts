import type {Changes} from '../src/services/sync';
import {buildClubRecords, NOW} from './builders';

/** Returns a last page of `/changes` that has no rows, except those in `fields`. */
export function buildChanges(fields: Partial<Changes>): Changes {
  return {
    ...buildClubRecords({boundary: null, members: [], stands: []}),
    epoch: 'epoch-1',
    cursor: 1,
    logsCursor: 1,
    hasMore: false,
    serverTime: NOW,
    ...fields,
  };
}
