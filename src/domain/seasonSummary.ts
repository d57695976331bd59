import {countHuntsBySlot, sumSightings, type HuntGroup} from './huntCounts';
import {sumHuntDurationsMs} from './huntDuration';
import {computeInsights, type Insights} from './insights';
import {sortLogsNewestFirst} from './logs';
import type {Club, Harvest, HuntLog, Photo, Slot} from './records';
import {HOUR_MS} from './slots';
import {groupBySpecies} from './species';

export type SummarySubject =
  {standId: string; userId?: undefined} | {userId: string; standId?: undefined};

interface SpeciesCount {
  key: string;
  name: string;
  sightingCount: number;
}

export interface SeasonSummary extends Insights {
  durationHours: number;
  slots: HuntGroup<Slot>[];
  /** Most seen first. */
  species: SpeciesCount[];
  /** Newest first. */
  harvests: {harvest: Harvest; log: HuntLog}[];
  /** Newest first. */
  photos: Photo[];
}

export function filterBySubject(
  logs: readonly HuntLog[],
  {standId, userId}: SummarySubject,
): HuntLog[] {
  return logs.filter(log =>
    standId ? log.standId === standId : log.userId === userId,
  );
}

function countBySpecies(logs: readonly HuntLog[]): SpeciesCount[] {
  return groupBySpecies(logs.flatMap(log => log.sightings))
    .map(({key, name, entries}) => ({
      key,
      name,
      sightingCount: sumSightings(entries),
    }))
    .sort((first, second) => second.sightingCount - first.sightingCount);
}

/** `logs` are one member's or one stand's, within one season. */
export function computeSeasonSummary(
  logs: readonly HuntLog[],
  {units, timezone}: Pick<Club, 'units' | 'timezone'>,
): SeasonSummary {
  const listedLogs = sortLogsNewestFirst(
    logs.filter(log => log.harvests.length > 0 || log.photos.length > 0),
  );
  return {
    ...computeInsights(logs, units),
    durationHours: sumHuntDurationsMs(logs, timezone) / HOUR_MS,
    slots: countHuntsBySlot(logs),
    species: countBySpecies(logs),
    harvests: listedLogs.flatMap(log =>
      log.harvests.map(harvest => ({harvest, log})),
    ),
    photos: listedLogs.flatMap(log => log.photos),
  };
}
