import Pet from 'iconsax-react-nativejs/dist/cjs/Pet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PagedRows} from '../../../components/PagedRows';
import type {SeasonSummary} from '../../../domain/seasonSummary';
import {formatCount} from '../../../i18n/text';
import {BarFigure} from '../../insights/components/BarFigure';
import {BarTitle} from '../../insights/components/BarTitle';
import {ChartCard} from '../../insights/components/ChartCard';
import {Bar} from '../../insights/plots/Bar';

/** `summary` must have a sighting. */
export function SpeciesChart({summary}: {summary: SeasonSummary}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'seasonSummary.species',
  });
  const {species, totals} = summary;
  return (
    <ChartCard
      title={t('title')}
      glyph={Pet}
      finding={t('finding', {
        name: species[0].name,
        sightingCount: species[0].sightingCount,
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
            <BarTitle title={name}>
              <BarFigure
                value={formatCount(sightingCount)}
                basis={t('share', {
                  percent: Math.round(
                    (100 * sightingCount) / totals.sightingCount,
                  ),
                })}
              />
            </BarTitle>
            <Bar value={sightingCount} maxValue={totals.sightingCount} />
          </View>
        )}
      </PagedRows>
    </ChartCard>
  );
}
