import {t} from 'i18next';
import {
  getSightingRate,
  isExcludedFromBest,
  MIN_SAMPLE_SIZE,
  type HuntCounts,
  type HuntGroup,
} from '../domain/huntCounts';
import type {Slot} from '../domain/records';

/** Sightings per hunt, rounded half up: "3.4". Without a hunt it is a dash. */
export function formatRate(counts: HuntCounts): string {
  return counts.huntCount === 0
    ? '–'
    : (Math.round(getSightingRate(counts) * 10) / 10).toFixed(1);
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

/** "Morning: 4.1 seen per hunt, over 12 hunts. Afternoon: no hunts". */
export function describeSlotRates(slots: HuntGroup<Slot>[]): string {
  return slots
    .map(counts => `${t(`slots.long.${counts.key}`)}: ${describeRate(counts)}`)
    .join('. ');
}

/** Explains a chart's outlined groups, or returns false if it has none. */
export function describeSmallSamples(
  groups: HuntCounts[],
  bestGroup: HuntCounts | undefined,
): string | false {
  return (
    groups.some(group => isExcludedFromBest(group, bestGroup)) &&
    t('insights.smallSamples', {min: MIN_SAMPLE_SIZE})
  );
}
