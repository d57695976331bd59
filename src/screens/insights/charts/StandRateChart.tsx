import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedRows} from '../../../components/PagedRows';
import {findBestGroup, getMaxSightingRate} from '../../../domain/huntCounts';
import type {Insights} from '../../../domain/insights';
import {useStandNames} from '../../../hooks/useClubRecords';
import {
  describeRate,
  describeSlotRates,
  describeSmallSamples,
} from '../../../i18n/huntCounts';
import {ChartCard} from '../components/ChartCard';
import {SlotBars, SlotLegend} from '../components/SlotBars';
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
            <SlotBars slots={slots} maxRate={maxRate} />
          </StandRow>
        )}
      </PagedRows>
    </ChartCard>
  );
}
