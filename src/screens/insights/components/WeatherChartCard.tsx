import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {sumCounts, type HuntGroup} from '../../../domain/huntCounts';
import {
  describeRate,
  describeSmallSamples,
  formatCount,
  formatRate,
} from '../../../i18n/huntCounts';
import {ChartCard} from './ChartCard';

interface WeatherChartCardProps<Key> {
  title: string;
  finding?: string;
  groups: HuntGroup<Key>[];
  bestGroup?: HuntGroup<Key>;
  /** Includes the hunts that belong to no group, because they lack the weather value. */
  totalHuntCount: number;
  formatKey(key: Key): string;
}

interface TableCellsProps {
  cells: string[];
  isHighlighted?: boolean;
}

function TableCells({cells, isHighlighted}: TableCellsProps): ReactNode {
  return cells.map((cell, index) => (
    <AppText
      key={index}
      variant={isHighlighted ? 'label' : 'caption'}
      color={isHighlighted ? 'foreground' : 'muted'}
      className={index === 0 ? 'flex-[1.6]' : 'flex-1 text-right'}>
      {cell}
    </AppText>
  ));
}

/** A chart of hunts grouped by a weather value, over a table of each group's totals and rate. */
export function WeatherChartCard<Key extends string | number>({
  title,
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
        title={title}
        finding={t('weather.none')}
        huntCount={totalHuntCount}
      />
    );
  }

  return (
    <ChartCard
      title={title}
      finding={finding}
      detail={bestGroup && describeRate(bestGroup)}
      huntCount={huntCount}
      footnotes={[
        omittedCount > 0 && t('weather.omitted', {count: omittedCount}),
        describeSmallSamples(groups, bestGroup),
      ]}>
      {children}
      <View className="-mx-2">
        <View aria-hidden className="flex-row px-2 pb-1">
          <TableCells
            cells={['', t('totals.hunts'), t('totals.seen'), t('perHunt')]}
          />
        </View>
        {groups.map(group => (
          <View
            key={group.key}
            accessible
            role="group"
            aria-label={t('weather.row', {
              group: formatKey(group.key),
              sightingCount: group.sightingCount,
              rate: describeRate(group),
            })}
            className={`flex-row rounded-lg px-2 py-1 ${group === bestGroup ? 'bg-accent/15' : 'bg-transparent'}`}>
            <TableCells
              isHighlighted={group === bestGroup}
              cells={[
                formatKey(group.key),
                formatCount(group.huntCount),
                formatCount(group.sightingCount),
                formatRate(group),
              ]}
            />
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
