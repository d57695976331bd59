import {t} from 'i18next';
import {
  getMaxSightingRate,
  getSightingRate,
  MIN_SAMPLE_SIZE,
  type HuntCounts,
  type HuntGroup,
} from '../domain/huntCounts';
import {RECENT_DAY_COUNT, type RecentUse} from '../domain/recentUse';
import type {Slot} from '../domain/records';

/** "1,204", or "37.5". */
export function formatCount(value: number): string {
  return t('insights.counts.number', {value});
}

/** Sightings per hunt, rounded half up: "3.4". */
export function formatRate(counts: HuntCounts): string {
  return (Math.round(getSightingRate(counts) * 10) / 10).toFixed(1);
}

export function formatHuntCount(huntCount: number): string {
  return t('insights.counts.hunts', {count: huntCount});
}

/** "3.9 seen per hunt, over 17 hunts", or "no hunts". */
export function describeRate(counts: HuntCounts): string {
  return t('insights.counts.rate', {
    rate: formatRate(counts),
    count: counts.huntCount,
  });
}

/** "Last hunted 2 days ago, 5 sits in 14 days". */
export function describeRecentUse({
  daysSinceLastHunt,
  recentHuntCount,
}: RecentUse): string {
  if (daysSinceLastHunt === null) {
    return t('conditions.recentUse.never');
  }
  return t('conditions.recentUse.summary', {
    lastHunt: t('conditions.recentUse.lastHunt', {count: daysSinceLastHunt}),
    count: recentHuntCount,
    dayCount: RECENT_DAY_COUNT,
  });
}

/** "Morning: 4.1 seen per hunt, over 12 hunts. Afternoon: no hunts". */
export function describeSlotRates(slots: HuntGroup<Slot>[]): string {
  return slots
    .map(counts => `${t(`slots.long.${counts.key}`)}: ${describeRate(counts)}`)
    .join('. ');
}

/** Returns why `best` is not the group with the highest rate, or false if it is. */
export function describeSmallSamples(
  groups: HuntCounts[],
  best: HuntCounts | undefined,
): string | false {
  return (
    best !== undefined &&
    getSightingRate(best) < getMaxSightingRate(groups) &&
    t('insights.smallSamples', {min: MIN_SAMPLE_SIZE})
  );
}
