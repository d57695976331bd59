import type {HuntLog} from '../src/domain/records';
import {buildHuntLog, buildSighting} from './builders';

/** Returns one log for each of `sightingCounts`. A count of 0 is a hunt without sightings. */
export function buildHunts(
  sightingCounts: number[],
  fields: Partial<HuntLog> = {},
): HuntLog[] {
  return sightingCounts.map(count =>
    buildHuntLog({
      sightings: count > 0 ? [buildSighting({count})] : [],
      ...fields,
    }),
  );
}
