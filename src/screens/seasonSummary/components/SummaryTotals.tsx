import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {SeasonSummary} from '../../../domain/seasonSummary';
import {TotalFigure} from '../../insights/components/TotalFigure';

export function SummaryTotals({summary}: {summary: SeasonSummary}): ReactNode {
  const {huntCount, sightingCount, harvestCount} = summary.totals;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2 border-t border-border pt-3">
      <TotalFigure name="hunts" value={huntCount} />
      <TotalFigure name="hours" value={summary.durationHours} />
      <TotalFigure name="seen" value={sightingCount} />
      <TotalFigure name="harvests" value={harvestCount} />
    </View>
  );
}
