import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Glyph} from '../../../components/Icon';
import {sumCounts, type HuntGroup} from '../../../domain/huntCounts';
import {describeRate, describeSmallSamples} from '../../../i18n/huntCounts';
import {ChartCard} from './ChartCard';
import {RateTable} from './RateTable';

interface WeatherChartCardProps<Key> {
  quantity: 'wind' | 'temperature';
  glyph: Glyph;
  finding?: string;
  groups: HuntGroup<Key>[];
  bestGroup?: HuntGroup<Key>;
  /** Includes the hunts that belong to no group, because they lack `quantity`. */
  totalHuntCount: number;
  formatKey(key: Key): string;
}

/** A chart of hunts grouped by a weather value, over a table of each group's totals and rate. */
export function WeatherChartCard<Key extends string | number>({
  quantity,
  glyph,
  finding,
  groups,
  bestGroup,
  totalHuntCount,
  formatKey,
  children,
}: PropsWithChildren<WeatherChartCardProps<Key>>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const {huntCount} = sumCounts(groups);
  const omittedCount = totalHuntCount - huntCount;
  if (huntCount === 0) {
    return (
      <ChartCard
        title={t(`${quantity}.title`)}
        glyph={glyph}
        finding={t(`${quantity}.none`)}
        detail={t('noWeatherHint')}
        huntCount={totalHuntCount}
      />
    );
  }

  return (
    <ChartCard
      title={t(`${quantity}.title`)}
      glyph={glyph}
      finding={finding}
      detail={bestGroup && describeRate(bestGroup)}
      huntCount={huntCount}
      footnotes={[
        omittedCount > 0 && t(`${quantity}.omitted`, {count: omittedCount}),
        describeSmallSamples(groups, bestGroup),
      ]}>
      {children}
      <RateTable groups={groups} bestGroup={bestGroup} formatKey={formatKey} />
    </ChartCard>
  );
}
