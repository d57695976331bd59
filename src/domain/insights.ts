import {groupBy} from './collections';
import {
  compareByRate,
  countHuntsBy,
  countHuntsBySlot,
  sumCounts,
  type HuntCounts,
  type HuntGroup,
} from './huntCounts';
import type {HuntLog, Slot, Units, WindSector} from './records';
import {createSpeciesMatcher, groupBySpecies} from './species';
import {convertToClubUnits} from './units';
import {getSectorDegrees, getWindFromDeg, getWindSector} from './wind';

export const MIN_INSIGHT_LOG_COUNT = 3;
export const TEMPERATURE_BAND_WIDTHS: Record<Units, number> = {
  imperial: 10,
  metric: 5,
};
const HOURS_PER_DAY = 24;
// A band's lower bound that was typed in °F can read back from °C just below that bound.
const TEMPERATURE_EPSILON = 1e-9;

interface StandCounts extends HuntCounts {
  standId: string;
  slots: HuntGroup<Slot>[];
  bestSlot: HuntGroup<Slot>;
}

interface HourlySightings {
  /** Indexed by the hour of the day. */
  sightingCounts: number[];
  untimedSightingCount: number;
}

export interface Insights {
  totals: HuntCounts;
  /** Ordered by each stand's better slot, so that the best stand and slot is first. */
  stands: StandCounts[];
  /** Clockwise from north. */
  windSectors: HuntGroup<WindSector>[];
  /** Coldest first. A key is the band's inclusive lower bound in the club's unit. */
  temperatureBands: HuntGroup<number>[];
  hours: HourlySightings;
}

export interface SpeciesOption {
  key: string;
  name: string;
}

export function getTemperatureBand(tempC: number, units: Units): number {
  const bandWidth = TEMPERATURE_BAND_WIDTHS[units];
  const temperature = convertToClubUnits('temperature', tempC, units);
  return Math.floor(temperature / bandWidth + TEMPERATURE_EPSILON) * bandWidth;
}

function countByStand(logs: readonly HuntLog[]): StandCounts[] {
  return [...groupBy(logs, log => log.standId)]
    .map(([standId, standLogs]) => {
      const slots = countHuntsBySlot(standLogs);
      const [bestSlot] = [...slots].sort(compareByRate);
      return {standId, ...sumCounts(slots), slots, bestSlot};
    })
    .sort(
      (first, second) =>
        compareByRate(first.bestSlot, second.bestSlot) ||
        (first.standId < second.standId ? -1 : 1),
    );
}

function countByWindSector(logs: readonly HuntLog[]): HuntGroup<WindSector>[] {
  return countHuntsBy(logs, ({weather}) => {
    const windFromDeg = getWindFromDeg(weather);
    return windFromDeg === null ? null : getWindSector(windFromDeg);
  }).sort(
    (first, second) =>
      getSectorDegrees(first.key) - getSectorDegrees(second.key),
  );
}

function countByTemperatureBand(
  logs: readonly HuntLog[],
  units: Units,
): HuntGroup<number>[] {
  return countHuntsBy(logs, ({weather}) =>
    typeof weather?.tempC === 'number'
      ? getTemperatureBand(weather.tempC, units)
      : null,
  ).sort((first, second) => first.key - second.key);
}

function countByHour(logs: readonly HuntLog[]): HourlySightings {
  const sightingCounts = new Array<number>(HOURS_PER_DAY).fill(0);
  let untimedSightingCount = 0;
  for (const log of logs) {
    for (const {time, count} of log.sightings) {
      if (time) {
        sightingCounts[Number(time.slice(0, 2))] += count;
      } else {
        untimedSightingCount += count;
      }
    }
  }
  return {sightingCounts, untimedSightingCount};
}

export function computeInsights(
  logs: readonly HuntLog[],
  units: Units,
): Insights {
  const stands = countByStand(logs);
  return {
    totals: sumCounts(stands),
    stands,
    windSectors: countByWindSector(logs),
    temperatureBands: countByTemperatureBand(logs, units),
    hours: countByHour(logs),
  };
}

/** Returns the species that were seen or harvested, most frequent first. */
export function listSpeciesOptions(logs: readonly HuntLog[]): SpeciesOption[] {
  const entries: {species: string}[] = [];
  for (const log of logs) {
    entries.push(...log.sightings, ...log.harvests);
  }
  return groupBySpecies(entries).map(({key, name}) => ({key, name}));
}

/** Removes the sightings and harvests of other species. Every log remains, as a hunt. */
export function restrictToSpecies(
  logs: readonly HuntLog[],
  speciesKey: string,
): HuntLog[] {
  const hasSpeciesKey = createSpeciesMatcher(speciesKey);
  return logs.map(log => ({
    ...log,
    sightings: log.sightings.filter(hasSpeciesKey),
    harvests: log.harvests.filter(hasSpeciesKey),
  }));
}
