import {groupBy} from './collections';
import type {HuntLog, Sighting, Slot} from './records';
import {SLOTS} from './slots';

/** A rate over fewer hunts is shown, but never outranks a rate over this many. */
export const MIN_SAMPLE_SIZE = 3;

export interface HuntCounts {
  huntCount: number;
  /** The number of animals, not of sighting rows. */
  sightingCount: number;
  harvestCount: number;
}

export interface HuntGroup<Key> extends HuntCounts {
  key: Key;
}

export function sumSightings(sightings: readonly Sighting[]): number {
  return sightings.reduce((total, sighting) => total + sighting.count, 0);
}

export function countHunts(logs: readonly HuntLog[]): HuntCounts {
  let sightingCount = 0;
  let harvestCount = 0;
  for (const log of logs) {
    sightingCount += sumSightings(log.sightings);
    harvestCount += log.harvests.length;
  }
  return {huntCount: logs.length, sightingCount, harvestCount};
}

export function sumCounts(groups: readonly HuntCounts[]): HuntCounts {
  const totals = {huntCount: 0, sightingCount: 0, harvestCount: 0};
  for (const group of groups) {
    totals.huntCount += group.huntCount;
    totals.sightingCount += group.sightingCount;
    totals.harvestCount += group.harvestCount;
  }
  return totals;
}

/** Omits the logs for which `getKey` returns null. */
export function countHuntsBy<Key>(
  logs: readonly HuntLog[],
  getKey: (log: HuntLog) => Key | null,
): HuntGroup<Key>[] {
  return [...groupBy(logs, getKey)].flatMap(([key, groupLogs]) =>
    key === null ? [] : [{key, ...countHunts(groupLogs)}],
  );
}

/** Returns both slots, including one without a hunt. */
export function countHuntsBySlot(logs: readonly HuntLog[]): HuntGroup<Slot>[] {
  return SLOTS.map(slot => ({
    key: slot,
    ...countHunts(logs.filter(log => log.slot === slot)),
  }));
}

/** Returns sightings per hunt, or 0 without a hunt. */
export function getSightingRate({
  sightingCount,
  huntCount,
}: HuntCounts): number {
  return huntCount === 0 ? 0 : sightingCount / huntCount;
}

export function getMaxSightingRate(groups: readonly HuntCounts[]): number {
  return Math.max(0, ...groups.map(getSightingRate));
}

export function hasMinSampleSize({huntCount}: HuntCounts): boolean {
  return huntCount >= MIN_SAMPLE_SIZE;
}

/** Orders by descending rate. Groups below `MIN_SAMPLE_SIZE` follow, then those without a sighting. */
export function compareByRate(first: HuntCounts, second: HuntCounts): number {
  return (
    Number(second.sightingCount > 0) - Number(first.sightingCount > 0) ||
    Number(hasMinSampleSize(second)) - Number(hasMinSampleSize(first)) ||
    getSightingRate(second) - getSightingRate(first) ||
    second.huntCount - first.huntCount
  );
}

/** Returns undefined if no group has a sighting. */
export function findBestGroup<Group extends HuntCounts>(
  groups: readonly Group[],
): Group | undefined {
  return groups.filter(group => group.sightingCount > 0).sort(compareByRate)[0];
}

/** True if `group` has sightings, but too few hunts to be compared with `bestGroup`. */
export function isExcludedFromBest(
  group: HuntCounts,
  bestGroup: HuntCounts | undefined,
): boolean {
  return (
    bestGroup !== undefined &&
    hasMinSampleSize(bestGroup) &&
    !hasMinSampleSize(group) &&
    group.sightingCount > 0
  );
}

/** Returns the groups that have a harvest: most harvests first, then fewest hunts. */
export function rankByHarvests<Group extends HuntCounts>(
  groups: readonly Group[],
): Group[] {
  return groups
    .filter(group => group.harvestCount > 0)
    .sort(
      (first, second) =>
        second.harvestCount - first.harvestCount ||
        first.huntCount - second.huntCount,
    );
}
