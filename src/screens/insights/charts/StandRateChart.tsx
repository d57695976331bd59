import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagedRows} from '../../../components/PagedRows';
import {findBestGroup, getMaxSightingRate} from '../../../domain/huntCounts';
import type {Insights} from '../../../domain/insights';
import {useStandNames} from '../../../hooks/useClubRecords';
import {
  describeRate,
  describeSlotRates,
  describeSmallSamples,
  formatHuntCount,
  formatRate,
} from '../../../i18n/huntCounts';
import {BarFigure} from '../components/BarFigure';
import {ChartCard} from '../components/ChartCard';
import {SlotBar} from '../components/SlotBar';
import {SlotLegend} from '../components/SlotLegend';
import {StandRow} from '../components/StandRow';

export interface StandChartProps {
  insights: Insights;
  season: number;
}

export function StandRateChart({insights, season}: StandChartProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.stands'});
  const getStandName = useStandNames();
  const standSlots = insights.stands.flatMap(({standId, slots}) =>
    slots.map(counts => ({...counts, standId})),
  );
  const best = findBestGroup(standSlots);
  const maxRate = getMaxSightingRate(standSlots);

  return (
    <ChartCard
      title={t('title')}
      glyph={Eye}
      legend={<SlotLegend />}
      finding={
        best && t(`finding.${best.key}`, {stand: getStandName(best.standId)})
      }
      detail={best && describeRate(best)}
      huntCount={insights.totals.huntCount}
      footnotes={[describeSmallSamples(standSlots, best)]}>
      <PagedRows rows={insights.stands}>
        {({standId, slots}) => (
          <StandRow
            key={standId}
            standId={standId}
            season={season}
            description={describeSlotRates(slots)}>
            {slots.map(group => (
              <View key={group.key} className="flex-row items-center gap-2">
                <View className="w-[58%]">
                  <SlotBar group={group} bestGroup={best} maxRate={maxRate} />
                </View>
                <BarFigure
                  value={formatRate(group)}
                  basis={formatHuntCount(group.huntCount)}
                  className="flex-1 flex-wrap"
                />
              </View>
            ))}
          </StandRow>
        )}
      </PagedRows>
    </ChartCard>
  );
}
