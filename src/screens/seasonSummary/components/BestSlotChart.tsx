import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findBestGroup, getMaxSightingRate} from '../../../domain/huntCounts';
import type {SeasonSummary} from '../../../domain/seasonSummary';
import {
  describeRate,
  describeSlotRates,
  describeSmallSamples,
} from '../../../i18n/huntCounts';
import {ChartCard} from '../../insights/components/ChartCard';
import {SlotBars, SlotLegend} from '../../insights/components/SlotBars';

export function BestSlotChart({summary}: {summary: SeasonSummary}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'seasonSummary.bestSlot',
  });
  const {slots, totals} = summary;
  const best = findBestGroup(slots);
  return (
    <ChartCard
      title={t('title')}
      legend={<SlotLegend />}
      finding={best && t(best.key)}
      detail={best && describeRate(best)}
      huntCount={totals.huntCount}
      footnotes={[describeSmallSamples(slots, best)]}>
      <View accessible role="img" aria-label={describeSlotRates(slots)}>
        <SlotBars slots={slots} maxRate={getMaxSightingRate(slots)} />
      </View>
    </ChartCard>
  );
}
