import SunFog from 'iconsax-react-nativejs/dist/cjs/SunFog';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  findBestGroup,
  getMaxSightingRate,
  getSightingRate,
} from '../../../domain/huntCounts';
import type {SeasonSummary} from '../../../domain/seasonSummary';
import {
  describeRate,
  describeSlotRates,
  describeSmallSamples,
  formatRate,
} from '../../../i18n/huntCounts';
import {BarFigure} from '../../insights/components/BarFigure';
import {BarTitle} from '../../insights/components/BarTitle';
import {ChartCard} from '../../insights/components/ChartCard';
import {SlotBar} from '../../insights/components/SlotBar';

export function BestSlotChart({summary}: {summary: SeasonSummary}): ReactNode {
  const {t} = useTranslation();
  const {slots, totals} = summary;
  const best = findBestGroup(slots);
  const isTied = getSightingRate(slots[0]) === getSightingRate(slots[1]);
  const maxRate = getMaxSightingRate(slots);
  return (
    <ChartCard
      title={t('seasonSummary.bestSlot.title')}
      glyph={SunFog}
      finding={best && t(`seasonSummary.bestSlot.${isTied ? 'tie' : best.key}`)}
      detail={best && describeRate(isTied ? totals : best)}
      huntCount={totals.huntCount}
      footnotes={[describeSmallSamples(slots, best)]}>
      <View
        accessible
        role="img"
        aria-label={describeSlotRates(slots)}
        className="gap-3">
        {slots.map(group => (
          <View key={group.key}>
            <BarTitle title={t(`slots.long.${group.key}`)}>
              <BarFigure
                value={formatRate(group)}
                basis={t('seasonSummary.bestSlot.basis', {
                  count: group.huntCount,
                })}
              />
            </BarTitle>
            <SlotBar group={group} bestGroup={best} maxRate={maxRate} />
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
