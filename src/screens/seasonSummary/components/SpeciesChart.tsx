import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PagedRows} from '../../../components/PagedRows';
import type {SeasonSummary} from '../../../domain/seasonSummary';
import {formatCount} from '../../../i18n/huntCounts';
import {Bar} from '../../insights/components/Bar';
import {ChartCard} from '../../insights/components/ChartCard';

/** `summary` must have a sighting. */
export function SpeciesChart({summary}: {summary: SeasonSummary}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'seasonSummary.species',
  });
  const {species, totals} = summary;
  const maxCount = species[0].sightingCount;
  return (
    <ChartCard
      title={t('title')}
      finding={t('finding', {
        name: species[0].name,
        sightingCount: maxCount,
        total: totals.sightingCount,
      })}
      huntCount={totals.huntCount}>
      <PagedRows rows={species}>
        {({key, name, sightingCount}) => (
          <View
            key={key}
            accessible
            role="img"
            aria-label={t('row', {name, sightingCount})}>
            <AppText numberOfLines={1}>{name}</AppText>
            <Bar value={sightingCount} maxValue={maxCount}>
              {formatCount(sightingCount)}
            </Bar>
          </View>
        )}
      </PagedRows>
    </ChartCard>
  );
}
