import Award from 'iconsax-react-nativejs/dist/cjs/Award';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedRows} from '../../../components/PagedRows';
import {rankByHarvests, type HuntCounts} from '../../../domain/huntCounts';
import {useStandNames} from '../../../hooks/useClubRecords';
import {formatHuntCount} from '../../../i18n/huntCounts';
import {formatCount} from '../../../i18n/text';
import {BarFigure} from '../components/BarFigure';
import {ChartCard} from '../components/ChartCard';
import {StandRow} from '../components/StandRow';
import {Bar} from '../plots/Bar';
import type {StandChartProps} from './StandRateChart';

export function HarvestChart({insights, season}: StandChartProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.harvests'});
  const getStandName = useStandNames();
  const stands = rankByHarvests(insights.stands);
  const best = stands.at(0);
  const isTied = stands.at(1)?.harvestCount === best?.harvestCount;

  function describeHarvests({harvestCount, huntCount}: HuntCounts): string {
    return t('detail', {
      count: harvestCount,
      hunts: formatHuntCount(huntCount),
    });
  }

  return (
    <ChartCard
      title={t('title')}
      glyph={Award}
      finding={
        best
          ? t(isTied ? 'tie' : 'finding', {stand: getStandName(best.standId)})
          : t('none')
      }
      detail={best && describeHarvests(best)}
      huntCount={insights.totals.huntCount}>
      <PagedRows rows={stands}>
        {counts => (
          <StandRow
            key={counts.standId}
            standId={counts.standId}
            season={season}
            description={describeHarvests(counts)}
            figure={
              <BarFigure
                value={formatCount(counts.harvestCount)}
                basis={t('basis', {hunts: formatHuntCount(counts.huntCount)})}
              />
            }>
            <Bar
              value={counts.harvestCount}
              maxValue={stands[0].harvestCount}
            />
          </StandRow>
        )}
      </PagedRows>
    </ChartCard>
  );
}
