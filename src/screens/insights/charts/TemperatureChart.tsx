import CloudSunny from 'iconsax-react-nativejs/dist/cjs/CloudSunny';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  findBestGroup,
  getSightingRate,
  type HuntGroup,
} from '../../../domain/huntCounts';
import {TEMPERATURE_BAND_WIDTHS, type Insights} from '../../../domain/insights';
import {useClub} from '../../../hooks/useClubRecords';
import {formatRate} from '../../../i18n/huntCounts';
import {getUnitSymbol} from '../../../i18n/units';
import {WeatherChartCard} from '../components/WeatherChartCard';
import {Histogram} from '../plots/Histogram';
import {getGroupMarkStyle} from '../plots/markStyles';

const MIN_BIN_COUNT = 5;
const MAX_LABEL_COUNT = 8;

/** Returns consecutive band edges that cover `bands`, padded to at least `MIN_BIN_COUNT` bins. */
function listEdges(bands: HuntGroup<number>[], bandWidth: number): number[] {
  const minKey = bands.at(0)?.key ?? 0;
  const maxKey = bands.at(-1)?.key ?? 0;
  const binCount = (maxKey - minKey) / bandWidth + 1;
  const padding = Math.max(Math.ceil((MIN_BIN_COUNT - binCount) / 2), 0);
  return Array.from(
    {length: binCount + 2 * padding + 1},
    (_, index) => minKey + (index - padding) * bandWidth,
  );
}

export function TemperatureChart({insights}: {insights: Insights}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'insights.temperature',
  });
  const {units} = useClub();
  const bands = insights.temperatureBands;
  const best = findBestGroup(bands);
  const bandWidth = TEMPERATURE_BAND_WIDTHS[units];
  const edges = listEdges(bands, bandWidth);
  const labelInterval = Math.ceil(edges.length / MAX_LABEL_COUNT);

  function formatBand(min: number): string {
    const unit = getUnitSymbol('temperature', units);
    return t('band', {min, max: min + bandWidth, unit});
  }

  return (
    <WeatherChartCard
      quantity="temperature"
      glyph={CloudSunny}
      finding={best && t('finding', {band: formatBand(best.key)})}
      groups={bands}
      bestGroup={best}
      totalHuntCount={insights.totals.huntCount}
      formatKey={formatBand}>
      <Histogram
        accessibilityLabel={t('chartLabel')}
        bins={edges.slice(0, -1).map(edge => {
          const band = bands.find(({key}) => key === edge);
          return band
            ? {
                value: getSightingRate(band),
                valueLabel: band === best ? formatRate(band) : undefined,
                markStyle: getGroupMarkStyle(band, best),
              }
            : {value: 0};
        })}
        edgeLabels={edges.map((edge, index) =>
          index % labelInterval === 0 ? `${edge}°` : null,
        )}
      />
    </WeatherChartCard>
  );
}
