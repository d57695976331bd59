import {listFreeStands} from './bookings';
import {
  countHunts,
  getSightingRate,
  hasMinSampleSize,
  type HuntCounts,
} from './huntCounts';
import {getRecentUse, type RecentUse} from './recentUse';
import type {HuntLog, Stand} from './records';
import type {DateSlot} from './slots';
import type {SlotIndex} from './slotStatus';
import {rateWind, type WindRating} from './wind';

// An unrated wind may be good, so it precedes a wind that is known to be poor.
const WIND_RATING_ORDER = ['good', 'marginal', null, 'poor'];

export interface RankedStand extends RecentUse {
  stand: Stand;
  windRating: WindRating | null;
  /** The stand's hunts in the slot, over all seasons. */
  slotCounts: HuntCounts;
}

interface RankingInput {
  stands: Stand[];
  logsByStandId: ReadonlyMap<string, readonly HuntLog[]>;
  slotIndex: SlotIndex;
  dateSlot: DateSlot;
  windFromDeg: number | null;
  today: string;
}

function getRateSortKey({slotCounts}: RankedStand): number {
  return hasMinSampleSize(slotCounts) ? getSightingRate(slotCounts) : -1;
}

function getRecencySortKey({daysSinceLastHunt}: RankedStand): number {
  return daysSinceLastHunt ?? Number.MAX_SAFE_INTEGER;
}

function compareStands(first: RankedStand, second: RankedStand): number {
  return (
    WIND_RATING_ORDER.indexOf(first.windRating) -
      WIND_RATING_ORDER.indexOf(second.windRating) ||
    getRateSortKey(second) - getRateSortKey(first) ||
    getRecencySortKey(second) - getRecencySortKey(first)
  );
}

/**
 * Orders the free stands by wind rating, then sightings per hunt in the slot, then days since the
 * last hunt. Ties keep the order of `stands`.
 */
export function rankAvailableStands({
  stands,
  logsByStandId,
  slotIndex,
  dateSlot,
  windFromDeg,
  today,
}: RankingInput): RankedStand[] {
  return listFreeStands(stands, slotIndex, dateSlot)
    .map(stand => {
      const logs = logsByStandId.get(stand.id) ?? [];
      return {
        stand,
        windRating: rateWind(stand.preferredWindSectors, windFromDeg),
        slotCounts: countHunts(logs.filter(log => log.slot === dateSlot.slot)),
        ...getRecentUse(logs, today),
      };
    })
    .sort(compareStands);
}
