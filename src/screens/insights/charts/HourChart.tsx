import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Insights} from '../../../domain/insights';
import {formatHour} from '../../../i18n/dates';
import {formatCount} from '../../../i18n/text';
import {ChartCard} from '../components/ChartCard';
import {Histogram} from '../plots/Histogram';

// The axis covers these hours, and extends to any sighting outside them.
const DEFAULT_START_HOUR = 5;
const DEFAULT_END_HOUR = 19;
const NOON_HOUR = 12;
const LABEL_INTERVAL_HOURS = 6;

export function HourChart({insights}: {insights: Insights}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.hours'});
  const {sightingCounts, untimedSightingCount} = insights.hours;
  const {huntCount, sightingCount} = insights.totals;
  const activeHours = [...sightingCounts.keys()].filter(
    hour => sightingCounts[hour] > 0,
  );
  if (activeHours.length === 0) {
    return (
      <ChartCard
        title={t('title')}
        glyph={Clock}
        finding={t('none')}
        detail={t('noneHint')}
        huntCount={huntCount}
      />
    );
  }

  const peakHour = sightingCounts.indexOf(Math.max(...sightingCounts));
  const startHour = Math.min(DEFAULT_START_HOUR, ...activeHours);
  const endHour = Math.max(DEFAULT_END_HOUR, Math.max(...activeHours) + 1);
  const edges = Array.from(
    {length: endHour - startHour + 1},
    (_, index) => startHour + index,
  );

  return (
    <ChartCard
      title={t('title')}
      glyph={Clock}
      finding={t('finding', {
        start: formatHour(peakHour),
        end: formatHour(peakHour + 1),
      })}
      detail={t('detail', {
        peakCount: sightingCounts[peakHour],
        total: sightingCount - untimedSightingCount,
      })}
      huntCount={huntCount}
      footnotes={[
        untimedSightingCount > 0 && t('untimed', {total: untimedSightingCount}),
      ]}>
      <Histogram
        accessibilityLabel={activeHours
          .map(hour =>
            t('bin', {hour: formatHour(hour), total: sightingCounts[hour]}),
          )
          .join('. ')}
        bins={edges.slice(0, -1).map(hour => ({
          value: sightingCounts[hour],
          valueLabel:
            hour === peakHour ? formatCount(sightingCounts[hour]) : undefined,
          color: hour < NOON_HOUR ? 'chart-am' : 'chart-pm',
        }))}
        edgeLabels={edges.map(hour =>
          hour % LABEL_INTERVAL_HOURS === 0 ? formatHour(hour) : null,
        )}
      />
    </ChartCard>
  );
}
