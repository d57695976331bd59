import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {hasMinSampleSize} from '../../../domain/huntCounts';
import type {Slot} from '../../../domain/records';
import type {RankedStand} from '../../../domain/standRanking';
import {formatRate} from '../../../i18n/huntCounts';
import {describeRecentUse} from '../../../i18n/recentUse';
import {formatCount} from '../../../i18n/text';
import {WindRatingBadge} from '../WindBadge';

interface RankReasonsProps {
  rankedStand: RankedStand;
  slot: Slot;
}

interface RankedStandCardProps extends RankReasonsProps {
  rank: number;
  /** Shows `children`. */
  isExpanded: boolean;
  onPress(): void;
}

function RankReasons({rankedStand, slot}: RankReasonsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bestBets'});
  const {stand, windRating, slotCounts, daysSinceLastHunt} = rankedStand;
  const hunts = t(`hunts.${slot}`, {count: slotCounts.huntCount});
  return (
    <>
      {windRating && (
        <View className="mb-1 flex-row items-center gap-2">
          <WindRatingBadge rating={windRating} />
          <AppText variant="caption" color="muted" className="flex-1">
            {t('preferredWinds', {
              sectors: stand.preferredWindSectors.join(', '),
            })}
          </AppText>
        </View>
      )}
      {daysSinceLastHunt !== null && (
        <AppText variant="caption">
          {hasMinSampleSize(slotCounts)
            ? t('rate', {rate: formatRate(slotCounts), hunts})
            : t('unrated', {count: slotCounts.huntCount, hunts})}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {describeRecentUse(rankedStand)}
      </AppText>
    </>
  );
}

export function RankedStandCard({
  rank,
  rankedStand,
  slot,
  isExpanded,
  onPress,
  children,
}: PropsWithChildren<RankedStandCardProps>): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onPress}
        className="-m-3 p-3 active:opacity-70">
        <View className="mb-2 flex-row items-center gap-2">
          <Badge
            label={`#${formatCount(rank)}`}
            tone={rank === 1 ? 'accent' : 'neutral'}
          />
          <AppText variant="heading" numberOfLines={2} className="flex-1">
            {rankedStand.stand.name}
          </AppText>
          {!isExpanded && (
            <Icon glyph={ChevronDownGlyph} color="muted" size={18} />
          )}
        </View>
        <RankReasons rankedStand={rankedStand} slot={slot} />
      </Pressable>
      {isExpanded && children}
    </Card>
  );
}
