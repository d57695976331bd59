import Wind from 'iconsax-react-nativejs/dist/cjs/Wind';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {findBestGroup} from '../../../domain/huntCounts';
import type {Insights} from '../../../domain/insights';
import {WeatherChartCard} from '../components/WeatherChartCard';
import {WindRose} from '../plots/WindRose';

export function WindChart({insights}: {insights: Insights}): ReactNode {
  const {t} = useTranslation();
  const {windSectors, totals} = insights;
  const best = findBestGroup(windSectors);
  return (
    <WeatherChartCard
      quantity="wind"
      glyph={Wind}
      finding={
        best &&
        t('insights.wind.finding', {direction: t(`directions.${best.key}`)})
      }
      groups={windSectors}
      bestGroup={best}
      totalHuntCount={totals.huntCount}
      formatKey={sector => t('insights.wind.sector', {sector})}>
      <WindRose
        sectors={windSectors}
        bestSector={best}
        accessibilityLabel={t('insights.wind.chartLabel')}
      />
    </WeatherChartCard>
  );
}
