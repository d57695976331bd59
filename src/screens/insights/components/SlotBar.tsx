import type {ReactNode} from 'react';
import {
  getSightingRate,
  isExcludedFromBest,
  type HuntCounts,
  type HuntGroup,
} from '../../../domain/huntCounts';
import type {Slot} from '../../../domain/records';
import {Bar} from '../plots/Bar';

interface SlotBarProps {
  group: HuntGroup<Slot>;
  bestGroup?: HuntCounts;
  maxRate: number;
}

/** A slot's sightings per hunt, in the slot's color. */
export function SlotBar({group, bestGroup, maxRate}: SlotBarProps): ReactNode {
  return (
    <Bar
      value={getSightingRate(group)}
      maxValue={maxRate}
      color={`chart-${group.key}`}
      isOutlined={isExcludedFromBest(group, bestGroup)}
    />
  );
}
